export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused without loading it. */
  byteCount: number;
  /** Succeeds once: reading deletes the app's copy of the file. */
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written in order as UTF-8. */
  chunks: readonly string[];
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Removes every export, report and picked copy from the app's cache. */
  deleteCachedFiles: () => Promise<void>;
}
