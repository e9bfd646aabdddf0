import { createFakeDeviceCalendarStore } from '@planner/test/create-fake-device-calendar-store';
import { createTestContext } from '@planner/test/create-test-context';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { beforeEach, expect, test, vi } from 'vitest';
import { createEvent, deleteEvent, updateEvent } from '../edit-events.ts';
import { listConnections } from '../list-connections.ts';
import { listEvents } from '../list-events.ts';
import { ensureEventNote, findEventNote } from '../notes/event-notes.ts';
import { pushCalendarChanges } from '../push-calendar-changes.ts';
import { listRejectedChanges } from '../rejected-changes.ts';
import { applyDeviceChange } from './apply-device-change.ts';
import {
  connectDeviceCalendars,
  loadDeviceEvents,
  refreshDeviceCalendars,
  removeDeviceConnection,
} from './device-connection.ts';

const DENTIST = { title: 'Dentist', start: '2027-03-08T10:00:00.000Z', end: '2027-03-08T11:00:00.000Z' };
const DISTANT_RANGE = { startDate: '2030-01-01', endDate: '2030-02-01', timeZone: 'UTC' };

let context;
let store;

beforeEach(async () => {
  context = await createTestContext();
  store = createFakeDeviceCalendarStore();
  store.addEvent(DENTIST);
  await connectDeviceCalendars(context, store);
});

function listMarchEvents() {
  return listEvents(context, { startDate: '2027-03-01', endDate: '2027-04-01', timeZone: 'UTC' });
}

function pushChanges() {
  return pushCalendarChanges(context, {
    api: null,
    applyDeviceChange: (change, event) => applyDeviceChange(context, store, change, event),
  });
}

async function insertCalDavEvent(fields) {
  await insertTestEvent(context, fields);
  await context.database
    .updateTable('calendarConnections')
    .set({ provider: 'icloud' })
    .where('isDevice', '=', false)
    .execute();
  await context.database.updateTable('calendars').set({ name: 'Home' }).execute();
}

test('connectDeviceCalendars caches the events of the device', async () => {
  expect(await listMarchEvents()).toMatchObject([{ title: 'Dentist', calendarName: 'Home' }]);
});

test('a refresh removes an event that the device deleted', async () => {
  store.events = [];

  await refreshDeviceCalendars(context, store);

  expect(await listMarchEvents()).toEqual([]);
});

test('a refresh without changes writes nothing', async () => {
  const listener = vi.fn();
  context.subscribeToChanges(listener);

  await refreshDeviceCalendars(context, store);

  expect(listener).not.toHaveBeenCalled();
});

test('a refresh does not restore a removed connection', async () => {
  await removeDeviceConnection(context);

  await refreshDeviceCalendars(context, store);

  expect(await listConnections(context)).toEqual([]);
});

test('a revoked permission sets needsReauth', async () => {
  store.isPermitted = false;

  await refreshDeviceCalendars(context, store);

  expect(await listConnections(context)).toMatchObject([{ status: 'needsReauth' }]);
});

test('a distant month stays cached after a refresh', async () => {
  store.addEvent({ title: 'Reunion', allDay: true, start: '2030-01-05', end: '2030-01-06' });
  await loadDeviceEvents(context, store, DISTANT_RANGE);

  await refreshDeviceCalendars(context, store);

  expect(await listEvents(context, DISTANT_RANGE)).toMatchObject([{ title: 'Reunion' }]);
});

test('an event that CalDAV also provides appears once', async () => {
  await insertCalDavEvent(DENTIST);

  await refreshDeviceCalendars(context, store);

  expect(await listMarchEvents()).toMatchObject([{ title: 'Dentist', calendarId: 'work' }]);
});

test('a CalDAV calendar with the same name and other events does not hide the device calendar', async () => {
  await insertCalDavEvent({ ...DENTIST, title: 'Yoga' });

  await refreshDeviceCalendars(context, store);

  expect(await listMarchEvents()).toMatchObject([{ title: 'Dentist' }, { title: 'Yoga' }]);
});

test('an event created in the app keeps its id after a refresh', async () => {
  const [dentist] = await listMarchEvents();
  const { id } = await createEvent(context, { ...dentist, title: 'Lunch', description: null });
  await pushChanges();

  await refreshDeviceCalendars(context, store);

  expect(await listMarchEvents()).toMatchObject([
    { title: 'Dentist' },
    { id, title: 'Lunch', isPending: false },
  ]);
});

test('an edit is written to the device store', async () => {
  const [{ id }] = await listMarchEvents();
  await updateEvent(context, id, { location: 'High Street' });

  await pushChanges();

  expect(store.events).toMatchObject([{ title: 'Dentist', location: 'High Street' }]);
});

test('the note of a renamed event still matches on another device', async () => {
  const [event] = await listMarchEvents();
  const noteId = await ensureEventNote(context, event);
  await updateEvent(context, event.id, { title: 'Check-up' });

  await pushChanges();

  const otherCopy = { eventKey: 'device:other', title: 'Check-up', start: DENTIST.start };
  expect(await findEventNote(context, otherCopy)).toMatchObject({ id: noteId });
});

test('a deletion is written to the device store', async () => {
  const [{ id }] = await listMarchEvents();
  await deleteEvent(context, id);

  await pushChanges();

  expect(store.events).toEqual([]);
});

test('an edit of an event that the device deleted is rejected with its draft', async () => {
  const [{ id }] = await listMarchEvents();
  await updateEvent(context, id, { title: 'Check-up' });
  store.events = [];

  await pushChanges();

  expect(await listRejectedChanges(context)).toMatchObject([
    { reason: 'This event no longer exists.', draft: { title: 'Check-up' } },
  ]);
});

test('a move between device calendars keeps the stored event', async () => {
  const [{ externalId }] = store.events;
  store.calendars.push({ externalId: 'family', name: 'Family', color: '#3B6FD4', writable: true });
  await refreshDeviceCalendars(context, store);
  const [{ calendars }] = await listConnections(context);
  const [{ id }] = await listMarchEvents();
  await updateEvent(context, id, { calendarId: calendars.find(({ name }) => name === 'Family').id });

  await pushChanges();

  expect(store.events).toMatchObject([{ externalId, calendarId: 'family' }]);
});

test('a device event cannot move to a server calendar', async () => {
  const [{ id }] = await listMarchEvents();
  const { calendarId } = await insertTestEvent(context, DENTIST);

  await expect(updateEvent(context, id, { calendarId })).rejects.toThrow('only to another iCloud calendar');
});
