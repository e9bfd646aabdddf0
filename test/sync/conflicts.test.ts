import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { getSettings } from '@planner/core/settings/get-settings';
import { updateSettings } from '@planner/core/settings/update-settings';
import { createTask } from '@planner/core/tasks/create-task';
import { getTask } from '@planner/core/tasks/get-task';
import { DAY_MS, MINUTE_MS } from '@planner/core/time/durations';
import { addLogEntry } from '@planner/core/today/daily-log';
import { listRows, syncClients } from './create-sync-client.ts';
import { test } from './fixtures.ts';

const COMPLETED = { status: 'done', completedAt: '2027-03-08T14:00:00.000Z' };
const DELETED = { deleted: true, deletedAt: '2027-03-08T14:00:00.000Z' };

describe.each(['earlier', 'later'])('when the %s edit arrives first', (firstEdit) => {
  const syncInOrder = (phone, laptop) =>
    firstEdit === 'earlier' ? syncClients(phone, laptop) : syncClients(laptop, phone);

  test.for([
    ['a rename does not reopen a task', COMPLETED, { title: 'B' }, { ...COMPLETED, title: 'B' }],
    ['the later value of a field wins', { priority: 3 }, { priority: 1 }, { priority: 1 }],
    [
      'dueDate and dueTime come from one device',
      { dueDate: null },
      { dueTime: '09:00' },
      { dueDate: '2027-03-09', dueTime: '09:00' },
    ],
    [
      'a delete takes an older edit to Trash',
      { notes: 'a\nb\nc' },
      DELETED,
      { ...DELETED, notes: 'a\nb\nc' },
    ],
    [
      'text written after a delete restores the task',
      DELETED,
      { notes: 'c' },
      { deleted: false, deletedAt: null, notes: 'c' },
    ],
    ['a later change of date does not restore the task', DELETED, { dueDate: '2027-03-10' }, DELETED],
    ['task notes merge by line', { notes: 'A\nb' }, { notes: 'a\nB' }, { notes: 'A\nB' }],
  ])('%s', async ([, earlierFields, laterFields, expectedFields], { phone, laptop }) => {
    const { id } = await createTask(phone, { title: 'A', notes: 'a\nb', dueDate: '2027-03-09' });
    await syncClients(phone, laptop);
    await updateEntity(phone, 'tasks', id, earlierFields);
    laptop.clock.advanceTime(MINUTE_MS);
    await updateEntity(laptop, 'tasks', id, laterFields);

    await syncInOrder(phone, laptop);

    expect(await getTask(phone, id)).toMatchObject(expectedFields);
    expect(await getTask(laptop, id)).toEqual(await getTask(phone, id));
  });

  test('offline log entries end in one note, in time order', async ({ phone, laptop }) => {
    phone.clock.setNow('2027-03-08T09:00:00Z');
    await addLogEntry(phone, 'standup');
    laptop.clock.setNow('2027-03-08T11:00:00Z');
    await addLogEntry(laptop, 'invoice sent');
    phone.clock.setNow('2027-03-08T12:00:00Z');
    await addLogEntry(phone, 'lunch');

    await syncInOrder(phone, laptop);

    expect(await listRows(phone, 'notes')).toMatchObject([
      { bodyMarkdown: '- 09:00 standup\n- 11:00 invoice sent\n- 12:00 lunch\n' },
    ]);
  });
});

test('an edit from a fast clock loses to one made after its upload', async ({ server, phone, laptop }) => {
  const { id } = await createTask(phone, { title: 'A' });
  await syncClients(phone, laptop);
  phone.clock.advanceTime(DAY_MS);
  await updateEntity(phone, 'tasks', id, { priority: 3 });
  await syncClients(phone);
  server.clock.advanceTime(MINUTE_MS);
  laptop.clock.setNow(server.clock.getNow());

  await updateEntity(laptop, 'tasks', id, { priority: 1 });
  await syncClients(laptop, phone);

  expect(await getTask(phone, id)).toMatchObject({ priority: 1 });
});

test('an edit from a slow clock replaces the version that it edited', async ({ phone, laptop }) => {
  const { id } = await createTask(phone, { title: 'A' });
  await updateEntity(phone, 'tasks', id, { priority: 3 });
  await syncClients(phone, laptop);
  laptop.clock.advanceTime(-DAY_MS);

  await updateEntity(laptop, 'tasks', id, { priority: 1 });
  await syncClients(laptop, phone);

  expect(await getTask(phone, id)).toMatchObject({ priority: 1 });
});

test('a new device changes only the settings that the user changed on it', async ({ phone, laptop }) => {
  await updateSettings(phone, { morningSummaryTime: '06:00' });
  await updateSettings(laptop, { defaultReminderMinutes: 30 });

  await syncClients(phone, laptop);

  expect(await getSettings(laptop)).toMatchObject({
    morningSummaryTime: '06:00',
    defaultReminderMinutes: 30,
  });
});

const createText = (getLine) => Array.from({ length: 4000 }, (_, index) => getLine(index)).join('\n');

test.for([
  ['2 MB', '', 'a'.repeat(1_500_000), 'b'.repeat(1_500_000)],
  [
    'the diff limit',
    createText(String),
    createText((index) => (index % 2 ? index : 'edited')),
    `${createText(String)}\nnew`,
  ],
])(
  'a merge past %s saves a conflict copy',
  async ([, baseText, phoneText, laptopText], { phone, laptop }) => {
    const { id } = await createNote(phone, { title: 'Plan', bodyMarkdown: baseText });
    await syncClients(phone, laptop);
    await updateEntity(phone, 'notes', id, { bodyMarkdown: phoneText });
    await updateEntity(laptop, 'notes', id, { bodyMarkdown: laptopText });

    await syncClients(phone, laptop);

    const copies = (await listRows(laptop, 'notes')).filter((note) => note.id !== id);
    expect(copies).toMatchObject([{ title: 'Plan (conflict copy)', bodyMarkdown: phoneText }]);
    expect(await getNote(phone, id)).toMatchObject({ bodyMarkdown: laptopText });
  },
);
