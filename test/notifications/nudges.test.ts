import { updateEntity } from '@planner/core/database/write-entities';
import { updateSettings } from '@planner/core/settings/update-settings';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { completeTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks } from '@planner/core/tasks/delete-task';
import { startTestServer } from '../support/start-test-server.ts';
import { createWebTarget } from './push-targets.ts';
import { startAccount } from './start-account.ts';

const TIMED_TASK = { title: 'Pay rent', dueDate: '2027-03-09', dueTime: '09:00' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([
  ['adding a timed task', 1, (client) => createTask(client, TIMED_TASK)],
  ['completing a timed task', 1, completeTask],
  ['deleting a timed task', 1, (client, id) => deleteTasks(client, [id])],
  ['removing dueTime', 1, (client, id) => updateEntity(client, 'tasks', id, { dueTime: null })],
  ['changing the default reminder', 1, (client) => updateSettings(client, { defaultReminderMinutes: 5 })],
  ['adding a task without dueTime', 0, (client) => createTask(client, { title: 'Buy milk' })],
  [
    'editing the notes of a timed task',
    0,
    (client, id) => updateEntity(client, 'tasks', id, { notes: 'IBAN' }),
  ],
])('%s sends %i nudges', async (_name, expectedCount, applyEdit) => {
  const { client, uploadChanges, addDevice } = await startAccount(server);
  const task = await createTask(client, TIMED_TASK);
  await uploadChanges();
  const phone = await addDevice();

  await applyEdit(client, task.id);
  await uploadChanges();

  expect(phone.countNudges()).toBe(expectedCount);
});

test('the device that made the change and browsers get no nudge', async () => {
  const { client, uploadChanges, addDevice } = await startAccount(server);
  const devices = [
    await addDevice({ api: client.api }),
    await addDevice({ target: createWebTarget() }),
    await addDevice(),
  ];

  await createTask(client, TIMED_TASK);
  await uploadChanges();

  expect(devices.map((device) => device.countNudges())).toEqual([0, 0, 1]);
});

test('changes in quick succession share one nudge', async () => {
  const { client, uploadChanges, addDevice } = await startAccount(server);
  const phone = await addDevice();

  await createTask(client, TIMED_TASK);
  await syncChanges(client);
  await createTask(client, TIMED_TASK);
  await uploadChanges();

  expect(phone.countNudges()).toBe(1);
});
