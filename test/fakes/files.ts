import type { Files, PickedFile } from '../../src/services/files';

export interface FakeFiles extends Files {
  /** What was handed to the share sheet and is still in the cache, oldest first. */
  sharedFiles: { name: string; mimeType: string; text: string }[];
  failsSharing: boolean;
  /** Sets the file that the next pickFile() returns. Without one, the user cancels. */
  setNextPickedFile: (name: string, content: string | Uint8Array, byteCount?: number) => void;
}

export function createFakeFiles(): FakeFiles {
  let nextPickedFile: PickedFile | null = null;
  const files: FakeFiles = {
    sharedFiles: [],
    failsSharing: false,
    setNextPickedFile(name, content, byteCount) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      let isDeleted = false;
      nextPickedFile = {
        name,
        byteCount: byteCount ?? bytes.length,
        readBytes() {
          if (isDeleted) return Promise.reject(new Error(`The copy of name=${name} was deleted`));
          isDeleted = true;
          return Promise.resolve(bytes);
        },
      };
    },
    pickFile() {
      const pickedFile = nextPickedFile;
      nextPickedFile = null;
      return Promise.resolve(pickedFile);
    },
    shareTextFile({ name, mimeType, chunks }) {
      if (files.failsSharing) return Promise.reject(new Error(`Sharing name=${name} failed`));
      files.sharedFiles.push({ name, mimeType, text: chunks.join('') });
      return Promise.resolve();
    },
    deleteCachedFiles() {
      files.sharedFiles = [];
      return Promise.resolve();
    },
  };
  return files;
}
