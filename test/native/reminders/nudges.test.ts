import { buildTask } from '@planner/core/tasks/create-task';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { randomUUID } from 'node:crypto';
import { advanceTo, pressNotification, receiveNudge, startPhone, system, TODAY } from './start-phone.ts';

/** Returns a terminated phone, and a function that stores a task on its stub server and nudges it. */
async function startSyncedPhone() {
  const rows = [];
  const getCheckpoint = () => ({ id: randomUUID(), sequence: rows.length });
  const phone = await startPhone({
    now: `${TODAY}T08:00:00Z`,
    fetch: createStubFetch({
      '/api/sync/push': () => ({
        rejections: [],
        previousSequence: 0,
        isFastForward: false,
        checkpoint: getCheckpoint(),
      }),
      '/api/sync/pull': ({ cursor }) => ({
        rows: rows.slice(Number(cursor)),
        cursor: rows.length,
        checkpoint: getCheckpoint(),
      }),
    }),
  });
  await phone.terminateApp();

  async function saveRemoteTask(taskId, input) {
    const { id, ...fields } = buildTask(phone.context, { title: 'Pay rent', dueDate: TODAY, ...input });
    const updatedAt = new Date().toISOString();
    rows.push({ entity: 'tasks', id: taskId, updatedAt, isPurged: false, fields: { ...fields, ...input } });
    await receiveNudge();
  }
  return { ...phone, saveRemoteTask };
}

test('a nudge makes a terminated app schedule the reminder of a task from another device', async () => {
  const { saveRemoteTask } = await startSyncedPhone();

  await saveRemoteTask(randomUUID(), { dueTime: '10:15' });
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['10:05 Pay rent']);
});

test('a nudge cancels the reminder of a task that another device completed', async () => {
  const { saveRemoteTask } = await startSyncedPhone();
  const taskId = randomUUID();
  await saveRemoteTask(taskId, { dueTime: '10:15' });

  await saveRemoteTask(taskId, { dueTime: '10:15', status: 'done' });
  advanceTo('12:00');

  expect(system.deliveries).toEqual([]);
});

test('a snooze at 09:01 survives a sync at 09:03', async () => {
  const { saveRemoteTask, relaunchApp } = await startSyncedPhone();
  await saveRemoteTask(randomUUID(), { dueTime: '09:00', reminderMinutes: 0 });
  advanceTo('09:01');
  await relaunchApp();
  await pressNotification('Snooze 10 min');
  advanceTo('09:03');

  await saveRemoteTask(randomUUID(), { title: 'Call the bank', dueTime: '11:00' });
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['09:00 Pay rent', '09:11 Pay rent', '10:50 Call the bank']);
});
