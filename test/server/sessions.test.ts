import { signOutEndpoint } from '@planner/core/api/auth-endpoints';
import { DAY_MS } from '@planner/core/time/durations';
import { deleteExpiredAuthRowsJob } from '@planner/server/auth/delete-expired-auth-rows';
import { SESSIONS_TOPIC } from '@planner/server/auth/sessions';
import { startTestServer } from '../support/start-test-server.ts';

let server;
let user;
beforeAll(async () => {
  server = await startTestServer({
    extendServer: ({ app }) => app.get('/api/account-id', (request) => request.session.accountId),
  });
});
beforeEach(async () => {
  user = await server.signIn({ accountName: 'first' });
});
afterAll(() => server.close());

function requestAccountId(token) {
  return fetch(`${server.url}/api/account-id`, { headers: { authorization: `Bearer ${token}` } });
}

function listSessions() {
  return server.context.controlDatabase.selectFrom('sessions').selectAll().execute();
}

test('a bearer token identifies its account', async () => {
  const response = await requestAccountId(user.token);

  expect(await response.text()).toBe(user.accountId);
});

test('a plain Fastify route requires a session', async () => {
  expect(await fetch(`${server.url}/api/account-id`)).toHaveProperty('status', 401);
});

test('an unknown token is refused', async () => {
  expect(await requestAccountId('x'.repeat(43))).toHaveProperty('status', 401);
});

test('the token is not stored', async () => {
  expect(JSON.stringify(await listSessions())).not.toContain(user.token);
});

test('a session expires after 90 days without use', async () => {
  server.clock.advanceTime(90 * DAY_MS);

  expect(await requestAccountId(user.token)).toHaveProperty('status', 401);
});

test('a request restarts the lifetime of its session', async () => {
  server.clock.advanceTime(89 * DAY_MS);
  await requestAccountId(user.token);

  server.clock.advanceTime(89 * DAY_MS);

  expect(await requestAccountId(user.token)).toHaveProperty('status', 200);
});

test('sign-out revokes the session', async () => {
  await user.api.call(signOutEndpoint, {});

  expect(await requestAccountId(user.token)).toHaveProperty('status', 401);
});

test("sign-out keeps the account's other sessions", async () => {
  const otherDevice = await server.signIn({ accountName: 'first' });

  await user.api.call(signOutEndpoint, {});

  expect(await requestAccountId(otherDevice.token)).toHaveProperty('status', 200);
});

test('sign-out publishes the sessions signal', async () => {
  const listener = vi.fn();
  server.context.signals.subscribe(user.accountId, SESSIONS_TOPIC, listener);

  await user.api.call(signOutEndpoint, {});

  await expect.poll(() => listener).toHaveBeenCalled();
});

test('a session survives a server restart', async () => {
  await server.restart();

  expect(await requestAccountId(user.token)).toHaveProperty('status', 200);
});

test('the hourly job deletes only expired sessions', async () => {
  server.clock.advanceTime(90 * DAY_MS);
  const { accountId } = await server.signIn();

  await server.runJob(deleteExpiredAuthRowsJob);

  expect(await listSessions()).toMatchObject([{ accountId }]);
});
