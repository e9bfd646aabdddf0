import Papa from 'papaparse';
import { parseTestFiles } from '@planner/test/import-files';

const PREAMBLE = '"Date: 2027-03-08+0000"\n"Version: 7.2"\n"Status:\n0 Normal\n2 Completed"\n';
const ROW = {
  'List Name': 'Home',
  Title: 'Pay rent',
  Status: '0',
  'Created Time': '2027-01-01T00:00:00+0000',
};
const ALL_DAY = { 'Due Date': '2027-03-09T23:00:00+0000', 'Is All Day': 'true' };
const TIMED = { 'Due Date': '2027-03-10T14:00:00+0000', Timezone: 'Europe/Berlin' };

function parseRows(...partialRows) {
  const rows = partialRows.map((row) => ({ ...ROW, ...row }));
  const csv = Papa.unparse(rows, { columns: Object.keys(Object.assign({}, ...rows)) });
  return parseTestFiles('ticktick', { 'a.csv': PREAMBLE + csv }, { timeZone: 'America/New_York' });
}

test.each([
  ['its list and priority', { Priority: '5' }, { listName: 'Home', priority: 3 }],
  [
    'an all-day date in its zone',
    { ...ALL_DAY, Timezone: 'Europe/Berlin' },
    { dueDate: '2027-03-10', dueTime: null },
  ],
  ['an all-day date without a zone', ALL_DAY, { dueDate: '2027-03-10' }],
  [
    'the last day of an all-day range',
    { ...ALL_DAY, 'Start Date': '2027-03-06T23:00:00+0000' },
    { dueDate: '2027-03-09', notes: 'Starts: 2027-03-07' },
  ],
  ['a time in the account zone', TIMED, { dueDate: '2027-03-10', dueTime: '09:00' }],
  ['a floating time unchanged', { ...TIMED, 'Is Floating': 'true' }, { dueTime: '15:00' }],
  ['a reminder', { ...TIMED, Reminder: '-P0DT1H30M0S' }, { reminderMinutes: 90, warnings: [] }],
  [
    'a repeat without its vendor parts',
    { ...TIMED, Repeat: 'RRULE:FREQ=DAILY;TT_SKIP=HOLIDAY' },
    { repeatRule: 'FREQ=DAILY', warnings: [expect.stringContaining('TT_SKIP=HOLIDAY')] },
  ],
  [
    'an unsupported repeat in its notes',
    { Repeat: 'LUNAR:FREQ=YEARLY' },
    { repeatRule: null, notes: 'Original repeat: LUNAR:FREQ=YEARLY' },
  ],
  [
    'the open status despite a completion time',
    { 'Completed Time': '2027-01-02' },
    { status: 'open', completedAt: null },
  ],
  [
    'checklist lines as steps',
    { Content: 'By transfer\r▫Log in\r▪Find IBAN', Tags: 'money' },
    {
      notes: 'By transfer\n\nTags: money',
      steps: [
        { title: 'Log in', done: false },
        { title: 'Find IBAN', done: true },
      ],
    },
  ],
  [
    'a warning for an ambiguous date',
    { 'Due Date': '03/04/2027' },
    { dueDate: null, warnings: [expect.stringContaining('“03/04/2027” could be day-first or month-first')] },
  ],
  ['a default title', { Title: ' ' }, { title: 'Untitled' }],
  [
    'the rest of a long title in its notes',
    { Title: `${'a'.repeat(499)}😀b` },
    { title: 'a'.repeat(499), notes: '😀b' },
  ],
])('a task gets %s', async (_, row, expected) => {
  expect((await parseRows(row)).tasks).toMatchObject([expected]);
});

test('an unambiguous date settles the order of the others', async () => {
  const { tasks } = await parseRows({ 'Due Date': '03/04/2027' }, { 'Due Date': '28/04/2027' });

  expect(tasks.map((task) => task.dueDate)).toEqual(['2027-04-03', '2027-04-28']);
});

test('subtasks that precede their parent become its steps', async () => {
  const { tasks } = await parseRows(
    { Title: 'Grandchild', taskId: '3', parentId: '2', Status: '2' },
    { Title: 'Child', taskId: '2', parentId: '1', 'Due Date': '2027-03-10', Content: 'Details' },
    { taskId: '1' },
  );

  expect(tasks).toMatchObject([
    {
      notes: 'Child:\nDue: 2027-03-10\nDetails',
      steps: [
        { title: 'Child', done: false },
        { title: 'Grandchild', done: true },
      ],
    },
  ]);
});

test('a cycle of parents loses no row', async () => {
  const { tasks } = await parseRows(
    { taskId: '1', parentId: '2' },
    { Title: 'Other', taskId: '2', parentId: '1' },
  );

  expect(tasks).toMatchObject([{ title: 'Pay rent', steps: [{ title: 'Other' }] }]);
});

test('completed repeats with one title and creation time stay separate', async () => {
  expect((await parseRows({}, { Status: '2' }, { Status: '1' })).tasks).toHaveLength(3);
});

test('a NOTE row becomes a note', async () => {
  const { notes } = await parseRows({ Kind: 'NOTE', Content: 'Text', Tags: 'a, b' });

  expect(notes).toMatchObject([{ bodyMarkdown: 'Text', tags: ['a', 'b'] }]);
});

test('an abandoned task is skipped', async () => {
  expect(await parseRows({ Status: '-1' })).toMatchObject({ tasks: [], skipped: [{ title: 'Pay rent' }] });
});

test('another CSV file is reported with the missing columns', async () => {
  expect((await parseTestFiles('ticktick', { 'a.csv': 'a,b\n1,2' })).errors[0].message).toContain(
    '“List Name”',
  );
});
