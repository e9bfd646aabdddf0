import { createZip, parseTestFiles } from '@planner/test/import-files';

const NOTE = { title: 'Ideas', textContent: 'one\ntwo', createdTimestampUsec: 1767225600000000 };

function parseNote(fields) {
  return parseTestFiles('googleKeep', { 'a.json': JSON.stringify({ ...NOTE, ...fields }) });
}

test.each([
  ['line breaks', {}, { title: 'Ideas', bodyMarkdown: 'one\ntwo' }],
  ['labels', { labels: [{ name: 'to read!' }] }, { tags: ['to read!'] }],
  ['the archive state', { isArchived: true }, { archived: true }],
  ['its edit time', { userEditedTimestampUsec: 1767312000123000 }, { editedAt: '2026-01-02T00:00:00.123Z' }],
  [
    'the creation time for an edit time of 0',
    { userEditedTimestampUsec: 0 },
    { editedAt: '2026-01-01T00:00:00.000Z' },
  ],
  ['the first line for an empty title', { title: '' }, { title: 'one' }],
  [
    'a checklist',
    { textContent: undefined, listContent: [{ text: 'milk', isChecked: true }, { text: 'tea' }] },
    { bodyMarkdown: '- [x] milk\n- [ ] tea' },
  ],
  [
    'its links',
    { annotations: [{ title: 'Site', url: 'https://example.com/' }] },
    { bodyMarkdown: 'one\ntwo\n\n- [Site](https://example.com/)' },
  ],
  [
    'an attachment warning',
    { attachments: [{ filePath: 'a.png' }] },
    { warnings: ['Attachment not imported: a.png'] },
  ],
])('a note gets %s', async (_, fields, expected) => {
  expect((await parseNote(fields)).notes).toMatchObject([expected]);
});

test('a trashed note is skipped', async () => {
  expect(await parseNote({ isTrashed: true })).toMatchObject({ notes: [], skipped: [{ title: 'Ideas' }] });
});

test('an edited note keeps its importKey', async () => {
  const [original, edited] = await Promise.all([parseNote({}), parseNote({ textContent: 'three' })]);

  expect(edited.notes[0].importKey).toBe(original.notes[0].importKey);
});

test('notes are recognized in a localized Takeout directory among other files', async () => {
  const zip = createZip({
    'Takeout/Google Notizen/Ideas.json': JSON.stringify(NOTE),
    'Takeout/Google Notizen/Ideas.html': '<p>one</p>',
    'Takeout/Profil/Profil.json': '{"title":"Profile"}',
  });

  expect(await parseTestFiles('googleKeep', { 'a.zip': zip })).toMatchObject({
    notes: [{ title: 'Ideas' }],
    errors: [],
  });
});

test('an invalid field is named', async () => {
  expect((await parseNote({ isTrashed: 'no' })).errors[0].message).toContain('“isTrashed”');
});
