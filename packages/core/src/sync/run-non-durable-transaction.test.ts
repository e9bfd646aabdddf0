import { createTestContext } from '@planner/test/create-test-context';
import { sql } from 'kysely';
import { runNonDurableTransaction } from './run-non-durable-transaction.ts';

const SYNCHRONOUS_FULL = 2;

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Disk full'))],
])('a concurrent query is fully synchronous when runNonDurableTransaction %s', async (_name, work) => {
  const context = await createTestContext();

  const [, { value }] = await Promise.allSettled([
    runNonDurableTransaction(context, work),
    sql`pragma synchronous`.execute(context.database),
  ]);

  expect(value.rows).toEqual([{ synchronous: SYNCHRONOUS_FULL }]);
});
