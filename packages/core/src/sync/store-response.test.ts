import { createTestContext } from '@planner/test/create-test-context';
import { sql } from 'kysely';
import { storeResponse } from './store-response.ts';

const SYNCHRONOUS_FULL = 2;

test.each([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Disk full'))],
])('a concurrent query is fully synchronous when storeResponse %s', async (_name, work) => {
  const context = await createTestContext();

  const [, { value }] = await Promise.allSettled([
    storeResponse(context, work),
    sql`pragma synchronous`.execute(context.database),
  ]);

  expect(value.rows).toEqual([{ synchronous: SYNCHRONOUS_FULL }]);
});
