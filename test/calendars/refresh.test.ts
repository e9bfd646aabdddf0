import { setCalendarVisibility } from '@planner/core/calendar/calendar-visibility';
import { createEvent } from '@planner/core/calendar/edit-events';
import { listConnections } from '@planner/core/calendar/list-connections';
import { loadMonth, pullCalendars, refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { searchAll } from '@planner/core/search/search-all';
import { enqueueCalendarRefreshesJob } from '@planner/server/calendars/calendar-schedules';
import { listDayEvents } from '@planner/server/calendars/list-day-events';
import { ProviderError } from '@planner/server/calendars/provider-error';
import { startTestServer } from '@planner/test/start-test-server';
import {
  createConnectedDevice,
  createDevice,
  createDraft,
  interceptProvider,
  listTitles,
} from './calendar-device.ts';
import { formatEventIcs } from './format-ics.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function listSummaryTitles({ accountId }) {
  const events = await server.context.accountDatabases.withDatabase(accountId, (database) =>
    listDayEvents(database, '2027-03-08', 'UTC'),
  );
  return events.map((event) => event.title);
}

test('the scheduled job caches a new event and publishes the calendars signal', async () => {
  const { device, objects } = await createConnectedDevice(server);
  objects.lunch = formatEventIcs('Lunch');
  onTestFinished(
    server.context.signals.subscribe(device.accountId, 'calendars', () => pullCalendars(device, device.api)),
  );
  server.clock.advanceTime(5 * 60_000);

  await server.runJob(enqueueCalendarRefreshesJob);

  await expect.poll(() => listTitles(device)).toEqual(['Dentist', 'Lunch']);
});

test('a refresh removes an event that the provider deleted', async () => {
  const { device, objects } = await createConnectedDevice(server);
  delete objects.dentist;

  await refreshCalendars(device, device.api);

  expect(await listTitles(device)).toEqual([]);
});

test('a refresh transfers only the events that changed', async () => {
  const { device, objects } = await createConnectedDevice(server);
  objects.lunch = formatEventIcs('Lunch');
  const transferredEvents = [];
  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    transferredEvents.push(...((await response.clone().json()).events ?? []));
    return response;
  };

  await refreshCalendars(device, device.api);

  expect(transferredEvents).toMatchObject([{ title: 'Lunch' }]);
});

test('a pull without changes writes no table', async () => {
  const { device } = await createConnectedDevice(server);
  const listener = vi.fn();
  device.subscribeToChanges(listener);

  await pullCalendars(device, device.api);

  expect(listener).not.toHaveBeenCalled();
});

test('concurrent pulls page through 1,200 events', async () => {
  const { device, objects } = await createConnectedDevice(server);
  for (let index = 1; index < 1200; index++) {
    objects[index] = formatEventIcs(`Event ${index}`);
  }

  await Promise.all([refreshCalendars(device, device.api), refreshCalendars(device, device.api)]);

  expect(await listTitles(device)).toHaveLength(1200);
});

test('search finds a cached event', async () => {
  const { device, event } = await createConnectedDevice(server);

  expect(await searchAll(device, { text: 'dentist' })).toMatchObject([{ kind: 'event', id: event.id }]);
});

test.each(['2019-05-20', '2031-12-31'])(
  'the month of %s loads on demand and survives a refresh',
  async (date) => {
    const { device, objects } = await createConnectedDevice(server);
    objects.trip = formatEventIcs('Trip', `${date.replaceAll('-', '')}T100000Z`);

    await loadMonth(device, device.api, date);
    await refreshCalendars(device, device.api);

    expect(await listTitles(device, date)).toEqual(['Trip']);
  },
);

test('loadMonth reports a calendar that failed', async () => {
  const { device } = await createConnectedDevice(server);
  interceptProvider(server, 'listEvents', () => Promise.reject(new ProviderError('unavailable')));

  expect(await loadMonth(device, device.api, '2031-12-01')).toEqual({ isComplete: false });
});

