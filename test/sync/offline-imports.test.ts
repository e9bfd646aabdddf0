import { updateEntity } from '@planner/core/database/write-entities';
import { deleteNote } from '@planner/core/notes/note-status';
import { deleteTasks } from '@planner/core/tasks/delete-task';
import { DAY_MS } from '@planner/core/time/durations';
import { importTestFiles } from '../support/import-files.ts';
import { listRows, syncClients } from './create-sync-client.ts';
import { test } from './fixtures.ts';

async function importFiles(client) {
  await importTestFiles(client, 'markdown', { 'Plan.md': 'Water the plants\nBuy soil' });
  await importTestFiles(client, 'todoist', {
    'Home.csv': 'TYPE,CONTENT,INDENT\ntask,Pay rent,1\ntask,Log in,2',
  });
}

test('two offline devices that import the same files end with one copy', async ({ phone, laptop }) => {
  await importFiles(phone);
  await importFiles(laptop);

  await syncClients(phone, laptop);

  expect(await listRows(phone, 'notes')).toMatchObject([{ bodyMarkdown: 'Water the plants\nBuy soil' }]);
  expect(await listRows(phone, 'taskLists')).toMatchObject([{ name: 'Home' }]);
  expect(await listRows(phone, 'tasks')).toMatchObject([{ title: 'Pay rent' }]);
  expect(await listRows(phone, 'steps')).toMatchObject([{ title: 'Log in' }]);
});

test('a later offline import does not undo edits to the first', async ({ phone, laptop }) => {
  await importFiles(phone);
  const [[note], [task]] = [await listRows(phone, 'notes'), await listRows(phone, 'tasks')];
  await updateEntity(phone, 'notes', note.id, { bodyMarkdown: 'Water the ferns\nBuy soil' });
  await updateEntity(phone, 'tasks', task.id, { status: 'done' });
  laptop.clock.setNow('2027-03-08T15:00:00Z');
  await importFiles(laptop);

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'tasks')).toMatchObject([{ status: 'done' }]);
  expect(await listRows(laptop, 'notes')).toMatchObject([{ bodyMarkdown: 'Water the ferns\nBuy soil' }]);
});

test('items purged from Trash can be imported again', async ({ server, phone, laptop }) => {
  await importFiles(phone);
  const [[note], [task]] = [await listRows(phone, 'notes'), await listRows(phone, 'tasks')];
  await deleteNote(phone, note.id);
  await deleteTasks(phone, [task.id]);
  await syncClients(phone);
  server.clock.advanceTime(31 * DAY_MS);
  await server.runJobs();
  await syncClients(phone);

  await importFiles(phone);
  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'notes')).toMatchObject([
    { title: 'Plan', bodyMarkdown: 'Water the plants\nBuy soil', deleted: false },
  ]);
  expect(await listRows(laptop, 'tasks')).toMatchObject([{ title: 'Pay rent', deleted: false }]);
  expect(await listRows(laptop, 'steps')).toMatchObject([{ title: 'Log in', deleted: false }]);
});
