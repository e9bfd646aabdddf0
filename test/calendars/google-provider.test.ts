import { createGoogleProvider } from '@planner/server/calendars/providers/create-google-provider';
import {
  createEventKey,
  DENTIST,
  describeProviderContract,
  MARCH,
  SERIES_OCCURRENCES,
  TIME_ZONE,
} from './provider-contract.ts';
import { createGoogleErrorBody, GOOGLE_CALENDARS, startFakeGoogle } from './start-fake-google.ts';

const [calendarId, readOnlyCalendarId] = GOOGLE_CALENDARS.map(({ id }) => id);
const ALL_DAY_EVENT = { id: 'event', start: { date: '2027-03-10' }, end: { date: '2027-03-11' } };

let google, provider;
beforeEach(async () => {
  google = await startFakeGoogle();
  provider = createGoogleProvider(google.authorizedFetch, google.url);
});

function addSeries() {
  for (const [index, { originalStart, start, end }] of SERIES_OCCURRENCES.entries()) {
    google.saveEvent({
      id: `weekly_${index}`,
      recurringEventId: 'weekly',
      originalStartTime: { dateTime: originalStart },
      summary: 'Weekly sync',
      start: { dateTime: start },
      end: { dateTime: end },
      attendees: [{ email: 'guest@example.com', responseStatus: 'declined' }],
      reminders: { overrides: [{ method: 'popup', minutes: 17 }] },
      hangoutLink: 'https://meet.google.com/abc',
    });
  }
}

describeProviderContract(() => ({
  provider,
  calendarId,
  readOnlyCalendarId,
  addSeries,
  addDeclinedEvent: () =>
    google.saveEvent({ ...ALL_DAY_EVENT, attendees: [{ self: true, responseStatus: 'declined' }] }),
  getEventText: ({ externalId }) => JSON.stringify(google.events.get(externalId)),
  revokeAccess: () => (google.state.accessToken = null),
  expireSyncToken: () => 'expired',
}));

test.each([
  [403, 'rateLimitExceeded', { failure: 'unavailable' }],
  [403, 'insufficientPermissions', { name: 'ReauthRequiredError' }],
  [403, 'forbiddenForNonOrganizer', { failure: 'forbidden' }],
  [429, 'rateLimitExceeded', { failure: 'unavailable', retryAfterMs: 30_000 }],
  [500, 'backendError', { failure: 'unavailable' }],
])('status %i with reason %s throws %j', async (status, reason, expected) => {
  google.state.failure = {
    status,
    headers: { 'retry-after': '30' },
    body: createGoogleErrorBody(status, reason),
  };

  await expect(provider.listCalendars()).rejects.toMatchObject(expected);
});

test('a network failure is unavailable', async () => {
  const offlineProvider = createGoogleProvider(
    () => Promise.reject(new TypeError('fetch failed')),
    google.url,
  );

  await expect(offlineProvider.listCalendars()).rejects.toMatchObject({ failure: 'unavailable' });
});

test('a working location is not listed', async () => {
  google.saveEvent({ ...ALL_DAY_EVENT, eventType: 'workingLocation' });

  expect(await provider.listEvents(calendarId, MARCH)).toEqual([]);
});

test('an HTML description becomes text that keeps its links', async () => {
  google.saveEvent({
    ...ALL_DAY_EVENT,
    description: 'Q&amp;A<br><ul><li><a href="https://example.com/a">Agenda</a></li></ul>',
  });

  expect(await provider.listEvents(calendarId, MARCH)).toMatchObject([
    { description: 'Q&A\n- Agenda (https://example.com/a)' },
  ]);
});

test('a meeting link that is not HTTPS is dropped', async () => {
  const entryPoints = [{ entryPointType: 'video', uri: 'javascript:void(0)' }];
  google.saveEvent({ ...ALL_DAY_EVENT, conferenceData: { entryPoints } });

  expect(await provider.listEvents(calendarId, MARCH)).toMatchObject([{ meetingUrl: null }]);
});

test('a description that Google would truncate is refused', async () => {
  const fields = { ...DENTIST, description: 'x'.repeat(8193) };

  await expect(provider.createEvent(calendarId, createEventKey(), fields, TIME_ZONE)).rejects.toThrow(
    'up to 8192 characters',
  );
});

test('an event that uses the default reminders lists them', async () => {
  google.saveEvent({ ...ALL_DAY_EVENT, reminders: { useDefault: true } });

  expect(await provider.listEvents(calendarId, MARCH)).toMatchObject([{ alarmMinutes: [10] }]);
});

test.each([[[1, 2, 3, 4, 5, 6]], [[-540]], [[40_321]]])('the alarms %j are refused', async (alarmMinutes) => {
  const creation = provider.createEvent(
    calendarId,
    createEventKey(),
    { ...DENTIST, alarmMinutes },
    TIME_ZONE,
  );

  await expect(creation).rejects.toThrow('up to five alerts');
});

test.each([{ attachments: [{ title: 'Form' }] }, { visibility: 'private' }])(
  'an event with %j has provider-only data',
  async (fields) => {
    google.saveEvent({ ...ALL_DAY_EVENT, ...fields });

    expect(await provider.listEvents(calendarId, MARCH)).toMatchObject([{ hasProviderOnlyData: true }]);
  },
);
