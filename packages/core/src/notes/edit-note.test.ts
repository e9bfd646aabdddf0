import { createTestContext } from '@planner/test/create-test-context';
import { createNote } from './create-note.ts';
import { deleteNoteIfEmpty, saveNoteBody, saveNoteTitle } from './edit-note.ts';
import { getNote } from './get-note.ts';

let context;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-08T14:00:00Z' });
});

test('the first edit creates a new note', async () => {
  const id = context.createId();

  await saveNoteTitle(context, { id, kind: 'template', title: 'Standup' });

  expect(await getNote(context, id)).toMatchObject({ kind: 'template', title: 'Standup' });
});

test('saveNoteBody stores the text exactly, with the time of the edit', async () => {
  const { id } = await createNote(context, { editedAt: '2027-01-01T00:00:00.000Z' });
  const text = '*  a  \r\n\t__b__\n\n';

  await saveNoteBody(context, { id, baseText: '', text });

  expect(await getNote(context, id)).toMatchObject({
    bodyMarkdown: text,
    editedAt: '2027-03-08T14:00:00.000Z',
  });
});

test('saveNoteBody keeps a line that was stored after baseText was read', async () => {
  const { id } = await createNote(context, { bodyMarkdown: 'one\ntwo\npulled' });

  expect(await saveNoteBody(context, { id, baseText: 'one\ntwo', text: 'one!\ntwo' })).toBe(
    'one!\ntwo\npulled',
  );
});

test('a character that cannot be stored does not duplicate its line', async () => {
  const { id } = await createNote(context, {});
  await saveNoteBody(context, { id, baseText: '', text: 'a\0' });

  expect(await saveNoteBody(context, { id, baseText: 'a\0', text: 'a\0b' })).toBe('a\uFFFDb');
});

test('a merge beyond the size limit keeps the stored text as a conflict copy', async () => {
  const { id } = await createNote(context, { title: 'Data', bodyMarkdown: 'a'.repeat(1_500_000) });

  await saveNoteBody(context, { id, baseText: '', text: 'b'.repeat(1_500_000) });

  const notes = await context.database.selectFrom('notes').selectAll().orderBy('title').execute();
  expect(notes.map((note) => [note.title, note.bodyMarkdown[0]])).toEqual([
    ['Data', 'b'],
    ['Data (conflict copy)', 'a'],
  ]);
});

test.each([
  [{ bodyMarkdown: ' \n' }, true],
  [{ title: 'Plan' }, false],
  [{ bodyMarkdown: 'text' }, false],
])('deleteNoteIfEmpty on %j sets deleted to %s', async (fields, deleted) => {
  const { id } = await createNote(context, fields);

  await deleteNoteIfEmpty(context, id);

  expect(await getNote(context, id)).toMatchObject({ deleted });
});
