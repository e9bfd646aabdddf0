import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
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
