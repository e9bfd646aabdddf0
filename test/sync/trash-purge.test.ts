import { updateEntity } from '@planner/core/database/write-entities';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks } from '@planner/core/tasks/delete-task';
import { addStep, listSteps } from '@planner/core/tasks/edit-steps';
import { getTask } from '@planner/core/tasks/get-task';
import { DAY_MS } from '@planner/core/time/durations';
import { dropResponse, interceptRequest, readSyncedTables, syncClients } from './create-sync-client.ts';
import { test as syncTest } from './fixtures.ts';

/** `phone` has deleted the task, and `laptop` has been offline since before that. */
const test = syncTest.extend({
  taskId: async ({ phone, laptop }, use) => {
    const { id } = await createTask(phone, { title: 'Secret title', notes: 'Secret notes' });
    await addStep(phone, { taskId: id, title: 'Secret step' });
    await syncClients(phone, laptop);
    phone.clock.setNow('2027-03-08T15:00:00Z');
    await deleteTasks(phone, [id]);
    await syncClients(phone);
    await use(id);
  },
});

async function advanceDays(server, dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runJobs();
}

test('Trash keeps content for 29 days', async ({ server, phone, taskId }) => {
  await advanceDays(server, 29);
  await syncClients(phone);

  expect(await getTask(phone, taskId)).toMatchObject({ title: 'Secret title' });
});

test('content is erased from the server and devices after 30 days', async ({
  server,
  user,
  phone,
  taskId,
}) => {
  await advanceDays(server, 30.1);
  await syncClients(phone);

  const serverRows = await server.context.accountDatabases.withDatabase(user.accountId, (database) =>
    database.selectFrom('syncRows').selectAll().execute(),
  );
  expect(JSON.stringify([serverRows, await readSyncedTables(phone)])).not.toContain('Secret');
  expect(await getTask(phone, taskId)).toMatchObject({ deleted: true, deletedAt: null });
});

test.for([
  [
    'before the delete returns the task to Trash',
    '2027-03-08T14:30:00Z',
    { deleted: true, deletedAt: expect.any(String) },
  ],
  ['after the delete restores the task', '2027-03-08T16:00:00Z', { deleted: false }],
])(
  'after the purge, an edit from %s',
  async ([, editTime, expectedFields], { server, phone, laptop, taskId }) => {
    laptop.clock.setNow(editTime);
    await updateEntity(laptop, 'tasks', taskId, { notes: 'Secret notes\nLate' });
    await advanceDays(server, 31);

    await syncClients(phone, laptop);

    expect(await getTask(phone, taskId)).toMatchObject({
      ...expectedFields,
      title: 'Secret title',
      notes: 'Secret notes\nLate',
    });
    expect(await listSteps(phone, taskId)).toMatchObject([{ title: 'Secret step' }]);
  },
);

test('a late edit survives the loss of the response that asks for its row', async ({
  server,
  phone,
  laptop,
  taskId,
}) => {
  await updateEntity(laptop, 'tasks', taskId, { notes: 'Late' });
  await advanceDays(server, 31);
  interceptRequest(laptop, '/push', dropResponse);
  await expect(syncClients(laptop)).rejects.toThrow('no response');

  await syncClients(laptop, phone);

  expect(await getTask(phone, taskId)).toMatchObject({ notes: 'Late' });
});

test('a late step returns its purged task to Trash', async ({ server, phone, laptop, taskId }) => {
  await addStep(laptop, { taskId, title: 'Late' });
  await advanceDays(server, 31);

  await syncClients(laptop, phone);

  expect(await getTask(phone, taskId)).toMatchObject({ deleted: true, deletedAt: expect.any(String) });
  expect(await listSteps(phone, taskId)).toMatchObject([{ title: 'Late' }]);
});

test('a late edit keeps its text when a late step has returned the task to Trash', async ({
  server,
  phone,
  laptop,
  taskId,
}) => {
  await addStep(phone, { taskId, title: 'Late step' });
  await updateEntity(laptop, 'tasks', taskId, { notes: 'Secret notes\nLate' });
  await advanceDays(server, 31);

  await syncClients(phone, laptop);

  expect(await getTask(phone, taskId)).toMatchObject({ title: 'Secret title', notes: 'Secret notes\nLate' });
});
