import { createApiClient } from '@planner/core/api/create-api-client';
import { startOAuthEndpoint } from '@planner/core/api/oauth-endpoints';
import { listConnections } from '@planner/core/calendar/list-connections';
import { listEvents } from '@planner/core/calendar/list-events';
import { connectOAuthCalendar } from '@planner/core/calendar/manage-connections';
import { addDays } from '@planner/core/time/local-date';
import { createTestContext } from '@planner/test/create-test-context';
import { submitProviderPage } from '@planner/test/sign-in';
import { randomUUID } from 'node:crypto';
import { formatEventIcs } from './format-ics.ts';

/** Returns a signed-in core context. Tests replace `network.fetch` to simulate failures. */
export async function createDevice(server, { accountName = randomUUID(), timeZone = 'UTC' } = {}) {
  const { accountId, token } = await server.signIn({ accountName });
  const context = await createTestContext({ now: server.clock.getNow().toISOString(), timeZone });
  const network = { fetch };
  const api = createApiClient({ baseUrl: server.url, token, fetch: (url, init) => network.fetch(url, init) });
  return { ...context, api, network, accountId, accountName };
}

/** Runs an OAuth flow up to the redirect into the app. Returns that URL's query parameters. */
export async function requestConsent({ api }, formFields, service = 'googleCalendar') {
  const { authorizationUrl } = await api.call(startOAuthEndpoint, {
    service,
    returnUrl: 'dailyplanner://connected',
  });
  return Object.fromEntries(new URL(await submitProviderPage(authorizationUrl, formFields)).searchParams);
}

export async function connectGoogle(device, email) {
  await connectOAuthCalendar(device, device.api, await requestConsent(device, { email }));
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Connects a Google account whose only event is "Dentist" on 2027-03-08. `objects` is the provider's data. */
export async function createConnectedDevice(server) {
  const device = await createDevice(server);
  const email = createEmail();
  const [fakeCalendar, readOnlyFakeCalendar] = server.dependencies.getFakeCalendarAccount(
    'google',
    email,
  ).calendars;
  fakeCalendar.objects = { dentist: formatEventIcs('Dentist') };
  readOnlyFakeCalendar.objects = {};
  await connectGoogle(device, email);
  const [connection] = await listConnections(device);
  const [event] = await listDay(device);
  return {
    device,
    email,
    connection,
    event,
    fakeCalendar,
    readOnlyFakeCalendar,
    objects: fakeCalendar.objects,
  };
}

/** Until the test ends, routes the fake Google provider's `method` through `intercept(callOriginal, ...args)`. */
export function interceptProvider(server, method, intercept) {
  const providers = server.dependencies.calendarProviders;
  const createProvider = providers.google;
  providers.google = (authorizedFetch) => {
    const provider = createProvider(authorizedFetch);
    return { ...provider, [method]: async (...args) => intercept(() => provider[method](...args), ...args) };
  };
  const restoreProvider = () => void (providers.google = createProvider);
  onTestFinished(restoreProvider);
  return restoreProvider;
}

export function revokeAccess(server, email) {
  const { latestTokens, revokedTokens } = server.dependencies.fakeOAuth;
  revokedTokens.add(latestTokens.get(email).accessToken).add(latestTokens.get(email).refreshToken);
}

export function listDay(device, date = '2027-03-08') {
  return listEvents(device, { startDate: date, endDate: addDays(date, 1), timeZone: 'UTC' });
}

export async function listTitles(device, date = undefined) {
  return (await listDay(device, date)).map((event) => event.title);
}

export function createDraft(calendarId, fields = {}) {
  return {
    calendarId,
    title: 'Lunch',
    start: '2027-03-08T12:00:00.000Z',
    end: '2027-03-08T13:00:00.000Z',
    allDay: false,
    location: null,
    description: null,
    ...fields,
  };
}
