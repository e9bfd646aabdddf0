import { createTestContext } from '@planner/test/create-test-context';
import { createNote } from './create-note.ts';
import { getNote } from './get-note.ts';
import { listBacklinks, renameNoteLinks, resolveNoteLink, suggestLinkTitles } from './note-links.ts';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

test.each([
  ['über uns', 'Über  Uns'],
  ['Plan#Goals', 'Plan'],
  ['C# notes', 'C# notes'],
  ['Q1 draft', 'Q1 [draft]'],
  ['🎉', '🎉'],
])('[[%s]] resolves to the note titled %j', async (linkTitle, title) => {
  await createNote(context, { title: `${title} 2` });
  const note = await createNote(context, { title });

  expect(await resolveNoteLink(context, linkTitle)).toBe(note.id);
});

test('a link to a missing note creates that note', async () => {
  const id = await resolveNoteLink(context, 'Packing list');

  expect(await getNote(context, id)).toMatchObject({ title: 'Packing list' });
});

test('a number sign after a space does not name a section', async () => {
  await createNote(context, { title: 'Issue' });

  const id = await resolveNoteLink(context, 'Issue #12');

  expect(await getNote(context, id)).toMatchObject({ title: 'Issue #12' });
});

test('suggestLinkTitles matches any word of a title, and no body', async () => {
  await createNote(context, { title: 'Lisbon cafés' });
  await createNote(context, { title: 'Other', bodyMarkdown: 'cafe' });

  expect(await suggestLinkTitles(context, 'cafe')).toEqual(['Lisbon cafés']);
});

test('suggestLinkTitles lists the exact title, and then the latest of many', async () => {
  await createNote(context, { title: 'Meeting' });
  for (let day = 1; day <= 30; day++) {
    await createNote(context, {
      title: `Meeting ${day}`,
      editedAt: new Date(Date.UTC(2027, 3, day)).toISOString(),
    });
  }

  expect((await suggestLinkTitles(context, 'meeting')).slice(0, 3)).toEqual([
    'Meeting',
    'Meeting 30',
    'Meeting 29',
  ]);
});

test.each([
  [{ bodyMarkdown: 'see [[plan]]' }, 1],
  [{ bodyMarkdown: '[[Plan#Goals]]' }, 1],
  [{ bodyMarkdown: '[[Plan|this]] and [[Plan]]' }, 1],
  [{ bodyMarkdown: '`[[Plan]]`\n```\n[[Plan]]\n```' }, 0],
  [{ bodyMarkdown: '[[Plan]]', deleted: true }, 0],
])('the note %j gives %i backlinks', async (fields, expectedCount) => {
  const note = await createNote(context, { title: 'Plan' });
  await createNote(context, fields);

  expect(await listBacklinks(context, note)).toHaveLength(expectedCount);
});

test('renameNoteLinks rewrites links, and keeps labels, sections and code', async () => {
  const { id } = await createNote(context, {
    bodyMarkdown: '[[plan]] [[Plan|it]] [[Plan#Goals]] `[[Plan]]` [[Plans]]',
  });

  await renameNoteLinks(context, { previousTitle: 'Plan', title: 'Trip' });

  expect(await getNote(context, id)).toMatchObject({
    bodyMarkdown: '[[Trip]] [[Trip|it]] [[Trip#Goals]] `[[Plan]]` [[Plans]]',
  });
});

test('renameNoteLinks leaves links to a title that another note has', async () => {
  await createNote(context, { title: 'Plan' });
  const { id } = await createNote(context, { bodyMarkdown: '[[Plan]]' });

  await renameNoteLinks(context, { previousTitle: 'Plan', title: 'Trip' });

  expect(await getNote(context, id)).toMatchObject({ bodyMarkdown: '[[Plan]]' });
});
