import { createTestContext } from '@planner/test/create-test-context';
import { openNodeSqlite } from '@planner/test/open-node-sqlite';
import { createTask } from '../tasks/create-task.ts';
import { openLocalDatabase } from './open-local-database.ts';
import { runTransaction } from './run-transaction.ts';

test('a committed transaction reports its tables once', async () => {
  const context = await createTestContext();
  const listener = vi.fn();
  context.subscribeToChanges(listener);

  await createTask(context, { title: 'Pay rent' });

  expect(listener.mock.calls).toEqual([[expect.arrayContaining(['tasks', 'syncOps'])]]);
});

test('a rolled-back transaction reports no change', async () => {
  const context = await createTestContext();
  const listener = vi.fn();
  context.subscribeToChanges(listener);

  const result = runTransaction(context, async (transaction) => {
    await createTask(transaction, { title: 'Pay rent' });
    throw new Error('Rollback requested');
  });

  await expect(result).rejects.toThrow('Rollback requested');
  expect(listener).not.toHaveBeenCalled();
});

test('a database with a newer schema version is refused', async () => {
  const sqlite = openNodeSqlite();
  await sqlite.execute('pragma user_version = 999', []);

  await expect(openLocalDatabase(sqlite)).rejects.toThrow('newer version');
});
