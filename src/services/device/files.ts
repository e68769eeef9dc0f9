import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, PickedFile, TextFile } from '../files';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** The app's own directory, and those of expo-document-picker and expo-print. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

const UNIFORM_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

/** Returns the location for a file to share, replacing an earlier export of the same name. */
export function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

async function readAndDelete(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers label CSV and JSON files with many MIME types, so no type is filtered out.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => readAndDelete(file) };
}

async function shareTextFile({ name, mimeType, chunks }: TextFile): Promise<void> {
  const file = prepareExportFile(name);
  file.create();
  // Bytes are written as they are; a native string conversion may drop a byte order mark.
  for (const chunk of chunks) file.write(new TextEncoder().encode(chunk), { append: true });
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

/** The library throws synchronously; the executor turns that into a rejection. */
function deleteCacheDirectory(name: string): Promise<void> {
  return new Promise((resolve) => {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
    resolve();
  });
}

async function deleteCachedFiles(): Promise<void> {
  await Promise.all(CACHE_DIRECTORY_NAMES.map(deleteCacheDirectory));
}

export function createDeviceFiles(): Files {
  // On Android the receiving app may read a shared file after shareAsync resolves, so exports are
  // removed at the next launch, along with picked copies that were refused unread.
  deleteCachedFiles().catch(() => undefined);
  return { pickFile, shareTextFile, deleteCachedFiles };
}
