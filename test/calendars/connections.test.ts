import { startOAuthEndpoint } from '@planner/core/api/oauth-endpoints';
import { listConnections } from '@planner/core/calendar/list-connections';
import { listEvents } from '@planner/core/calendar/list-events';
import {
  connectICloud,
  connectOAuthCalendar,
  removeConnection,
} from '@planner/core/calendar/manage-connections';
import { pullCalendars, refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { completeOAuthFlow } from '@planner/server/oauth/oauth-flow';
import { submitProviderPage } from '@planner/test/sign-in';
import { startTestServer, TEST_WEB_ORIGIN } from '@planner/test/start-test-server';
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

describe('the OAuth flow', () => {
  let device;
  beforeAll(async () => {
    device = await createDevice(server);
  });

  test('returns to the web client', async () => {
    const returnUrl = `${TEST_WEB_ORIGIN}/connected`;
    const { authorizationUrl } = await device.api.call(startOAuthEndpoint, {
      service: 'googleCalendar',
      returnUrl,
    });

    expect(await submitProviderPage(authorizationUrl, { email: createEmail() })).toContain(
      `${returnUrl}?code=`,
    );
  });

  test('refuses a returnUrl outside the app', async () => {
    const input = { service: 'googleCalendar', returnUrl: 'https://example.com/connected' };

    await expect(device.api.call(startOAuthEndpoint, input)).rejects.toMatchObject({ status: 400 });
  });

  test('forwards a cancelled consent to the app', async () => {
    expect(await requestConsent(device, { error: 'access_denied' })).toEqual({ error: 'access_denied' });
  });

  test('does not redirect for a state that the server did not issue', async () => {
    const response = await fetch(`${server.url}/api/oauth/callback?code=1&state=2`, { redirect: 'manual' });

    expect(response.status).toBe(400);
  });

  test('cannot be completed by another session of the same account', async () => {
    const otherDevice = await createDevice(server, { accountName: device.accountName });
    const response = await requestConsent(device, { email: createEmail() });

    await expect(connectOAuthCalendar(otherDevice, otherDevice.api, response)).rejects.toThrow('has expired');
  });

  test('refuses a code from another flow', async () => {
    const { code } = await requestConsent(device, { email: createEmail() });
    const { state } = await requestConsent(device, { email: createEmail() });

    await expect(connectOAuthCalendar(device, device.api, { code, state })).rejects.toThrow('wasn’t granted');
  });

  test('refuses a consent for another service', async () => {
    const response = await requestConsent(device, { email: createEmail() }, 'todoist');

    await expect(connectOAuthCalendar(device, device.api, response)).rejects.toThrow('has expired');
  });

  test('expires after 15 minutes', async () => {
    const response = await requestConsent(device, { email: createEmail() });
    server.clock.advanceTime(15 * 60_000 + 1);

    await expect(connectOAuthCalendar(device, device.api, response)).rejects.toThrow('has expired');
  });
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