test('a failing calendar keeps its events and does not stop the others', async () => {
  const { device, fakeCalendar, readOnlyFakeCalendar } = await createConnectedDevice(server);
  readOnlyFakeCalendar.objects.parade = formatEventIcs('Parade');
  interceptProvider(server, 'syncEvents', (callOriginal, calendarId) =>
    calendarId === fakeCalendar.externalId
      ? Promise.reject(new ProviderError('unavailable'))
      : callOriginal(),
  );

  await refreshCalendars(device, device.api);

  expect(await listTitles(device)).toEqual(['Dentist', 'Parade']);
  expect(await listConnections(device)).toMatchObject([{ status: 'error' }]);
});

test('no provider request is sent until Retry-After has passed', async () => {
  const { device } = await createConnectedDevice(server);
  const listCalendars = vi.fn().mockRejectedValue(new ProviderError('unavailable', '429', 30_000));
  interceptProvider(server, 'listCalendars', listCalendars);
  const callCounts = [];

  for (const delayMs of [0, 29_000, 1000]) {
    server.clock.advanceTime(delayMs);
    await refreshCalendars(device, device.api);
    callCounts.push(listCalendars.mock.calls.length);
  }

  expect(callCounts).toEqual([1, 1, 2]);
});

test('a slow refresh does not remove an event that was created meanwhile', async () => {
  const { device, event, objects, fakeCalendar } = await createConnectedDevice(server);
  delete objects.dentist;
  interceptProvider(server, 'syncEvents', async (callOriginal, calendarId) => {
    const staleResult = await callOriginal();
    if (calendarId === fakeCalendar.externalId) {
      await createEvent(device, createDraft(event.calendarId));
      await pushCalendarChanges(device, device);
    }
    return staleResult;
  });

  await refreshCalendars(device, device.api);

  expect(await listSummaryTitles(device)).toEqual(['Lunch']);
});

test('a calendar that the provider removed disappears with its events', async () => {
  const { device, email } = await createConnectedDevice(server);
  server.dependencies.getFakeCalendarAccount('google', email).calendars.shift();

  await refreshCalendars(device, device.api);

  expect(await listTitles(device)).toEqual([]);
});

test('a pull does not overwrite an unsent visibility choice', async () => {
  const { device, event } = await createConnectedDevice(server);
  await setCalendarVisibility(device, event.calendarId, false);

  await pullCalendars(device, device.api);

  expect(await listTitles(device)).toEqual([]);
});

test('a visibility choice reaches the other devices', async () => {
  const { device, event } = await createConnectedDevice(server);
  const otherDevice = await createDevice(server, { accountName: device.accountName });
  await setCalendarVisibility(device, event.calendarId, false);

  await pushCalendarChanges(device, device);
  await refreshCalendars(otherDevice, otherDevice.api);

  expect(await listConnections(otherDevice)).toMatchObject([
    { calendars: [{ visible: false }, { visible: true }] },
  ]);
});

test('listDayEvents lists a meeting in two calendars once, in start order', async () => {
  const { device, readOnlyFakeCalendar } = await createConnectedDevice(server);
  readOnlyFakeCalendar.objects = {
    copy: formatEventIcs('Dentist'),
    run: formatEventIcs('Run', '20270308T070000Z'),
  };
  await refreshCalendars(device, device.api);

  expect(await listSummaryTitles(device)).toEqual(['Run', 'Dentist']);
});

test('listDayEvents omits hidden calendars', async () => {
  const { device, event } = await createConnectedDevice(server);
  await setCalendarVisibility(device, event.calendarId, false);
  await pushCalendarChanges(device, device);

  expect(await listSummaryTitles(device)).toEqual([]);
});

test('a new month extends the synced range', async () => {
  const { device, objects } = await createConnectedDevice(server);
  objects.trip = formatEventIcs('Trip', '20271015T100000Z');
  await refreshCalendars(device, device.api);
  const titlesInMarch = await listTitles(device, '2027-10-15');
  server.clock.setNow('2027-04-01T12:00:00Z');

  await refreshCalendars(device, device.api);

  expect([titlesInMarch, await listTitles(device, '2027-10-15')]).toEqual([[], ['Trip']]);
});
