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

async function pickFile(): Promise<PickedFile | null> {
  // Providers label CSV and JSON files with many MIME types, so no type is filtered out.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
}

async function shareTextFile({ name, mimeType, chunks }: TextFile): Promise<void> {
  const file = prepareExportFile(name);
  file.create();
  for (const chunk of chunks) file.write(chunk, { append: true });
  await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
}

function deleteCachedFiles(): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  return Promise.resolve();
}

export function createDeviceFiles(): Files {
  return { pickFile, shareTextFile, deleteCachedFiles };
}
