import { parseTestFiles } from '@planner/test/import-files';

function formatNote(elements = '', enml = 'Pack bags') {
  return `<note><title>Trip & stay</title><created>20260102T030405Z</created>${elements}
    <content><![CDATA[<en-note>${enml}</en-note>]]></content></note>`;
}

function parseEnex(notes, options) {
  return parseTestFiles('evernote', { 'a.enex': `<en-export>${notes}</en-export>` }, options);
}

async function parseTask(elements) {
  const note = formatNote(`<task><title>Book</title><noteLevelID>t1</noteLevelID>${elements}</task>`);
  return (await parseEnex(note, { timeZone: 'Europe/Berlin' })).tasks[0];
}

test('a note keeps its title, tags and dates', async () => {
  const { notes } = await parseEnex(formatNote('<tag>travel</tag><updated> 20260203T000000Z </updated>'));

  expect(notes).toMatchObject([
    {
      title: 'Trip & stay',
      bodyMarkdown: 'Pack bags',
      tags: ['travel'],
      createdAt: '2026-01-02T03:04:05.000Z',
      editedAt: '2026-02-03T00:00:00.000Z',
    },
  ]);
});

test('an invalid edit date is reported and falls back to the creation date', async () => {
  const { notes } = await parseEnex(formatNote('<updated>never</updated>'));

  expect(notes).toMatchObject([
    { editedAt: '2026-01-02T03:04:05.000Z', warnings: ['The date “never” wasn’t understood.'] },
  ]);
});

test('an attachment leaves its name and a warning', async () => {
  const resource = `<resource><data>${'QUJD'.repeat(100_000)}</data>
    <resource-attributes><file-name>map.png</file-name></resource-attributes></resource>`;

  expect((await parseEnex(formatNote(resource))).notes).toMatchObject([
    {
      bodyMarkdown: 'Pack bags\n\nAttachment not imported: map.png',
      warnings: ['Attachment not imported: map.png'],
    },
  ]);
});

test('characters that span chunks are decoded whole', async () => {
  const text = '日本語'.repeat(30_000);

  expect((await parseEnex(formatNote('', text))).notes[0].bodyMarkdown).toBe(text);
});

test('an identical note is skipped', async () => {
  const { notes, skipped } = await parseEnex(formatNote() + formatNote() + formatNote('', 'Other'));

  expect([notes.length, skipped.length]).toEqual([2, 1]);
});

test('a truncated file gives its complete notes and an error', async () => {
  const { notes, errors } = await parseTestFiles('evernote', {
    'a.enex': `<en-export>${formatNote()}<note><title>Cut`,
  });

  expect(notes).toHaveLength(1);
  expect(errors[0].message).toContain('ends early');
});

test('a note nested too deeply is skipped alone', async () => {
  const { notes, skipped } = await parseEnex(formatNote('', '<div>'.repeat(20_000)) + formatNote());

  expect([notes.length, skipped.length]).toEqual([1, 1]);
});

test('a task links to its note', async () => {
  const { notes, tasks } = await parseEnex(formatNote('<task><title>Book</title></task>'));

  expect(tasks).toMatchObject([{ title: 'Book', sourceNoteId: notes[0].id }]);
});

test.each([
  ['a flag', '<taskFlag>true</taskFlag>', { priority: 3 }],
  [
    'its completion',
    '<taskStatus>completed</taskStatus><statusUpdated>20260105T000000Z</statusUpdated>',
    { status: 'done', completedAt: '2026-01-05T00:00:00.000Z' },
  ],
  [
    'a date in its own zone',
    '<dueDate>20270311T045959Z</dueDate><dueDateUIOption>date_only</dueDateUIOption><timeZone>America/New_York</timeZone>',
    { dueDate: '2027-03-10', dueTime: null },
  ],
  [
    'a time and reminder',
    '<dueDate>20270310T080000Z</dueDate><reminder><reminderDate>20270310T074500Z</reminderDate></reminder>',
    { dueDate: '2027-03-10', dueTime: '09:00', reminderMinutes: 15 },
  ],
  ['no date for the sentinel', '<dueDate>2757600913T000000Z</dueDate>', { dueDate: null, warnings: [] }],
  [
    'a repeat',
    '<recurrence>RRULE:FREQ=WEEKLY;BYDAY=FR</recurrence>',
    { repeatRule: 'FREQ=WEEKLY;BYDAY=FR', dueDate: '2027-03-12' },
  ],
])('a task gets %s', async (_, elements, expected) => {
  expect(await parseTask(elements)).toMatchObject(expected);
});

test('a web clip keeps the address of its page', async () => {
  const attributes = '<note-attributes><source-url>https://example.com/a</source-url></note-attributes>';

  const { notes } = await parseEnex(formatNote(attributes));

  expect(notes[0].bodyMarkdown).toBe('Pack bags\n\nSource: https://example.com/a');
});

test('a recurrence can start with a DTSTART line', async () => {
  const task = await parseTask('<recurrence>DTSTART:20270308T090000Z\nRRULE:FREQ=WEEKLY</recurrence>');

  expect(task.repeatRule).toBe('FREQ=WEEKLY');
});
