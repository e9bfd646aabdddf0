import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { EXPIRED_TRIAL } from '@planner/test/test-subscriptions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const VAULT_FILES = { 'Vault/Plan.md': 'Water the plants', 'Vault/Daily/Trip.md': '![](map.png)' };

async function previewDirectory(files, services = createTestServices()) {
  services.filePicker.setFiles(files);
  const app = await renderApp({ url: '/settings', services });
  await pressButton(/^Import/);
  await pressButton(/^Markdown/);
  await pressButton('Choose a folder');
  return app;
}

async function listNoteTitles({ database }) {
  const notes = await database.selectFrom('notes').select('title').orderBy('title').execute();
  return notes.map(({ title }) => title);
}

/** Returns services whose database holds every insertion of notes until `resume` is called. */
function createPausedServices() {
  const services = createTestServices();
  const { openDatabase } = services.databaseStorage;
  const { promise: resumed, resolve: resume } = Promise.withResolvers();
  services.databaseStorage.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    const execute = async (sql, parameters) => {
      await (sql.startsWith('insert into notes ') && resumed);
      return connection.execute(sql, parameters);
    };
    return { ...connection, execute };
  };
  return { services, resume };
}

test('acceptance check 8: a second import of a directory marks every item as a duplicate and adds nothing', async () => {
  const { context } = await previewDirectory(VAULT_FILES);
  await pressButton('Import 2 items');
  await screen.findByText('Added 2 notes');
  await act(() => router.back());

  await pressButton(/^Markdown/);
  await pressButton('Choose a folder');

  expect(await screen.findAllByText('duplicate, will skip')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  expect(await listNoteTitles(context)).toEqual(['Plan', 'Trip']);
});

test('an unchecked item is not imported', async () => {
  const { context } = await previewDirectory(VAULT_FILES);

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Trip' }));
  await pressButton('Import 1 item');

  await screen.findByText('Added 1 note');
  expect(await listNoteTitles(context)).toEqual(['Plan']);
});

test('Select none disables the import', async () => {
  await previewDirectory(VAULT_FILES);

  await pressButton('Select none');

  expect(screen.getByRole('button', { name: 'Import 0 items' })).toBeDisabled();
});

test('the preview names what does not carry over', async () => {
  await previewDirectory(VAULT_FILES);

  expect(await screen.findByText('Attachment not imported: map.png')).toBeOnTheScreen();
});

test('the summary lists invalid files and what did not carry over', async () => {
  await previewDirectory({ ...VAULT_FILES, 'Vault/Broken.md': Uint8Array.of(0xff) });

  await pressButton('Import 2 items');

  await screen.findByText('Added 2 notes');
  expect(screen.getByText('Vault/Broken.md')).toBeOnTheScreen();
  expect(screen.getByText('Attachment not imported: map.png')).toBeOnTheScreen();
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['going back', () => act(() => router.back())],
])('%s stops a running import and shows what was added', async (_, interrupt) => {
  const { services, resume } = createPausedServices();
  const files = Array.from({ length: 1001 }, (_file, index) => [`${index}.md`, 'Text']);
  await previewDirectory(Object.fromEntries(files), services);
  await pressButton('Import 1,001 items');

  await interrupt();
  resume();

  expect(await screen.findByText('Added 1,000 notes')).toBeOnTheScreen();
});

test('files past the size limit are refused with the limit named', async () => {
  const filePicker = {
    pickFiles: async () => [{ path: 'All.enex', blob: { size: 3e9 } }],
    deleteCopies() {},
  };
  await renderApp({ url: '/import?source=evernote', services: createTestServices({ filePicker }) });

  await pressButton('Choose files');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 2 GB/);
});

test('a read-only account gets the paywall before it picks files', async () => {
  await renderApp({
    url: '/import?source=evernote',
    seedDatabase: (context) => cacheSubscription(context, EXPIRED_TRIAL),
  });

  await pressButton('Choose files');

  expect(await screen.findByRole('heading', { name: 'Your trial has ended' })).toBeOnTheScreen();
});

test('a dismissed picker returns to the instructions', async () => {
  await renderApp({ url: '/import?source=evernote' });

  await pressButton('Choose files');

  expect(await screen.findByText('Pick the ENEX format.')).toBeOnTheScreen();
});

test('copies of the picked files are deleted once they are read', async () => {
  const services = createTestServices();
  const deleteCopies = jest.spyOn(services.filePicker, 'deleteCopies');

  await previewDirectory(VAULT_FILES, services);

  await screen.findByText('Found 2 notes');
  expect(deleteCopies).toHaveBeenCalledTimes(1);
});
