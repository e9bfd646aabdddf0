import Papa from 'papaparse';
import { createZip, parseTestFiles } from '@planner/test/import-files';

const COLUMNS = ['TYPE', 'CONTENT', 'DESCRIPTION', 'PRIORITY', 'INDENT', 'DATE', 'DATE_LANG'];

function formatCsv(...rows) {
  return Papa.unparse(
    rows.map((row) => ({ TYPE: 'task', CONTENT: 'Pay rent', ...row })),
    { columns: COLUMNS },
  );
}

async function parseTasks(...rows) {
  return (await parseTestFiles('todoist', { 'Home [6Xa12].csv': formatCsv(...rows) })).tasks;
}

test('the file name without its id names the list', async () => {
  expect(await parseTasks({ CONTENT: '* Read @later' })).toMatchObject([
    { title: 'Read @later', listName: 'Home' },
  ]);
});

test('CSV priority 1 is the highest', async () => {
  const tasks = await parseTasks({ PRIORITY: '1' }, { PRIORITY: '3' }, { PRIORITY: '4' }, {});

  expect(tasks.map((task) => task.priority)).toEqual([3, 1, 0, 0]);
});

test.each([
  ['today at 05:30', 'en', '2027-03-08', '05:30', null],
  ['yesterday', 'en', '2027-03-07', null, null],
  ['14 Sep', 'en', '2027-09-14', null, null],
  ['Sep 14 2019 9:00 AM', 'en', '2019-09-14', '09:00', null],
  ['28/4', 'en', '2027-04-28', null, null],
  ['2017-09-21 Monthly', 'en', '2017-09-21', null, 'FREQ=MONTHLY'],
  ['every Friday at 2pm', 'en', '2027-03-12', '14:00', 'FREQ=WEEKLY;BYDAY=FR'],
  ['ev day', 'en', '2027-03-08', null, 'FREQ=DAILY'],
  ['every workday', 'en', '2027-03-08', null, 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR'],
  ['every morning', 'en', '2027-03-08', '09:00', 'FREQ=DAILY'],
  ['every 1, 15', 'en', '2027-03-15', null, 'FREQ=MONTHLY;BYMONTHDAY=1,15'],
  ['today + 3', 'en', '2027-03-11', null, null],
  ['Mar 3', 'en', '2027-03-03', null, null],
  ['24 Dec', 'en', '2026-12-24', null, null],
  ['every 2 weeks starting Mar 3', 'en', '2027-03-03', null, 'FREQ=WEEKLY;INTERVAL=2'],
  ['jeden Mo', 'de', '2027-03-08', null, 'FREQ=WEEKLY;BYDAY=MO'],
  ['jährlich', 'de', '2027-03-08', null, 'FREQ=YEARLY'],
  ['tous les mardis', 'fr', '2027-03-09', null, 'FREQ=WEEKLY;BYDAY=TU'],
  ['15 de mar', 'es', '2027-03-15', null, null],
  ['elke 1e', 'nl', '2027-04-01', null, 'FREQ=MONTHLY;BYMONTHDAY=1'],
  ['jeden Freitag um 14:00', 'de', '2027-03-12', '14:00', 'FREQ=WEEKLY;BYDAY=FR'],
  ['3. Okt.', 'de', '2027-10-03', null, null],
  ['mañana', 'es', '2027-03-09', null, null],
])('the date %s (%s) is understood', async (DATE, DATE_LANG, dueDate, dueTime, repeatRule) => {
  expect(await parseTasks({ DATE, DATE_LANG })).toMatchObject([
    { dueDate, dueTime, repeatRule, warnings: [] },
  ]);
});

test('every! repeats from completion', async () => {
  expect(await parseTasks({ DATE: 'every! 3 days' })).toMatchObject([
    { repeatRule: 'FREQ=DAILY;INTERVAL=3', repeatFrom: 'completion' },
  ]);
});

test.each(['every full moon', '03/04/2027', '3/4'])(
  'the date %s is kept in the notes and reported',
  async (DATE) => {
    expect(await parseTasks({ DATE })).toMatchObject([
      { dueDate: null, notes: `Original due date: ${DATE}`, warnings: [expect.stringContaining(DATE)] },
    ]);
  },
);

test('indented rows become steps', async () => {
  const tasks = await parseTasks(
    {},
    { CONTENT: 'A', INDENT: '2' },
    { CONTENT: 'B', INDENT: '3' },
    { CONTENT: 'C' },
  );

  expect(tasks).toMatchObject([{ steps: [{ title: 'A' }, { title: 'B' }] }, { title: 'C', steps: [] }]);
});

test('the description, section and comments go to the notes', async () => {
  const [task] = await parseTasks(
    { TYPE: 'section', CONTENT: 'Bills' },
    { DESCRIPTION: 'By transfer' },
    { TYPE: 'note', CONTENT: 'Receipt [[file {"file_name":"receipt.pdf"}]]' },
  );

  expect(task.notes).toBe('By transfer\n\nSection: Bills\n\nReceipt\n\nAttachment not imported: receipt.pdf');
});

test('a project in a backup and in its own file is imported once, whatever its dates', async () => {
  const { tasks, skipped } = await parseTestFiles('todoist', {
    'backup.zip': createZip({ 'Home [1].csv': formatCsv({ DATE: 'today' }) }),
    'Home.csv': formatCsv({ DATE: 'tomorrow' }),
  });

  expect([tasks.length, skipped.length]).toEqual([1, 1]);
});

test('two projects of one backup with the same name keep their equal tasks', async () => {
  const zip = createZip({ 'Home [1].csv': formatCsv({}), 'Home [2].csv': formatCsv({}) });

  expect((await parseTestFiles('todoist', { 'backup.zip': zip })).tasks).toHaveLength(2);
});

test('more than 100,000 tasks are refused', async () => {
  const csv = `TYPE,CONTENT\n${'task,a\n'.repeat(100_001)}`;

  await expect(parseTestFiles('todoist', { 'Home.csv': csv })).rejects.toThrow('100,000');
});
