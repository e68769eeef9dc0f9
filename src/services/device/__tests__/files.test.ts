import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFiles } from '../files';

// expo-file-system runs its own JavaScript on the in-memory native mock that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: 'backup.json', mimeType: 'application/json', chunks: ['{"a":', '"é"}'] };

function createCachedFile(path, text = 'text') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

/** Both native modules copy the document to DocumentPicker/ in the cache, under a random name. */
function setPickedDocument(text) {
  const copy = createCachedFile('DocumentPicker/4f1c.csv', text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'readings.csv' }],
  });
  return copy;
}

afterEach(() => jest.restoreAllMocks());

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceFiles().pickFile()).toBeNull();
  });

  it('returns the original name, the size and the bytes', async () => {
    const files = createDeviceFiles();
    setPickedDocument('1,2');

    const { name, byteCount, readBytes } = await files.pickFile();

    expect([name, byteCount, ...(await readBytes())]).toEqual(['readings.csv', 3, 49, 44, 50]);
  });

  it('deletes the copy once it is read', async () => {
    const files = createDeviceFiles();
    const copy = setPickedDocument('1,2');

    await (await files.pickFile()).readBytes();

    expect(copy.exists).toBe(false);
  });

  it('deletes the copy when reading fails', async () => {
    const files = createDeviceFiles();
    const copy = setPickedDocument('1,2');
    jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('Read failed'));

    await expect((await files.pickFile()).readBytes()).rejects.toThrow('Read failed');

    expect(copy.exists).toBe(false);
  });
});

describe('shareTextFile', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  it('shares the chunks as one file, with the type for each platform', async () => {
    await createDeviceFiles().shareTextFile(BACKUP);

    expect(await getSharedFile().text()).toBe('{"a":"é"}');
    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('replaces an earlier file of the same name', async () => {
    const files = createDeviceFiles();
    await files.shareTextFile(BACKUP);

    await files.shareTextFile({ ...BACKUP, chunks: ['{}'] });

    expect(await getSharedFile().text()).toBe('{}');
  });
});

describe('the cache', () => {
  const createHealthFiles = () =>
    ['Exports/backup.json', 'DocumentPicker/4f1c.csv', 'Print/9a2e.pdf'].map((path) =>
      createCachedFile(path),
    );

  it('loses exports, picked copies and reports, and nothing else', async () => {
    const files = createDeviceFiles();
    const cachedFiles = [...createHealthFiles(), createCachedFile('Fonts/heading.ttf')];

    await files.deleteCachedFiles();

    expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, false, false, true]);
  });

  it('is cleared at launch', () => {
    const cachedFiles = createHealthFiles();

    createDeviceFiles();

    expect(cachedFiles.map(({ exists }) => exists)).toEqual([false, false, false]);
  });

  it('rejects when one directory cannot be deleted, and deletes the others', async () => {
    const files = createDeviceFiles();
    const cachedFiles = createHealthFiles();
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Unable to delete');
    });

    await expect(files.deleteCachedFiles()).rejects.toThrow('Unable to delete');

    expect(cachedFiles.map(({ exists }) => exists)).toEqual([true, false, false]);
  });
});
