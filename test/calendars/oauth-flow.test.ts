import { startOAuthEndpoint } from '@planner/core/api/oauth-endpoints';
import { connectOAuthCalendar } from '@planner/core/calendar/manage-connections';
import { submitProviderPage } from '@planner/test/sign-in';
import { startTestServer, TEST_WEB_ORIGIN } from '@planner/test/start-test-server';
import { createDevice, createEmail, requestConsent } from './calendar-device.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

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
