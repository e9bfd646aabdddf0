import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFilePicker } from './create-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const { signal } = new AbortController();

async function writeFile(path, text) {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  await file.write(text);
  return file;
}

test('a picked file is read by range', async () => {
  const { uri } = await writeFile('picked', 'Water the plants');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Plan.md', uri }] });

  const [{ path, blob }] = await createFilePicker().pickFiles();

  const text = new TextDecoder().decode(await blob.slice(6, 9).arrayBuffer());
  expect([path, blob.size, text]).toEqual(['Plan.md', 16, 'the']);
});

test('a picked directory is listed at every depth, without hidden directories', async () => {
  await writeFile('Vault/Daily/Monday.md', 'Log');
  await writeFile('Vault/.git/HEAD', 'main');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(Paths.document, 'Vault'));

  expect(await createFilePicker().pickDirectory(signal)).toMatchObject([{ path: 'Vault/Daily/Monday.md' }]);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('%s is a dismissal', async (code) => {
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

  expect(await createFilePicker().pickDirectory(signal)).toBeNull();
});

test('only iOS copies a picked file to the cache', async () => {
  getDocumentAsync.mockResolvedValue({ assets: null });

  await createFilePicker().pickFiles();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
});

test('deleteCopies deletes the cached copy of a picked file', () => {
  const copy = new File(Paths.cache, 'DocumentPicker/1.zip');
  copy.create({ intermediates: true });

  createFilePicker().deleteCopies();

  expect(copy.exists).toBe(false);
});

test('a file that cannot be opened names the remedy', async () => {
  const file = await writeFile('remote', 'Log');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Plan.md', uri: file.uri }] });
  const [{ blob }] = await createFilePicker().pickFiles();

  file.delete();

  await expect(blob.slice(0, 3).arrayBuffer()).rejects.toThrow('Download it to this device');
});

test('an iCloud placeholder is listed under its file’s name and fails to read', async () => {
  await writeFile('Cloud/.Plan.md.icloud', 'bplist00');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(Paths.document, 'Cloud'));

  const [{ path, blob }] = await createFilePicker().pickDirectory(signal);

  expect(path).toBe('Cloud/Plan.md');
  await expect(blob.slice(0, 1).arrayBuffer()).rejects.toThrow('Download it to this device');
});

function stubAndroidDirectory(documentId) {
  const uri = `content://provider/tree/root/document/${encodeURIComponent(documentId)}/`;
  const entry = { uri, name: Paths.basename(uri), list: () => [] };
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({ name: 'Vault', list: () => [entry] });
}

test('an Android directory whose entries have only ids is refused', async () => {
  stubAndroidDirectory('msd:1042');

  await expect(createFilePicker().pickDirectory(signal)).rejects.toThrow('your phone’s storage');
});

test('an Android directory whose entries have paths is listed', async () => {
  stubAndroidDirectory('primary:Vault/Daily');

  expect(await createFilePicker().pickDirectory(signal)).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('a picked package is listed as a directory', async () => {
    const { parentDirectory } = await writeFile('package/text.md', 'Log');
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Plan.textbundle', uri: parentDirectory.uri }] });

    expect(await createFilePicker().pickFiles()).toMatchObject([{ path: 'Plan.textbundle/text.md' }]);
  });
}
