import { createGraphProvider } from '@planner/server/calendars/providers/create-graph-provider';
import {
  createEventKey,
  DENTIST,
  describeProviderContract,
  MARCH,
  SERIES_OCCURRENCES,
  TIME_ZONE,
} from './provider-contract.ts';
import { formatGraphTime, GRAPH_CALENDARS, startFakeGraph } from './start-fake-graph.ts';

const [calendarId, readOnlyCalendarId] = GRAPH_CALENDARS.map(({ id }) => id);
const EVENT = {
  id: 'event',
  start: formatGraphTime('2027-03-01T14:00Z'),
  end: formatGraphTime('2027-03-01T14:30Z'),
};

let graph, provider;
beforeEach(async () => {
  graph = await startFakeGraph();
  provider = createGraphProvider(graph.authorizedFetch, graph.url);
});

function addSeries() {
  const master = graph.saveEvent({
    ...EVENT,
    id: 'weekly',
    type: 'seriesMaster',
    subject: 'Weekly sync',
    attendees: [{ emailAddress: { address: 'guest@example.com' } }],
    reminderMinutesBeforeStart: 17,
    isOnlineMeeting: true,
    onlineMeeting: { joinUrl: 'https://meet.google.com/abc' },
    body: {
      content: `<body>Agenda<div><span>${'_'.repeat(80)}</span></div><div class="me-email-text">Join</div></body>`,
    },
  });
  for (const [index, { originalStart, start, end }] of SERIES_OCCURRENCES.entries()) {
    graph.saveEvent({
      ...master,
      id: `occurrence-${index}`,
      type: start === originalStart ? 'occurrence' : 'exception',
      seriesMasterId: master.id,
      originalStart,
      start: formatGraphTime(start),
      end: formatGraphTime(end),
    });
  }
}

describeProviderContract(() => ({
  provider,
  calendarId,
  readOnlyCalendarId,
  addSeries,
  addDeclinedEvent: () => graph.saveEvent({ ...EVENT, responseStatus: { response: 'declined' } }),
  getEventText: ({ externalId }) => JSON.stringify(graph.events.get(externalId)),
  revokeAccess: () => (graph.state.accessToken = null),
  expireSyncToken: (deltaLink) => deltaLink.replace(/deltatoken=\d+/, 'deltatoken=expired'),
}));

test('status 429 carries its Retry-After', async () => {
  graph.state.failure = {
    status: 429,
    headers: { 'retry-after': '12' },
    body: { error: { code: 'TooManyRequests' } },
  };

  await expect(provider.listCalendars()).rejects.toMatchObject({
    failure: 'unavailable',
    retryAfterMs: 12_000,
  });
});

test('an update is repeated after a concurrent edit', async () => {
  graph.saveEvent(EVENT);
  const [event] = await provider.listEvents(calendarId, MARCH);
  graph.hooks.beforePatch = vi
    .fn()
    .mockImplementationOnce(() => graph.saveEvent({ ...EVENT, location: { displayName: 'Room 4' } }));

  expect(await provider.updateEvent(calendarId, event, { title: 'Review' }, TIME_ZONE)).toMatchObject({
    title: 'Review',
    location: 'Room 4',
  });
});

test('a description edit is refused when the joining details cannot be preserved', async () => {
  graph.saveEvent({ ...EVENT, isOnlineMeeting: true, body: { content: '<p>Join</p>' } });
  const [event] = await provider.listEvents(calendarId, MARCH);

  await expect(provider.updateEvent(calendarId, event, { description: 'Agenda' }, TIME_ZONE)).rejects.toThrow(
    'in Outlook',
  );
});

test.each([[[10, 60]], [[-540]]])('the alarms %j are refused', async (alarmMinutes) => {
  const creation = provider.createEvent(
    calendarId,
    createEventKey(),
    { ...DENTIST, alarmMinutes },
    TIME_ZONE,
  );

  await expect(creation).rejects.toThrow('only one alert');
});

test.each([{ hasAttachments: true }, { sensitivity: 'private' }])(
  'an event with %j has provider-only data',
  async (fields) => {
    graph.saveEvent({ ...EVENT, ...fields });

    expect(await provider.listEvents(calendarId, MARCH)).toMatchObject([{ hasProviderOnlyData: true }]);
  },
);
