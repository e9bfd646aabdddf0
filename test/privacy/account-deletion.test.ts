import {
  deleteAccountEndpoint,
  getAccountStatusEndpoint,
  listIdentitiesEndpoint,
} from '@planner/core/api/account-endpoints';
import { SIGNALS_PATH } from '@planner/core/api/sync-endpoints';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { createTask } from '@planner/core/tasks/create-task';
import { DAY_MS } from '@planner/core/time/durations';
import { completeDeletionsJob } from '@planner/server/accounts/delete-account';
import { getAccountDatabaseName } from '@planner/server/database/account-databases';
import { revokeGrantJob } from '@planner/server/oauth/revoke-grants';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createConnectedDevice } from '../calendars/calendar-device.ts';
import { startTestServer } from '../support/start-test-server.ts';
import { findControlTables } from './find-control-tables.ts';

let server;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-08T14:00:00Z' });
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.runJob(completeDeletionsJob);
});
afterAll(() => server.close());

function requestDeletion({ api, accountId }) {
  return api.call(deleteAccountEndpoint, { accountId });
}

async function deleteAccount(user) {
  await requestDeletion(user);
  await server.runJobs();
}

async function hasDatabase({ accountId }) {
  const { postgres, controlDatabase } = server.context;
  const name = getAccountDatabaseName(postgres, accountId);
  const { rows } = await sql`select 1 from pg_database where datname = ${name}`.execute(controlDatabase);
  return rows.length > 0;
}

function listPendingRevocations() {
  return server.context.controlDatabase.selectFrom('pendingRevocations').select('id').execute();
}

function isGoogleTokenRevoked(email) {
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;
  return revokedTokens.has(latestTokens.get(email).refreshToken);
}

function failGoogleRevocation() {
  return vi
    .spyOn(server.context.oauthClients.googleCalendar, 'revokeTokens')
    .mockRejectedValue(new Error('Outage'));
}

test('deletion drops the database', async () => {
  const user = await server.signIn();

  await deleteAccount(user);

  expect(await hasDatabase(user)).toBe(false);
});

test('no control row or job has the id or identity of a deleted account', async () => {
  const { device } = await createConnectedDevice(server);
  const { accountId, accountName } = device;
  await createTask(device, { title: 'Pay rent' });
  await syncChanges(device);
  await server.context.jobs.enqueue(
    revokeGrantJob,
    { accountId, grantId: randomUUID() },
    { delayMs: DAY_MS },
  );
  expect(await findControlTables(server, accountId)).toEqual(
    expect.arrayContaining(['public.accounts', 'pgboss.job']),
  );

  await deleteAccount(device);

  expect(await findControlTables(server, accountId)).toEqual([]);
  expect(await findControlTables(server, accountName)).toEqual([]);
});

test('deletion leaves another account intact', async () => {
  const otherUser = await server.signIn();

  await deleteAccount(await server.signIn());

  expect(await hasDatabase(otherUser)).toBe(true);
  expect(await server.publicApi.call(getAccountStatusEndpoint, { accountId: otherUser.accountId })).toEqual({
    exists: true,
  });
});

test("deletion with another account's id is refused", async () => {
  const [{ api }, { accountId }] = [await server.signIn(), await server.signIn()];

  await expect(requestDeletion({ api, accountId })).rejects.toMatchObject({ status: 400 });
});

test("the account's other sessions end before the job runs", async () => {
  const accountName = randomUUID();
  const laptop = await server.signIn({ accountName });

  await requestDeletion(await server.signIn({ accountName }));

  await expect(laptop.api.call(listIdentitiesEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test("deletion closes the account's sockets", async () => {
  const user = await server.signIn();
  const headers = { authorization: `Bearer ${user.token}` };
  const socket = new WebSocket(server.url + SIGNALS_PATH, { headers });
  await once(socket, 'message');

  const [[closeEvent]] = await Promise.all([once(socket, 'close'), requestDeletion(user)]);

  expect(closeEvent.code).toBe(1008);
});

test('the status route reports a deleted account', async () => {
  const user = await server.signIn();

  await requestDeletion(user);

  expect(await server.publicApi.call(getAccountStatusEndpoint, { accountId: user.accountId })).toEqual({
    exists: false,
  });
});

test("deletion revokes Apple's refresh token", async () => {
  await deleteAccount(await server.signIn({ provider: 'apple' }));

  expect(server.dependencies.fakeIssuers.apple.revokedTokens).toHaveLength(1);
});

test("deletion revokes a calendar provider's token", async () => {
  const { device, email } = await createConnectedDevice(server);

  await deleteAccount(device);

  expect(isGoogleTokenRevoked(email)).toBe(true);
  expect(await listPendingRevocations()).toEqual([]);
});

test('a vendor outage does not delay the deletion', async () => {
  const { device } = await createConnectedDevice(server);
  failGoogleRevocation();

  await deleteAccount(device);

  expect(await hasDatabase(device)).toBe(false);
  expect(await findControlTables(server, device.accountId)).toEqual([]);
});

test('a token is revoked after the vendor outage', async () => {
  const { device, email } = await createConnectedDevice(server);
  const outage = failGoogleRevocation();
  await deleteAccount(device);
  outage.mockRestore();

  await server.runJob(completeDeletionsJob);

  expect(isGoogleTokenRevoked(email)).toBe(true);
});

test('a token that cannot be revoked is deleted after 7 days', async () => {
  const { device } = await createConnectedDevice(server);
  failGoogleRevocation();
  await deleteAccount(device);

  server.clock.advanceTime(7 * DAY_MS);
  await server.runJob(completeDeletionsJob);

  expect(await listPendingRevocations()).toEqual([]);
});

test('a failure before the commit leaves the account intact', async () => {
  const user = await server.signIn({ provider: 'apple' });
  vi.spyOn(server.context.jobs, 'enqueue').mockRejectedValueOnce(new Error('Crash'));

  await expect(requestDeletion(user)).rejects.toMatchObject({ status: 500 });

  expect((await user.api.call(listIdentitiesEndpoint, {})).identities).toHaveLength(1);
  expect(await listPendingRevocations()).toEqual([]);
});

test.each([
  ['signals', 'publish'],
  ['accountDatabases', 'dropDatabase'],
  ['jobs', 'deleteAccountJobs'],
])('a restarted server completes a deletion that stopped at %s.%s', async (service, method) => {
  const user = await server.signIn();
  await requestDeletion(user);
  vi.spyOn(server.context[service], method).mockRejectedValue(new Error('Crash'));
  await server.runJobs();

  await server.restart();
  await server.runJob(completeDeletionsJob);

  expect(await hasDatabase(user)).toBe(false);
  expect(await findControlTables(server, user.accountId)).toEqual([]);
});

test('a sign-in before the job runs gets a new account', async () => {
  const accountName = randomUUID();
  const oldUser = await server.signIn({ accountName });
  await requestDeletion(oldUser);

  const newUser = await server.signIn({ accountName });
  await server.runJobs();

  expect([await hasDatabase(oldUser), await hasDatabase(newUser)]).toEqual([false, true]);
});

test('a sign-in that found the account before its deletion does not recreate the database', async () => {
  const accountName = randomUUID();
  const oldUser = await server.signIn({ accountName });
  const { createDatabase } = server.context.accountDatabases;
  vi.spyOn(server.context.accountDatabases, 'createDatabase').mockImplementationOnce(async (location) => {
    await deleteAccount(oldUser);
    await createDatabase(location);
  });

  const newUser = await server.signIn({ accountName });

  expect([await hasDatabase(oldUser), await hasDatabase(newUser)]).toEqual([false, true]);
});
