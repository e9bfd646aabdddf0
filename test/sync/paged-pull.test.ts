import { insertEntities } from '@planner/core/database/write-entities';
import { pullChanges } from '@planner/core/sync/pull-changes';
import { pushChanges } from '@planner/core/sync/push-changes';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { buildTask } from '@planner/core/tasks/create-task';
import { dropResponse, interceptRequest, listRows } from './create-sync-client.ts';
import { test } from './fixtures.ts';

const TASK_COUNT = 2498;
const SECOND_PAGE_QUERY = 'cursor=1000';

test.beforeEach(async ({ phone }) => {
  const tasks = Array.from({ length: TASK_COUNT }, () => buildTask(phone, { title: 'Task' }));
  await insertEntities(phone, 'tasks', tasks);
  await syncChanges(phone);
});

test('a first sync of several pages reports progress', async ({ laptop }) => {
  const fractions = [];

  await syncChanges(laptop, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([expect.closeTo(0.4), expect.closeTo(0.8)]);
});

test('a pull keeps the pages before a lost one', async ({ laptop }) => {
  interceptRequest(laptop, SECOND_PAGE_QUERY, dropResponse);

  await expect(pullChanges(laptop)).rejects.toThrow('no response');

  expect(await listRows(laptop, 'tasks')).toHaveLength(999);
});

test('a pull skips no page when another tab pushes between two', async ({ laptop }) => {
  interceptRequest(laptop, SECOND_PAGE_QUERY, (sendRequest) =>
    sendRequest().finally(() => pushChanges(laptop)),
  );

  await pullChanges(laptop);

  expect(await listRows(laptop, 'tasks')).toHaveLength(TASK_COUNT);
});
