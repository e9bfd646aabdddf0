import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { completeTask, reopenTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { getTask } from '@planner/core/tasks/get-task';
import { saveAccountBackup } from './account-backup.ts';
import { readSyncedTables, syncClients } from './create-sync-client.ts';
import { test } from './fixtures.ts';

test.for([
  ['is behind', 0],
  ['has passed', 10],
])(
  "changes lost in a restore return when the server's sequence %s the cursor",
  async ([, newTaskCount], { server, user, phone, laptop }) => {
    const note = await createNote(phone, { bodyMarkdown: 'old' });
    await syncClients(phone, laptop);
    const restoreBackup = await saveAccountBackup(server, user);
    await updateEntity(phone, 'notes', note.id, { title: 'Renamed', bodyMarkdown: 'old\nnew' });
    const task = await createTask(phone, { title: 'After the backup' });
    await syncClients(phone);
    await restoreBackup();
    for (let index = 0; index < newTaskCount; index++) {
      await createTask(laptop, { title: 'After the restore' });
    }

    await syncClients(laptop, phone);

    expect(await getNote(laptop, note.id)).toMatchObject({ title: 'Renamed', bodyMarkdown: 'old\nnew' });
    expect(await getTask(laptop, task.id)).toEqual(task);
    expect(await readSyncedTables(phone)).toEqual(await readSyncedTables(laptop));
  },
);

test('a recovered row keeps status and completedAt together', async ({ server, user, phone, laptop }) => {
  const { id } = await createTask(phone, { title: 'Pay rent' });
  await completeTask(phone, id);
  await syncClients(phone, laptop);
  const restoreBackup = await saveAccountBackup(server, user);
  await reopenTask(laptop, id);
  phone.clock.setNow('2027-03-08T15:00:00Z');
  await reopenTask(phone, id);
  await completeTask(phone, id);
  await syncClients(phone);
  await restoreBackup();

  await syncClients(phone, laptop);

  expect(await getTask(laptop, id)).toMatchObject({
    status: 'done',
    completedAt: '2027-03-08T15:00:00.000Z',
  });
});
