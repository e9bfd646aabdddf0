import { updateEntity } from '@planner/core/database/write-entities';
import { deleteNote } from '@planner/core/notes/note-status';
import { completeTask, reopenTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { deleteTasks } from '@planner/core/tasks/delete-task';
import { getTask } from '@planner/core/tasks/get-task';
import { createTaskList } from '@planner/core/tasks/lists/create-task-list';
import { MINUTE_MS } from '@planner/core/time/durations';
import { addLogEntry, getDailyLogId, listLogEntries } from '@planner/core/today/daily-log';
import { importTestFiles } from '../support/import-files.ts';
import { listRows, syncClients } from './create-sync-client.ts';
import { test } from './fixtures.ts';

/** Completes a synced daily task on both devices, a minute later on `laptop`. */
async function completeOnBothDevices(phone, laptop) {
  const { id } = await createTask(phone, {
    title: 'Water plants',
    notes: 'Ferns',
    dueDate: '2027-03-08',
    repeatRule: 'FREQ=DAILY',
  });
  await syncClients(phone, laptop);
  const successor = await completeTask(phone, id);
  laptop.clock.advanceTime(MINUTE_MS);
  await completeTask(laptop, id);
  return { taskId: id, successorId: successor.id };
}

test('two offline completions of a repeating task leave one successor', async ({ phone, laptop }) => {
  await completeOnBothDevices(phone, laptop);

  await syncClients(phone, laptop);

  const tasks = (await listRows(phone, 'tasks')).map(({ status, dueDate, notes }) => [
    status,
    dueDate,
    notes,
  ]);
  expect(tasks.sort()).toEqual([
    ['done', '2027-03-08', 'Ferns'],
    ['open', '2027-03-09', 'Ferns'],
  ]);
});

test('a late successor does not reopen the completed one', async ({ phone, laptop }) => {
  const { successorId } = await completeOnBothDevices(phone, laptop);
  await completeTask(phone, successorId);

  await syncClients(phone, laptop);

  expect(await getTask(laptop, successorId)).toMatchObject({ status: 'done' });
});

test('a late successor does not restore the deleted one', async ({ phone, laptop }) => {
  const { successorId } = await completeOnBothDevices(phone, laptop);
  await deleteTasks(phone, [successorId]);

  await syncClients(phone, laptop);

  expect(await getTask(laptop, successorId)).toMatchObject({ deleted: true });
});

test.for(['undo', 'completion'])(
  'a series continues after an undo and a later completion (%s first)',
  async (firstChange, { phone, laptop }) => {
    const { taskId, successorId } = await completeOnBothDevices(phone, laptop);
    await reopenTask(phone, taskId);

    await syncClients(firstChange === 'undo' ? phone : laptop);
    await syncClients(phone, laptop);

    expect(await getTask(phone, taskId)).toMatchObject({ status: 'done' });
    expect(await getTask(phone, successorId)).toMatchObject({ status: 'open', deleted: false });
  },
);

test('a late import does not restore edited or deleted lines', async ({ phone, laptop }) => {
  const files = { 'Trip.md': 'Passport\nTickets\nCharger' };
  await importTestFiles(phone, 'markdown', files);
  const [{ id }] = await listRows(phone, 'notes');
  await updateEntity(phone, 'notes', id, { bodyMarkdown: 'Two passports\nCharger' });
  laptop.clock.advanceTime(MINUTE_MS);
  await importTestFiles(laptop, 'markdown', files);

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'notes')).toMatchObject([{ bodyMarkdown: 'Two passports\nCharger' }]);
});

test('an offline log entry restores a log that another device created and deleted', async ({
  phone,
  laptop,
}) => {
  await addLogEntry(laptop, 'typed offline');
  phone.clock.advanceTime(MINUTE_MS);
  await addLogEntry(phone, 'mistake');
  await deleteNote(phone, getDailyLogId('2027-03-08'));

  await syncClients(phone, laptop);

  expect(await listLogEntries(phone, '2027-03-08')).toContainEqual({ time: '14:00', text: 'typed offline' });
});

test('two lists created offline with one name become one', async ({ phone, laptop }) => {
  await createTaskList(phone, { name: 'Home' });
  await createTaskList(laptop, { name: 'home' });

  await syncClients(phone, laptop);

  expect(await listRows(laptop, 'taskLists')).toMatchObject([{ name: 'Home' }]);
});
