import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { updateSettings } from '@planner/core/settings/update-settings';
import { createTask } from '@planner/core/tasks/create-task';
import { listNotesChangedSince, listOpenTasksDueBy, readSettings } from '@planner/server/sync/read-entities';
import { syncClients } from './create-sync-client.ts';
import { test as syncTest } from './fixtures.ts';

const test = syncTest.extend({
  readAfterSync: ({ server, user, phone }, use) =>
    use(async (read) => {
      await syncClients(phone);
      return server.context.accountDatabases.withDatabase(user.accountId, read);
    }),
});

test('readSettings returns the synced settings', async ({ phone, readAfterSync }) => {
  await updateSettings(phone, { morningSummaryTime: '06:00' });

  expect(await readAfterSync(readSettings)).toMatchObject({ morningSummaryTime: '06:00' });
});

test('listOpenTasksDueBy omits later, undated, done and deleted tasks', async ({ phone, readAfterSync }) => {
  const dueTask = await createTask(phone, { title: 'Due', dueDate: '2027-03-08' });
  for (const fields of [
    { dueDate: '2027-03-09' },
    { dueDate: null },
    { status: 'done' },
    { deleted: true },
  ]) {
    await createTask(phone, { title: 'Omitted', dueDate: '2027-03-08', ...fields });
  }

  expect(await readAfterSync((database) => listOpenTasksDueBy(database, '2027-03-08'))).toEqual([dueTask]);
});

test('listNotesChangedSince returns only later changes', async ({ phone, readAfterSync }) => {
  const { id } = await createNote(phone, { title: 'First' });
  await createNote(phone, { title: 'Second' });
  const [, { sequence }] = await readAfterSync((database) => listNotesChangedSince(database, 0, 10));

  await updateEntity(phone, 'notes', id, { title: 'Edited' });

  expect(await readAfterSync((database) => listNotesChangedSince(database, sequence, 10))).toMatchObject([
    { title: 'Edited' },
  ]);
});
