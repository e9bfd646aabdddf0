import { updateEntity } from '@planner/core/database/write-entities';
import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { completeTask, reopenTask } from '@planner/core/tasks/complete-task';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTo, pressNotification, runAndSettle, startPhone, system, TODAY } from './start-phone.ts';

const DAILY_TASK = { dueTime: '10:15', repeatRule: 'FREQ=DAILY' };

function listTaskStates({ database }) {
  return database
    .selectFrom('tasks')
    .select(['dueDate', 'status'])
    .where('deleted', '=', false)
    .orderBy('dueDate')
    .execute();
}

test('a reminder arrives 10 minutes before the task, and again 10 minutes after Snooze', async () => {
  await startPhone({ tasks: [{ dueTime: '10:15', reminderMinutes: 10 }] });
  advanceTo('10:05');

  await pressNotification('Snooze 10 min');
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent', '10:15 Pay rent']);
});

test('a snoozed reminder can be snoozed again', async () => {
  await startPhone({ tasks: [{ dueTime: '10:15' }] });
  advanceTo('10:07');
  await pressNotification('Snooze 10 min');
  advanceTo('10:20');

  await pressNotification('Snooze 10 min');
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent', '10:17 Pay rent', '10:30 Pay rent']);
});

test('Snooze works when the app was terminated', async () => {
  const { terminateApp, relaunchApp } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
  await terminateApp();
  advanceTo('10:07');

  await pressNotification('Snooze 10 min');
  if (Platform.OS === 'ios') {
    await relaunchApp();
  }
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent', '10:17 Pay rent']);
});

test('renaming a snoozed task keeps its snooze', async () => {
  const { context, taskIds } = await startPhone({
    now: `${TODAY}T08:00:00Z`,
    tasks: [{ dueTime: '09:00', reminderMinutes: 0 }],
  });
  advanceTo('09:01');
  await pressNotification('Snooze 10 min');
  advanceTo('09:03');

  await runAndSettle(() => updateEntity(context, 'tasks', taskIds[0], { title: 'Pay tax' }));
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['09:00 Pay rent', '09:11 Pay tax']);
});

test('completing a task cancels its snooze', async () => {
  const { context, taskIds } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
  advanceTo('10:05');
  await pressNotification('Snooze 10 min');

  await runAndSettle(() => completeTask(context, taskIds[0]));
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent']);
});

test('Done on a terminated, offline app completes the task exactly once', async () => {
  const { context, terminateApp, relaunchApp } = await startPhone({ tasks: [DAILY_TASK] });
  await terminateApp();
  advanceTo('10:05');

  await pressNotification('Done');
  await relaunchApp();

  expect(await listTaskStates(context)).toEqual([
    { dueDate: '2027-03-08', status: 'done' },
    { dueDate: '2027-03-09', status: 'open' },
  ]);
});

test('Done schedules the reminder of the successor', async () => {
  await startPhone({ tasks: [DAILY_TASK] });
  advanceTo('10:05');

  await pressNotification('Done');
  advanceTo('12:00', '2027-03-09');

  expect(system.deliveries).toEqual(['10:05 Pay rent', '10:05 Pay rent']);
});

test('a redelivered Done leaves a reopened task open', async () => {
  const { context, taskIds, terminateApp, relaunchApp } = await startPhone({ tasks: [DAILY_TASK] });
  advanceTo('10:05');
  const response = await pressNotification('Done');
  await terminateApp();
  await reopenTask(context, taskIds[0]);

  system.lastResponse = response;
  await relaunchApp();

  expect(await listTaskStates(context)).toEqual([{ dueDate: '2027-03-08', status: 'open' }]);
});

test('a tap that launches the app opens the task', async () => {
  const { terminateApp, relaunchApp } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
  await terminateApp();
  advanceTo('10:05');

  await pressNotification();
  await relaunchApp();

  expect(await screen.findByDisplayValue('Pay rent')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('a Done that fails in the background says why', async () => {
    const { context, terminateApp } = await startPhone({ tasks: [{ dueTime: '10:15' }] });
    await terminateApp();
    const expiresAt = '2027-03-01T00:00:00.000Z';
    await cacheSubscription(context, {
      state: 'expired',
      expiresAt,
      isAutoRenewing: false,
      store: null,
      plan: null,
    });
    advanceTo('10:05');

    await pressNotification('Done');
    advanceTo('10:06');

    expect([...system.presented.values()].map(({ content }) => content)).toMatchObject([
      { title: 'Pay rent' },
      { title: 'The task wasn’t completed', body: 'Subscribe to make changes.' },
    ]);
  });
}
