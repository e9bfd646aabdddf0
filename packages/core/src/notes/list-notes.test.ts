import { createTestContext } from '@planner/test/create-test-context';
import { storeEntityRows } from '../database/entity-rows.ts';
import { updateEntity } from '../database/write-entities.ts';
import { createNote } from './create-note.ts';
import { countNotes, listNotes, listTags } from './list-notes.ts';

const DEFAULT_FILTER = { searchText: '', tag: null, isArchived: false, limit: 50 };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  [{}, ['Essay', 'Roses', 'Boiler']],
  [{ limit: 1 }, ['Essay']],
  [{ tag: 'home' }, ['Roses', 'Boiler']],
  [{ isArchived: true }, ['Old lease']],
  [{ tag: 'home', searchText: 'water' }, ['Roses']],
])('listNotes with %j returns %j', async (filter, expectedTitles) => {
  for (const fields of [
    { title: 'Boiler', tags: ['Home'] },
    { title: 'Roses', bodyMarkdown: 'water #home/garden' },
    { title: 'Essay', bodyMarkdown: 'water #homework' },
    { title: 'Old lease', bodyMarkdown: 'water #home', archived: true },
    { title: 'Template', bodyMarkdown: '#home', kind: 'template' },
    { title: 'Deleted', bodyMarkdown: '#home', deleted: true },
  ]) {
    context.clock.advanceTime(1000);
    await createNote(context, fields);
  }

  const notes = await listNotes(context, { ...DEFAULT_FILTER, ...filter });

  expect(notes.map(({ title }) => title.text)).toEqual(expectedTitles);
});

test('a preview has no markup', async () => {
  await createNote(context, {
    bodyMarkdown: '## Plan\n\n- [ ] Book **the** [hotel](https://example.com) ^k3x9q2',
  });

  expect(await listNotes(context, DEFAULT_FILTER)).toMatchObject([
    { snippet: { text: 'Plan · Book the hotel' } },
  ]);
});

test('listTags ignores case and puts the most used tag first', async () => {
  await createNote(context, { bodyMarkdown: '#Work #admin' });
  await createNote(context, { bodyMarkdown: '#work' });

  expect(await listTags(context)).toEqual(['work', 'admin']);
});

test.each([
  ['home/garden/roses', ['home', 'home/garden', 'home/garden/roses']],
  ['Work / Clients', ['work', 'work / clients']],
  ['https://example.com', ['https://example.com']],
])('the label %j gives the tags %j', async (label, expectedTags) => {
  await createNote(context, { tags: [label] });

  expect(await listTags(context)).toEqual(expectedTags);
});

test('countNotes counts a note with two nested tags once', async () => {
  await createNote(context, { bodyMarkdown: '#home/garden #home/kitchen' });

  expect(await countNotes(context, { tag: 'home', isArchived: false })).toBe(1);
});

test('archiving moves a note to the archived list of its tag', async () => {
  const { id } = await createNote(context, { bodyMarkdown: '#home' });

  await updateEntity(context, 'notes', id, { archived: true });

  expect(await listNotes(context, { ...DEFAULT_FILTER, tag: 'home' })).toEqual([]);
  expect(await listNotes(context, { ...DEFAULT_FILTER, tag: 'home', isArchived: true })).toMatchObject([
    { id },
  ]);
});

test("a pulled row replaces its note's tags", async () => {
  const note = await createNote(context, { bodyMarkdown: '#old' });

  await storeEntityRows(context, 'notes', [{ ...note, bodyMarkdown: '#new' }]);

  expect(await listTags(context)).toEqual(['new']);
});
