import { planReminders } from './plan-reminders.ts';

const TASK = {
  id: 'rent',
  title: 'Pay rent',
  dueDate: '2027-03-08',
  dueTime: '10:15',
  reminderMinutes: null,
};

function createPlan({ timeZone = 'UTC', ...input }) {
  return planReminders({
    tasks: [],
    snoozedTasks: [],
    deliveredIds: new Set(),
    defaultReminderMinutes: 10,
    format: { locale: 'en-US', uses24HourClock: true, timeZone },
    now: new Date('2027-03-08T10:00:00Z'),
    maxCount: 64,
    ...input,
  });
}

test.each([
  [null, '2027-03-08T10:05:00.000Z'],
  [0, '2027-03-08T10:15:00.000Z'],
  [5, '2027-03-08T10:10:00.000Z'],
])('reminderMinutes %s fires at %s', (reminderMinutes, fireAt) => {
  expect(createPlan({ tasks: [{ ...TASK, reminderMinutes }] })).toMatchObject([{ fireAt }]);
});

test('a task without dueTime has no reminder', () => {
  expect(createPlan({ tasks: [{ ...TASK, dueTime: null }] })).toEqual([]);
});

test('a reminder before midnight says that the task is due tomorrow', () => {
  const tasks = [{ ...TASK, dueDate: '2027-03-09', dueTime: '00:05' }];

  expect(createPlan({ tasks })).toMatchObject([
    { fireAt: '2027-03-08T23:55:00.000Z', body: 'Tomorrow at 00:05' },
  ]);
});

test('a due time that DST repeats reminds before its first occurrence', () => {
  const tasks = [{ ...TASK, dueDate: '2027-11-07', dueTime: '01:30' }];

  expect(createPlan({ tasks, timeZone: 'America/New_York' })).toMatchObject([
    { fireAt: '2027-11-07T05:20:00.000Z' },
  ]);
});

test('at maxCount, a snooze displaces a nearer reminder', () => {
  const snoozedTasks = [{ ...TASK, id: 'bank', title: 'Call the bank', fireAt: '2027-03-08T10:09:00.000Z' }];

  expect(createPlan({ tasks: [TASK], snoozedTasks, maxCount: 1 })).toMatchObject([
    { title: 'Call the bank' },
  ]);
});
