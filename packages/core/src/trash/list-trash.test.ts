import { createTestContext } from '@planner/test/create-test-context';
import { createNote } from '../notes/create-note.ts';
import { createTask } from '../tasks/create-task.ts';
import { listTrash } from './list-trash.ts';

test('listTrash returns notes and tasks, the last deleted first, without purged rows', async () => {
  const context = await createTestContext();
  await createNote(context, { title: 'Kept' });
  await createNote(context, { title: 'Purged', deleted: true });
  await createNote(context, { title: 'Lease', deleted: true, deletedAt: '2027-03-01T00:00:00.000Z' });
  await createTask(context, { title: 'Pay rent', deleted: true, deletedAt: '2027-03-02T00:00:00.000Z' });

  expect(await listTrash(context)).toMatchObject([
    { kind: 'task', title: 'Pay rent' },
    { kind: 'note', title: 'Lease' },
  ]);
});
