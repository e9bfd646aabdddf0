import { parseTestFiles } from '@planner/test/import-files';
import { parseImport } from '../parse-import.ts';

function parseBearNote(metadata) {
  return parseTestFiles('markdown', {
    'Plan.textbundle/text.markdown': '# Plan\n#two words#',
    'Plan.textbundle/assets/attached.md': 'Not a note',
    'Plan.textbundle/info.json': JSON.stringify({
      'net.shinyfrog.bear': { uniqueIdentifier: 'A1', ...metadata },
    }),
  });
}

test.each([
  [
    'the title of its front matter',
    '---\nTitle: 1.10\n---\n# Other',
    { title: '1.10', bodyMarkdown: '# Other' },
  ],
  ['the title of its heading', '\uFEFF# Trip\r\n\r\nPack\r\nGo', { title: 'Trip', bodyMarkdown: 'Pack\nGo' }],
  [
    'the title of its file',
    '## Notes\n[[Other#Part]]',
    { title: 'Plan', bodyMarkdown: '## Notes\n[[Other#Part]]' },
  ],
  [
    'both kinds of tags',
    '---\ntags: [a, "#b c"]\n---\n#d `#e`',
    { tags: ['a', 'b c', 'd'], bodyTags: ['d'] },
  ],
  ['its edit date', '---\nupdated: 28/09/2021 20:57\n---', { editedAt: '2021-09-28T20:57:00.000Z' }],
  ['invalid YAML as text', '---\na: [b\n---\nText', { bodyMarkdown: '---\na: [b\n---\nText' }],
  ['text between rules as text', '---\nIntro\n---\nText', { bodyMarkdown: '---\nIntro\n---\nText' }],
  [
    'other properties below its text',
    '---\nrating: 5\n---\nText',
    { bodyMarkdown: 'Text\n\n```yaml\nrating: 5\n```' },
  ],
  [
    'a warning for Joplin metadata',
    '---\nlatitude: 1\n---\nText',
    { warnings: ['Properties not imported: latitude'] },
  ],
  [
    'a warning for each attachment',
    '![](img/a%20b.png) ![[c.pdf|300]] ![[Note]] [d](d.md) ![](https://example.com/e.png)',
    { warnings: ['Attachment not imported: a b.png', 'Attachment not imported: c.pdf'] },
  ],
])('a note gets %s', async (_, text, expected) => {
  expect((await parseTestFiles('markdown', { 'vault/Plan.md': text })).notes).toMatchObject([expected]);
});

test('a note without dates is dated by its file', async () => {
  const blob = new File(['Text'], 'a.md', { lastModified: Date.parse('2020-01-02T03:04:05Z') });

  const { notes } = await parseImport({
    source: 'markdown',
    files: [{ path: 'a.md', blob }],
    now: new Date(),
    timeZone: 'UTC',
  });

  expect(notes[0].editedAt).toBe('2020-01-02T03:04:05.000Z');
});

test('equal text under different file names gives separate notes', async () => {
  expect(
    (await parseTestFiles('markdown', { '2027-03-01.md': 'Log', '2027-03-02.md': 'Log' })).notes,
  ).toHaveLength(2);
});

test('a file keeps its importKey when it is moved and saved with other line breaks', async () => {
  const { notes, skipped } = await parseTestFiles('markdown', {
    'a/Café.md': 'a\nb',
    'b/Cafe\u0301.md': 'a\r\nb\r\n',
  });

  expect([notes.length, skipped.length]).toEqual([1, 1]);
});

test('a note above 2 MB is skipped with the limit named', async () => {
  const { skipped } = await parseTestFiles('markdown', { 'Long.md': 'a'.repeat(2_100_000) });

  expect(skipped).toEqual([{ title: 'Long', reason: expect.stringContaining('2 MB') }]);
});

test('a Joplin to-do also gives a linked task', async () => {
  const { notes, tasks } = await parseTestFiles('markdown', {
    'Plan.md': '---\nCompleted?: yes\ndue: 2027-03-10 00:00\n---\n',
  });

  expect(tasks).toMatchObject([
    { title: 'Plan', status: 'done', dueDate: '2027-03-10', dueTime: null, sourceNoteId: notes[0].id },
  ]);
});

test('a Bear note follows its flags and not their dates', async () => {
  const { notes } = await parseBearNote({
    archived: 1,
    archivedDate: null,
    trashed: 0,
    trashedDate: '2026-01-01',
  });

  expect(notes).toMatchObject([
    { title: 'Plan', archived: true, tags: ['two words'], importKey: 'markdown:bear:A1' },
  ]);
});

test.each(['trashed', 'encrypted'])('a %s Bear note is skipped', async (flag) => {
  expect(await parseBearNote({ [flag]: 1 })).toMatchObject({ notes: [], skipped: [{ title: 'Plan' }] });
});
