import { updateEntity } from '@planner/core/database/write-entities';
import { updateSettings } from '@planner/core/settings/update-settings';
import { completeTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks } from '@planner/core/tasks/delete-task';
import { rescheduleTasks } from '@planner/core/tasks/update-tasks';
import { createLocalTime } from '@planner/core/time/local-time';
import { advanceTo, runAndSettle, runBackgroundRefresh, startPhone, system, TODAY } from './start-phone.ts';

/** Due one minute apart, from 11:00 to 14:19. */
const MANY_TASKS = Array.from({ length: 200 }, (_, index) => ({
  title: `Task ${index}`,
  dueTime: createLocalTime(11 + Math.floor(index / 60), index % 60),
  reminderMinutes: 0,
}));

test('a task created at 10:00 and due at 10:15 reminds once, at 10:05', async () => {
  const { context, emitForeground } = await startPhone();

  await runAndSettle(() => createTask(context, { title: 'Pay rent', dueDate: TODAY, dueTime: '10:15' }));
  advanceTo('10:06');
  await emitForeground();
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent']);
});

test('a reminder names the due time and uses the reminder channel', async () => {
  await startPhone({ tasks: [{ dueTime: '10:15' }] });

  expect([...system.pending.values()]).toMatchObject([
    { content: { title: 'Pay rent', body: 'Today at 10:15' }, trigger: { channelId: 'reminder' } },
  ]);
});

test('a task due sooner than its offset reminds at the due time', async () => {
  await startPhone({ tasks: [{ dueTime: '10:05' }] });

  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent']);
});

test.each([
  ['completing the task', completeTask, []],
  ['deleting the task', (context, id) => deleteTasks(context, [id]), []],
  [
    'renaming the task',
    (context, id) => updateEntity(context, 'tasks', id, { title: 'Pay tax' }),
    ['10:05 Pay tax'],
  ],
  [
    'moving the task',
    (context, id) => rescheduleTasks(context, { ids: [id], dueDate: TODAY, dueTime: '11:00' }),
    ['10:50 Pay rent'],
  ],
  [
    'changing the default',
    (context) => updateSettings(context, { defaultReminderMinutes: 5 }),
    ['10:10 Pay rent'],
  ],
])('%s updates the reminder', async (_name, applyEdit, expectedDeliveries) => {
  const { context, taskIds } = await startPhone({ tasks: [{ dueTime: '10:15' }] });

  await runAndSettle(() => applyEdit(context, taskIds[0]));
  advanceTo('12:00');

  expect(system.deliveries).toEqual(expectedDeliveries);
});

test('completing a task dismisses its presented reminder', async () => {
  const { context, taskIds } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
  advanceTo('10:06');

  await runAndSettle(() => completeTask(context, taskIds[0]));

  expect(system.deliveries).toHaveLength(1);
  expect(system.presented.size).toBe(0);
});

test('an unchanged reminder is not scheduled again', async () => {
  const { emitForeground } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
  system.scheduleCount = 0;

  await emitForeground();

  expect(system.scheduleCount).toBe(0);
});

test('a reminder that the system discards is not rescheduled in a loop', async () => {
  const { context } = await startPhone();
  const storeRequest = jest.spyOn(system.pending, 'set').mockImplementationOnce(() => system.pending);

  await runAndSettle(() => createTask(context, { title: 'Pay rent', dueDate: TODAY, dueTime: '10:15' }));

  expect(storeRequest).toHaveBeenCalledTimes(1);
});

test('a reminder that the system delays is not canceled', async () => {
  const { emitForeground } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
  jest.setSystemTime(new Date(`${TODAY}T10:08:00Z`));

  await emitForeground();
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent']);
});

test('a successor that is already in the past does not remind', async () => {
  const { context, taskIds } = await startPhone({
    tasks: [{ dueDate: '2027-03-01', dueTime: '11:00', repeatRule: 'FREQ=DAILY' }],
  });

  const successor = await runAndSettle(() => completeTask(context, taskIds[0]));
  advanceTo('12:00');

  expect(successor).not.toBeNull();
  expect(system.deliveries).toEqual([]);
});

test('of 200 timed tasks, the nearest 64 are pending', async () => {
  await startPhone({ tasks: MANY_TASKS.toReversed(), url: '/settings' });

  const pendingTitles = [...system.pending.values()].map(({ content }) => content.title);

  expect(pendingTitles).toEqual(MANY_TASKS.slice(0, 64).map(({ title }) => title));
});

test('hourly background refreshes deliver each of 200 reminders once', async () => {
  const { terminateApp } = await startPhone({ tasks: MANY_TASKS, url: '/settings' });
  await terminateApp();

  for (const time of ['12:00', '13:00', '14:00', '15:00']) {
    advanceTo(time);
    await runBackgroundRefresh();
  }

  expect(system.deliveries).toEqual(MANY_TASKS.map(({ title, dueTime }) => `${dueTime} ${title}`));
});

test('a due time inside a DST gap reminds before the time that replaces it', async () => {
  await startPhone({ timeZone: 'America/New_York', tasks: [{ dueDate: '2027-03-14', dueTime: '02:30' }] });

  advanceTo('12:00', '2027-03-14');

  // 02:30 becomes 03:30 EDT, which is 07:30 UTC.
  expect(system.deliveries).toEqual(['07:20 Pay rent']);
});

describe('a 17:00 task created in London reminds for 17:00 in New York', () => {
  const options = {
    timeZone: 'Europe/London',
    tasks: [{ dueTime: '17:00', reminderMinutes: 0, repeatRule: 'FREQ=DAILY' }],
  };

  test('after a foreground', async () => {
    const { services, emitForeground } = await startPhone(options);
    services.device.setRegion({ timeZone: 'America/New_York' });

    await emitForeground();
    advanceTo('23:00');

    expect(system.deliveries).toEqual(['22:00 Pay rent']);
  });

  test('after a background refresh', async () => {
    const { services, terminateApp } = await startPhone(options);
    await terminateApp();
    services.device.setRegion({ timeZone: 'America/New_York' });

    await runBackgroundRefresh();
    advanceTo('23:00');

    expect(system.deliveries).toEqual(['22:00 Pay rent']);
  });
});
