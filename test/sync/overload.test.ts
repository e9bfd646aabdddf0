import { pushEndpoint } from '@planner/core/api/sync-endpoints';
import { createTaskOp } from './create-task-op.ts';
import { startTestServer } from '../support/start-test-server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function pushLargeBatch({ api }) {
  const ops = Array.from({ length: 30 }, () => createTaskOp({ notes: 'x'.repeat(80_000) }));
  return api.call(pushEndpoint, { ops });
}

/** Keeps another account's large push waiting for its database until the test ends. */
async function startPendingPush() {
  const user = await server.signIn();
  const arrival = Promise.withResolvers();
  const release = Promise.withResolvers();
  const { accountDatabases } = server.context;
  vi.spyOn(accountDatabases, 'withDatabase').mockImplementationOnce(async (accountId, work) => {
    arrival.resolve();
    await release.promise;
    return accountDatabases.withDatabase(accountId, work);
  });
  const response = pushLargeBatch(user);
  onTestFinished(async () => {
    release.resolve();
    await response;
  });
  await arrival.promise;
}

test('a large push gets 503 with Retry-After while 2 MiB of pushes are pending', async () => {
  const user = await server.signIn();
  await startPendingPush();

  await expect(pushLargeBatch(user)).rejects.toMatchObject({ status: 503, retryAfterMs: 1000 });
});

test('a small push is applied while 2 MiB of pushes are pending', async () => {
  const { api } = await server.signIn();
  await startPendingPush();

  expect(await api.call(pushEndpoint, { ops: [createTaskOp()] })).toMatchObject({
    checkpoint: { sequence: 1 },
  });
});

test('a finished push no longer counts as pending', async () => {
  const user = await server.signIn();
  await pushLargeBatch(user);

  expect(await pushLargeBatch(user)).toMatchObject({ checkpoint: { sequence: 60 } });
});
