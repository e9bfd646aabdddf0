import { pushEventChangeEndpoint } from '@planner/core/api/calendar-endpoints';
import { createEvent, deleteEvent, updateEvent } from '@planner/core/calendar/edit-events';
import { getEvent } from '@planner/core/calendar/get-event';
import { removeConnection } from '@planner/core/calendar/manage-connections';
import { pullCalendars, refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { dismissRejectedChange, listRejectedChanges } from '@planner/core/calendar/rejected-changes';
import { ProviderError } from '@planner/server/calendars/provider-error';
import { startTestServer } from '@planner/test/start-test-server';
import {
  connectGoogle,
  createConnectedDevice,
  createDevice,
  createDraft,
  interceptProvider,
  listDay,
  listTitles,
  revokeAccess,
} from './calendar-device.ts';
import { formatEventIcs } from './format-ics.ts';

let server;
let device, email, connection, event, objects, fakeCalendar;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ device, email, connection, event, objects, fakeCalendar } = await createConnectedDevice(server));
});
afterAll(() => server.close());

const pushChanges = () => pushCalendarChanges(device, { api: device.api });

async function pushAndLoseResponse() {
  device.network.fetch = (url, init) =>
    fetch(url, init).then(() => Promise.reject(new TypeError('Connection lost')));
  await pushChanges();
  device.network.fetch = fetch;
}

test('an event created offline is listed as pending', async () => {
  device.network.fetch = () => Promise.reject(new TypeError('Offline'));

  await createEvent(device, createDraft(event.calendarId));

  expect(await pushChanges()).toEqual({ retryDelayMs: 30_000 });
  expect(await listDay(device)).toMatchObject([
    { title: 'Dentist', isPending: false },
    { title: 'Lunch', isPending: true },
  ]);
});

test('an accepted event keeps its id and eventKey', async () => {
  const { id, eventKey } = await createEvent(device, createDraft(event.calendarId));

  await pushChanges();
  await refreshCalendars(device, device.api);

  expect(await listDay(device)).toMatchObject([{ title: 'Dentist' }, { id, eventKey, isPending: false }]);
});

test('the queued changes of one event are applied in order', async () => {
  const { id, eventKey } = await createEvent(device, createDraft(event.calendarId));
  await updateEvent(device, id, { title: 'Brunch' });
  await updateEvent(device, id, { title: 'Dinner' });

  expect(await pushChanges()).toEqual({ retryDelayMs: null });
  expect(objects[eventKey]).toContain('SUMMARY:Dinner');
});

test('a deletion reaches the provider and the other devices', async () => {
  const otherDevice = await createDevice(server, { accountName: device.accountName });
  await pullCalendars(otherDevice, otherDevice.api);

  await deleteEvent(device, event.id);
  await pushChanges();
  await pullCalendars(otherDevice, otherDevice.api);

  expect([objects, await listTitles(otherDevice)]).toEqual([{}, []]);
});

test('a creation whose response is lost yields one event', async () => {
  await createEvent(device, createDraft(event.calendarId));
  await pushAndLoseResponse();
  await refreshCalendars(device, device.api);

  await pushChanges();
  await refreshCalendars(device, device.api);

  expect(await listTitles(device)).toEqual(['Dentist', 'Lunch']);
});

test('a retried update does not overwrite a later edit at the provider', async () => {
  await updateEvent(device, event.id, { title: 'Checkup' });
  await pushAndLoseResponse();
  objects.dentist = formatEventIcs('Cleaning', undefined, 'Dentist');

  await pushChanges();

  expect(objects.dentist).toContain('SUMMARY:Cleaning');
});

test('concurrent pushes send a change once', async () => {
  await updateEvent(device, event.id, { title: 'Checkup' });
  device.network.fetch = vi.fn(fetch);

  await Promise.all([pushChanges(), pushChanges()]);

  expect(device.network.fetch).toHaveBeenCalledOnce();
});

test.each([
  ['update', () => updateEvent(device, event.id, { title: 'Checkup' }), ['Checkup']],
  ['deletion', () => deleteEvent(device, event.id), []],
])('a refresh does not overwrite a pending %s', async (_name, editEvent, expected) => {
  await editEvent();
  objects.dentist = formatEventIcs('Dentist', '20270308T150000Z');

  await refreshCalendars(device, device.api);

  expect(await listTitles(device)).toEqual(expected);
});

