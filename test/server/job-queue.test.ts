import { HOUR_MS, MINUTE_MS } from '@planner/core/time/durations';
import { AccountNotFoundError } from '@planner/server/database/database-errors';
import { getDatabaseUrl } from '@planner/server/database/open-database';
import { createJobQueue } from '@planner/server/jobs/job-queue';
import { type } from 'arktype';
import { startTestServer } from '../support/start-test-server.ts';

const exampleJob = { name: 'example', data: type({ accountId: 'string' }) };
const cronJob = { name: 'example-cron', data: type({}), cron: '* * * * *' };
const concurrentJob = { ...exampleJob, name: 'example-concurrent', workerCount: 2 };
const data = { accountId: 'first' };
const handler = vi.fn();
const cronHandler = vi.fn();

let server;
let jobs;
beforeAll(async () => {
  server = await startTestServer();
  const { url, databaseName } = server.dependencies.postgres;
  jobs = createJobQueue({ ...server.context, connectionString: getDatabaseUrl(url, databaseName) });
  jobs.register(exampleJob, handler);
  jobs.register(concurrentJob, handler);
  jobs.register(cronJob, cronHandler);
  await jobs.start();
});
beforeEach(async () => {
  handler.mockReset();
  await jobs.deleteAccountJobs('first');
});
afterAll(async () => {
  await jobs.stop();
  await server.close();
});

async function runJobsAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
  await jobs.drain();
}

test('a handler receives the data of its job', async () => {
  await jobs.enqueue(exampleJob, data);

  await jobs.drain();

  expect(handler.mock.calls).toEqual([[{ accountId: 'first' }]]);
});

test.each([
  [59, 0],
  [60, 1],
])('after %i minutes, a job delayed by an hour has run %i times', async (minuteCount, expectedCount) => {
  await jobs.enqueue(exampleJob, data, { delayMs: HOUR_MS });

  await runJobsAfter(minuteCount * MINUTE_MS);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

test('two waiting jobs with one key run once', async () => {
  await jobs.enqueue(exampleJob, data, { key: 'key', delayMs: MINUTE_MS });
  await jobs.enqueue(exampleJob, data, { key: 'key', delayMs: MINUTE_MS });

  await runJobsAfter(MINUTE_MS);

  expect(handler).toHaveBeenCalledOnce();
});

test('two jobs without a key both run', async () => {
  await jobs.enqueue(exampleJob, data);
  await jobs.enqueue(exampleJob, data);

  await jobs.drain();

  expect(handler).toHaveBeenCalledTimes(2);
});

test('enqueueForAccounts skips an account that has a waiting job', async () => {
  await jobs.enqueue(exampleJob, data, { key: 'first' });

  await jobs.enqueueForAccounts(exampleJob, [{ accountId: 'first' }, { accountId: 'second' }]);

  await jobs.drain();
  expect(handler.mock.calls.map(([{ accountId }]) => accountId).sort()).toEqual(['first', 'second']);
});

test('a job enqueued in a rolled-back transaction does not run', async () => {
  const transaction = await server.context.controlDatabase.startTransaction().execute();
  await jobs.enqueue(exampleJob, data, { transaction });
  await transaction.rollback().execute();

  await jobs.drain();

  expect(handler).not.toHaveBeenCalled();
});

test.each([
  [new Error('Failed'), 2],
  [new AccountNotFoundError(), 1],
])('a job that first throws %s runs %i times', async (error, expectedCount) => {
  handler.mockRejectedValueOnce(error);
  await jobs.enqueue(exampleJob, data);
  await jobs.drain();

  await runJobsAfter(MINUTE_MS);

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});

test("a failed job's error message is not stored", async () => {
  handler.mockRejectedValueOnce(new Error('private-marker'));
  await jobs.enqueue(exampleJob, data);

  await jobs.drain();

  const rows = await server.context.controlDatabase.selectFrom('pgboss.job').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain('private-marker');
});

test("deleteAccountJobs deletes only that account's jobs", async () => {
  await jobs.enqueue(exampleJob, { accountId: 'first' }, { delayMs: MINUTE_MS });
  await jobs.enqueue(exampleJob, { accountId: 'second' }, { delayMs: MINUTE_MS });

  await jobs.deleteAccountJobs('first');

  await runJobsAfter(MINUTE_MS);
  expect(handler.mock.calls).toEqual([[{ accountId: 'second' }]]);
});

test('a job with a cron expression runs without being enqueued', async () => {
  await server.dependencies.jobClock.tick(2 * MINUTE_MS);

  await runJobsAfter(2 * MINUTE_MS);

  expect(cronHandler).toHaveBeenCalled();
});

test('a job claimed by a killed process runs again within 5 minutes', async () => {
  await jobs.enqueue(exampleJob, data);
  const now = server.clock.getNow();
  await server.context.controlDatabase
    .updateTable('pgboss.job')
    .set({ state: 'active', started_on: now, heartbeat_on: now })
    .where('name', '=', exampleJob.name)
    .where('state', '=', 'created')
    .execute();

  await runJobsAfter(3 * MINUTE_MS);
  // Fires the overdue timer of the queue's monitor.
  await server.dependencies.jobClock.tick(1);
  await runJobsAfter(2 * MINUTE_MS);

  expect(handler.mock.calls).toEqual([[data]]);
});

test('with two workers, a batch that hangs does not block the next', async () => {
  const { promise, resolve } = Promise.withResolvers();
  handler.mockReturnValue(promise);
  onTestFinished(() => resolve());
  const items = Array.from({ length: 11 }, (_, index) => ({ accountId: String(index) }));
  await jobs.enqueueForAccounts(concurrentJob, items);

  await server.dependencies.jobClock.tick(2000);

  await expect.poll(() => handler.mock.calls.length).toBe(11);
});
