import { listConnections } from '@planner/core/calendar/list-connections';
import { listEvents } from '@planner/core/calendar/list-events';
import {
  connectICloud,
  connectOAuthCalendar,
  removeConnection,
} from '@planner/core/calendar/manage-connections';
import { pullCalendars, refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { completeOAuthFlow } from '@planner/server/oauth/oauth-flow';
import { startTestServer } from '@planner/test/start-test-server';
import {
  connectGoogle,
  createConnectedDevice,
  createDevice,
  createEmail,
  listDay,
  listTitles,
  requestConsent,
  revokeAccess,
} from './calendar-device.ts';

const WEEK = { startDate: '2027-03-06', endDate: '2027-03-13', timeZone: 'UTC' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function isRefreshTokenRevoked(email) {
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;
  return revokedTokens.has(latestTokens.get(email).refreshToken);
}

test.each([
  ['googleCalendar', 'Stand-up'],
  ['outlookCalendar', 'Client check-in'],
])('connecting %s caches its sample events', async (service, expectedTitle) => {
  const device = await createDevice(server);

  await connectOAuthCalendar(
    device,
    device.api,
    await requestConsent(device, { email: createEmail() }, service),
  );

  expect((await listEvents(device, WEEK)).map((event) => event.title)).toContain(expectedTitle);
});

test('connecting iCloud normalizes the typed email address', async () => {
  const device = await createDevice(server);

  await connectICloud(device, device.api, {
    username: ' User@Example.com ',
    password: 'abcd-efgh-ijkl-mnop',
  });

  expect(await listConnections(device)).toMatchObject([
    {
      accountLabel: 'user@example.com',
      status: 'ok',
      calendars: [{ name: 'Home', writable: true }, { writable: false }],
    },
  ]);
});

test.each([
  ['user@example.com', 'wrong', 'iCloud didn’t accept this email address and app-specific password.'],
  ['user', 'abcd-efgh-ijkl-mnop', 'Enter the email address of your Apple Account.'],
])('connecting iCloud as %s with %s is refused', async (username, password, message) => {
  const device = await createDevice(server);

  await expect(connectICloud(device, device.api, { username, password })).rejects.toMatchObject({
    name: 'UserError',
    message,
  });
});

test('two accounts of one provider are separate connections', async () => {
  const { device } = await createConnectedDevice(server);

  await connectGoogle(device, createEmail());

  expect(await listConnections(device)).toHaveLength(2);
});

test('a refused access token is refreshed', async () => {
  const { device, email } = await createConnectedDevice(server);
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;
  revokedTokens.add(latestTokens.get(email).accessToken);

  await refreshCalendars(device, device.api);

  expect(await listConnections(device)).toMatchObject([{ status: 'ok' }]);
});

test('a rotated refresh token replaces the stored one', async () => {
  const { device, email } = await createConnectedDevice(server);
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;
  const firstRefreshToken = latestTokens.get(email).refreshToken;
  server.clock.advanceTime(3_600_000);
  await refreshCalendars(device, device.api);
  revokedTokens.add(firstRefreshToken);
  server.clock.advanceTime(3_600_000);

  await refreshCalendars(device, device.api);

  expect(await listConnections(device)).toMatchObject([{ status: 'ok' }]);
});

test('a revoked grant sets needsReauth and keeps the cached events', async () => {
  const { device, email } = await createConnectedDevice(server);
  revokeAccess(server, email);

  await refreshCalendars(device, device.api);

  expect(await listConnections(device)).toMatchObject([{ status: 'needsReauth' }]);
  expect(await listTitles(device)).toEqual(['Dentist']);
});

test('reconnecting restores the same connection', async () => {
  const { device, email, connection } = await createConnectedDevice(server);
  revokeAccess(server, email);
  await refreshCalendars(device, device.api);

  await connectGoogle(device, email);

  expect(await listConnections(device)).toEqual([connection]);
});

test('removing a connection deletes its events and search entries', async () => {
  const { device, connection } = await createConnectedDevice(server);

  await removeConnection(device, device.api, connection.id);

  expect(await listTitles(device)).toEqual([]);
  expect(await device.database.selectFrom('searchEntries').selectAll().execute()).toEqual([]);
});

test('removing a connection revokes its token', async () => {
  const { device, email, connection } = await createConnectedDevice(server);

  await removeConnection(device, device.api, connection.id);
  await server.runJobs();

  expect(isRefreshTokenRevoked(email)).toBe(true);
});

test('removing a Google connection does not revoke the consent that Drive backup shares', async () => {
  const { device, email, connection } = await createConnectedDevice(server);
  const session = await server.context.controlDatabase
    .selectFrom('sessions')
    .selectAll()
    .where('accountId', '=', device.accountId)
    .executeTakeFirst();
  const { refreshToken } = server.dependencies.fakeOAuth.latestTokens.get(email);
  await completeOAuthFlow(server.context, session, await requestConsent(device, { email }, 'googleDrive'), [
    'googleDrive',
  ]);

  await removeConnection(device, device.api, connection.id);
  await server.runJobs();

  expect(server.dependencies.fakeOAuth.revokedTokens).not.toContain(refreshToken);
});

test('an eventKey survives removing and connecting the account again', async () => {
  const { device, email, connection, event } = await createConnectedDevice(server);
  await removeConnection(device, device.api, connection.id);

  await connectGoogle(device, email);

  expect(await listDay(device)).toMatchObject([{ eventKey: event.eventKey }]);
});

test('an account cannot remove the connection of another', async () => {
  const { device, connection } = await createConnectedDevice(server);
  const otherDevice = await createDevice(server);

  await removeConnection(otherDevice, otherDevice.api, connection.id);
  await pullCalendars(device, device.api);

  expect(await listConnections(device)).toHaveLength(1);
});

test('credentials appear in no table, response or log line', async () => {
  const device = await createDevice(server);
  const email = createEmail();
  const responseTexts = [];
  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    responseTexts.push(await response.clone().text());
    return response;
  };

  await connectGoogle(device, email);
  await connectICloud(device, device.api, { username: email, password: 'qrst-uvwx-yzab-cdef' });

  const rows = await server.context.accountDatabases.withDatabase(device.accountId, async (database) => [
    await database.selectFrom('oauthGrants').selectAll().execute(),
    await database.selectFrom('calendarConnections').selectAll().execute(),
  ]);
  const { accessToken, refreshToken } = server.dependencies.fakeOAuth.latestTokens.get(email);
  const text = JSON.stringify([rows, responseTexts, server.logLines]);
  expect(
    [accessToken, refreshToken, 'qrst-uvwx-yzab-cdef'].filter((secret) => text.includes(secret)),
  ).toEqual([]);
});
