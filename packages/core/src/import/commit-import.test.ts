import { createTestContext } from '@planner/test/create-test-context';
import { importTestFiles, parseTestFiles } from '@planner/test/import-files';
import { updateEntity } from '../database/write-entities.ts';
import { commitImport } from './commit-import.ts';
import { previewImport } from './preview-import.ts';

const NOTE_FILES = { 'Plan.md': '---\ntags: [label]\n---\nText #inline', 'Trip.md': 'Pack' };
const MANY_NOTE_FILES = Object.fromEntries(
  Array.from({ length: 1200 }, (_, index) => [`${index}.md`, 'Text']),
);
const PROJECT_CSV = 'TYPE,CONTENT,INDENT\ntask,Pay rent,1\ntask,Log in,2';

function listRows({ database }, table) {
  return database.selectFrom(table).selectAll().orderBy('id').execute();
}

async function listIds(context, table) {
  return (await listRows(context, table)).map(({ id }) => id);
}

test('a second preview marks every item as a duplicate', async () => {
  const context = await createTestContext();
  await importTestFiles(context, 'markdown', NOTE_FILES);

  const { items } = await previewImport(context, await parseTestFiles('markdown', NOTE_FILES));

  expect(items.map((item) => item.isDuplicate)).toEqual([true, true]);
});

test('a second import leaves an edited note unchanged', async () => {
  const context = await createTestContext();
  await importTestFiles(context, 'markdown', { 'Plan.md': 'Text' });
  const [id] = await listIds(context, 'notes');
  await updateEntity(context, 'notes', id, { bodyMarkdown: 'Edited' });

  await importTestFiles(context, 'markdown', { 'Plan.md': 'Text' });

  expect(await listRows(context, 'notes')).toMatchObject([{ bodyMarkdown: 'Edited' }]);
});

test.each([
  ['in Trash is a duplicate', '2027-03-01T00:00:00.000Z', { deleted: true, bodyMarkdown: '' }],
  ['purged from Trash is imported again', null, { deleted: false, bodyMarkdown: 'Text' }],
])('a note %s', async (_, deletedAt, expected) => {
  const context = await createTestContext();
  await importTestFiles(context, 'markdown', { 'Plan.md': 'Text' });
  const [id] = await listIds(context, 'notes');
  await updateEntity(context, 'notes', id, { bodyMarkdown: '', deleted: true, deletedAt });

  await importTestFiles(context, 'markdown', { 'Plan.md': 'Text' });

  expect(await listRows(context, 'notes')).toMatchObject([expected]);
});

test('an item that arrives after the preview is skipped', async () => {
  const context = await createTestContext();
  const preview = await previewImport(context, await parseTestFiles('markdown', NOTE_FILES));
  await importTestFiles(context, 'markdown', { 'Trip.md': 'Pack' });

  const summary = await commitImport(context, { source: 'markdown', ...preview });

  expect(summary).toMatchObject({
    addedNoteCount: 1,
    addedTaskCount: 0,
    duplicateCount: 1,
    isCancelled: false,
  });
});

test('importing again after a cancellation adds only the rest', async () => {
  const context = await createTestContext();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const cancelled = await importTestFiles(context, 'markdown', MANY_NOTE_FILES, options);
  const resumed = await importTestFiles(context, 'markdown', MANY_NOTE_FILES);

  expect(cancelled).toMatchObject({ addedNoteCount: 1000, isCancelled: true });
  expect(resumed).toMatchObject({ addedNoteCount: 200, duplicateCount: 1000 });
});

test('a failed batch leaves no task without its steps', async () => {
  const context = await createTestContext();
  const createId = vi
    .fn()
    .mockImplementationOnce(context.createId)
    .mockImplementation(() => {
      throw new Error('Disk full');
    });

  const importing = importTestFiles({ ...context, createId }, 'todoist', { 'Inbox.csv': PROJECT_CSV });

  await expect(importing).rejects.toThrow('Disk full');
  expect(await listRows(context, 'tasks')).toEqual([]);
});

test.each(['taskLists', 'tasks', 'steps'])('two devices give imported %s the same ids', async (table) => {
  const [first, second] = [await createTestContext(), await createTestContext()];

  await importTestFiles(first, 'todoist', { 'Home.csv': PROJECT_CSV });
  await importTestFiles(second, 'todoist', { 'Home.csv': PROJECT_CSV });

  expect(await listIds(first, table)).toHaveLength(1);
  expect(await listIds(second, table)).toEqual(await listIds(first, table));
});

test('tasks without a creation time keep the order of their file', async () => {
  const context = await createTestContext();

  await importTestFiles(context, 'todoist', { 'Home.csv': 'TYPE,CONTENT\ntask,D\ntask,A\ntask,C\ntask,B' });

  const tasks = await context.database.selectFrom('tasks').select('title').orderBy('createdAt').execute();
  expect(tasks.map(({ title }) => title)).toEqual(['D', 'A', 'C', 'B']);
});

test('list names that differ in case give one list', async () => {
  const context = await createTestContext();

  await importTestFiles(context, 'todoist', { 'Home.csv': PROJECT_CSV, 'HOME.csv': PROJECT_CSV });

  const [listId] = await listIds(context, 'taskLists');
  expect(await listRows(context, 'tasks')).toMatchObject([{ listId }, { listId }]);
});

test('a list named Inbox is the Inbox', async () => {
  const context = await createTestContext();

  await importTestFiles(context, 'todoist', { 'Inbox.csv': PROJECT_CSV });

  expect(await listRows(context, 'tasks')).toMatchObject([{ listId: null }]);
});

test('a #tag of the body is not stored as a label', async () => {
  const context = await createTestContext();

  await importTestFiles(context, 'markdown', { 'Plan.md': NOTE_FILES['Plan.md'] });

  expect(await listRows(context, 'notes')).toMatchObject([{ tags: ['label'] }]);
});

test('an import is recorded with its counts', async () => {
  const context = await createTestContext();

  await importTestFiles(context, 'markdown', NOTE_FILES);

  expect(await listRows(context, 'importBatches')).toMatchObject([
    { source: 'markdown', itemsAdded: 2, itemsSkipped: 0 },
  ]);
});
