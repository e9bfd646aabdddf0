import { createZip, parseTestFiles } from '@planner/test/import-files';
import * as fc from 'fast-check';
import { validateFields } from '../sync/validate-fields.ts';
import { UNREADABLE_FILE_MESSAGE } from './files/visit-import-files.ts';
import { ImportLimitError } from './import-limits.ts';

const PAGE_ID = 'a'.repeat(32);

const ENEX = `<en-export><note><title>Trip</title><created>20260102T030405Z</created><tag>a</tag>
<content><![CDATA[<en-note><ul style="--en-todo:true"><li><b>a</b> <a href="b">c</a></li></ul>
<table><tr><td>1</td><td><en-todo/></td></tr></table><pre>x</pre></en-note>]]></content>
<task><title>Book</title><dueDate>20270310T080000Z</dueDate><timeZone>Europe/Berlin</timeZone>
<recurrence>FREQ=MONTHLY;BYDAY=3SU</recurrence><reminder><reminderDate>20270310T070000Z</reminderDate></reminder></task>
<resource><data>QUJD</data></resource></note></en-export>`;
const KEEP_JSON = `{"title":"a","textContent":"b","listContent":[{"text":"c","isChecked":true}],
"labels":[{"name":"d"}],"annotations":[{"url":"e"}],"userEditedTimestampUsec":1767312000123000}`;
const TODOIST_CSV = `TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG
task,a,1,1,every 2 weeks at 9am,en\ntask,b,4,2,2017-09-21 Monthly,en\ntask,c,4,1,elke 1e,nl
note,"d [[file {""file_name"":""e""}]]"`;
const TICKTICK_CSV = `List Name,Title,Content,Start Date,Due Date,Reminder,Repeat,Status,Timezone,Is All Day,taskId,parentId
a,b,"▫c\n▪d",2027-03-01,2027-03-09T23:00:00+0000,-PT30M,FREQ=DAILY,0,Asia/Tehran,false,1,2
a,e,,,,,FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29,2,,true,2,`;
const NOTION_CSV = `Name,Status,Due,Parent-task\na,Done,"May 2, 2027 1:30 PM → May 9, 2027",b (b%20${PAGE_ID}.md)`;
const MARKDOWN = `---\ntitle: a\ntags: [b, c]\ncreated: 2019-05-01 16:54Z\ncompleted?: no\ndue: 28/09/2021\n---
# a\n#d ![e](f.png) [g](h%20${PAGE_ID}.md)`;

const SEED_FILES = [
  ['evernote', 'a.enex', ENEX],
  ['googleKeep', 'a.json', KEEP_JSON],
  ['todoist', 'a.csv', TODOIST_CSV],
  ['ticktick', 'a.csv', TICKTICK_CSV],
  ['notion', 'a_all.csv', NOTION_CSV],
  ['notion', `a ${PAGE_ID}.md`, MARKDOWN],
  ['markdown', 'a.md', MARKDOWN],
  [
    'markdown',
    'a.zip',
    createZip({ 'a.md': MARKDOWN, 'b.zip': createZip({ 'c.md': 'd' }, { mtime: 1e12 }) }, { mtime: 1e12 }),
  ],
];

const mutationArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(3),
  bytes: fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .string({ unit: fc.constantFrom(...'0123456789-"<>/,;:=[]{}%&*\\\n'), maxLength: 3 })
      .map((text) => Buffer.from(text)),
  ),
});

function applyMutation(content, { offset, deleteCount, bytes }) {
  const index = offset % content.length;
  return Buffer.concat([content.subarray(0, index), bytes, content.subarray(index + deleteCount)]);
}

function validateItems({ notes, tasks }) {
  for (const { id, bodyTags, warnings, ...fields } of notes) {
    validateFields('notes', fields);
  }
  for (const { id, listName, steps, warnings, ...fields } of tasks) {
    validateFields('tasks', fields);
    steps.forEach(({ id: stepId, ...stepFields }) => validateFields('steps', stepFields));
  }
}

test.each(SEED_FILES)(
  'a corrupted %s file %s gives storable items or a named cause',
  async (source, path, seed) => {
    const property = fc.asyncProperty(fc.array(mutationArbitrary, { maxLength: 4 }), async (mutations) => {
      const content = mutations.reduce(applyMutation, Buffer.from(seed));

      const result = await parseTestFiles(source, { [path]: content }).catch((error) => error);

      fc.pre(!(result instanceof ImportLimitError));
      expect(() => validateItems(result)).not.toThrow();
      expect(result.errors.map((error) => error.message)).not.toContain(UNREADABLE_FILE_MESSAGE);
    });

    await fc.assert(property, { seed: 8, numRuns: 1000 });
  },
);

// A pattern that backtracks would exceed the test timeout on a megabyte of any of these.
const REPEATED_FRAGMENTS = [
  ' ',
  '\n',
  '[',
  '](',
  '](a',
  ' (',
  '[a](',
  '![[',
  '`',
  '#',
  ' #a',
  '<a',
  '"',
  '---\n',
  '- ',
  '1',
];

test.each(REPEATED_FRAGMENTS)('a megabyte of %j is parsed in every text position', async (fragment) => {
  const text = `a#${fragment.repeat(1_000_000 / fragment.length)}a`;
  const cell = `"${text.replaceAll('"', '""')}"`;

  const results = await Promise.all([
    parseTestFiles('markdown', { 'a.md': text.slice(2), 'b.md': text, 'c.md': `---\n${text}\n---\n` }),
    parseTestFiles('notion', { 'a.md': text }),
    parseTestFiles('evernote', { 'a.enex': ENEX.replace('<pre>x', () => text) }),
    parseTestFiles('todoist', { 'a.csv': `TYPE,CONTENT,DATE\ntask,${cell},${cell}` }),
    parseTestFiles('ticktick', {
      'a.csv': `List Name,Title,Content,Repeat,Reminder\na,b,${cell},${cell},${cell}`,
    }),
  ]);

  expect(results.flatMap((result) => result.errors)).toEqual([]);
});

const TEXT_FILES = SEED_FILES.filter(([, , content]) => typeof content === 'string');

test.each(TEXT_FILES)('a %s file %s gives the same result in UTF-16', async (source, path, text) => {
  const expected = await parseTestFiles(source, { [path]: text });
  const littleEndian = Buffer.from(`\uFEFF${text}`, 'utf16le');
  const bigEndian = Buffer.from(littleEndian).swap16();

  expect(await parseTestFiles(source, { [path]: littleEndian })).toEqual(expected);
  expect(await parseTestFiles(source, { [path]: bigEndian })).toEqual(expected);
});