test('an edit of the title preserves a concurrent change of time', async () => {
  await updateEvent(device, event.id, { title: 'Checkup' });
  objects.dentist = formatEventIcs('Dentist', '20270308T150000Z');

  await pushChanges();

  expect(await getEvent(device, event.id)).toMatchObject({
    title: 'Checkup',
    start: '2027-03-08T15:00:00.000Z',
  });
});

test('a delayed push response does not hide a newer version', async () => {
  await updateEvent(device, event.id, { title: 'Checkup' });
  device.network.fetch = async (url, init) => {
    device.network.fetch = fetch;
    const response = await fetch(url, init);
    objects.dentist = formatEventIcs('Cleaning', undefined, 'Dentist');
    await refreshCalendars(device, device.api);
    return response;
  };

  await pushChanges();
  await pullCalendars(device, device.api);

  expect(await listTitles(device)).toEqual(['Cleaning']);
});

test.each([
  [null, [2000, 4000, 8000]],
  [5000, [5000, 5000, 8000]],
])('with Retry-After %s, the retry delays are %j', async (retryAfterMs, expected) => {
  interceptProvider(server, 'updateEvent', () =>
    Promise.reject(new ProviderError('unavailable', '429', retryAfterMs)),
  );
  await updateEvent(device, event.id, { title: 'Checkup' });
  const delaysMs = [];

  while (delaysMs.length < expected.length) {
    const { retryDelayMs } = await pushChanges();
    delaysMs.push(retryDelayMs);
    device.clock.advanceTime(retryDelayMs);
    server.clock.advanceTime(retryDelayMs);
  }

  expect(delaysMs).toEqual(expected);
});

test('a change that waits for a retry does not block other events', async () => {
  interceptProvider(server, 'updateEvent', () => Promise.reject(new ProviderError('unavailable')));
  await updateEvent(device, event.id, { title: 'Checkup' });
  await createEvent(device, createDraft(event.calendarId));

  await pushChanges();

  expect(await listDay(device)).toMatchObject([
    { title: 'Checkup', isPending: true },
    { title: 'Lunch', isPending: false },
  ]);
});

test('a change waits for a reconnection', async () => {
  revokeAccess(server, email);
  await updateEvent(device, event.id, { title: 'Checkup' });
  await pushChanges();

  await connectGoogle(device, email);
  await pushChanges();

  expect(objects.dentist).toContain('SUMMARY:Checkup');
});

test('a rejected update reverts to the latest version of the provider', async () => {
  await updateEvent(device, event.id, { title: 'Checkup' });
  objects.dentist = formatEventIcs('Cleaning', undefined, 'Dentist');
  await refreshCalendars(device, device.api);
  fakeCalendar.writable = false;

  await pushChanges();

  expect(await listDay(device)).toMatchObject([{ title: 'Cleaning', isPending: false }]);
  expect(await listRejectedChanges(device)).toMatchObject([
    {
      eventId: event.id,
      kind: 'update',
      reason: 'You don’t have permission to change this event.',
      draft: { title: 'Checkup' },
    },
  ]);
});

test('a rejected deletion restores the event', async () => {
  fakeCalendar.writable = false;
  await deleteEvent(device, event.id);

  await pushChanges();

  expect(await listTitles(device)).toEqual(['Dentist']);
});

test('a rejected creation keeps the draft with its later edits', async () => {
  fakeCalendar.writable = false;
  const { id } = await createEvent(device, createDraft(event.calendarId));
  await updateEvent(device, id, { location: 'Cafeteria' });

  await pushChanges();

  expect(await listTitles(device)).toEqual(['Dentist']);
  expect(await listRejectedChanges(device)).toMatchObject([
    { kind: 'create', draft: { title: 'Lunch', location: 'Cafeteria' } },
  ]);
});

test('a draft outlives its removed connection until it is dismissed', async () => {
  await updateEvent(device, event.id, { title: 'Checkup' });
  await removeConnection(device, device.api, connection.id);
  await pushChanges();
  const [rejectedChange] = await listRejectedChanges(device);

  await dismissRejectedChange(device, rejectedChange.id);

  expect(rejectedChange).toMatchObject({
    reason: 'This calendar is no longer connected.',
    draft: { title: 'Checkup' },
  });
  expect(await listRejectedChanges(device)).toEqual([]);
});

test('the server refuses an event that ends before it starts', async () => {
  const time = { allDay: true, start: '2027-03-09', end: '2027-03-08' };
  const change = {
    id: device.createId(),
    kind: 'update',
    calendarId: event.calendarId,
    eventKey: event.eventKey,
    fields: { time },
  };

  await expect(device.api.call(pushEventChangeEndpoint, change)).rejects.toMatchObject({ status: 400 });
});
