import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { getSettings } from '../../settings/get-settings.ts';
import { createDeterministicId } from '../../sync/create-deterministic-id.ts';
import type { Calendar, CalendarConnection } from '../calendar.ts';
import type { DateRange } from '../date-range.ts';
import { listConnections, type ConnectionWithCalendars } from '../list-connections.ts';
import { getRefreshRange } from '../refresh-range.ts';
import { storeConnections } from '../store-connections.ts';
import type { DeviceCalendarStore, DeviceEvent } from './device-calendar-store.ts';
import { hasCalDavCopy } from './has-caldav-copy.ts';
import { storeDeviceEvents } from './store-device-events.ts';

const DEVICE_CONNECTION: CalendarConnection = {
  id: 'device',
  provider: 'icloud',
  accountLabel: 'On this device',
  status: 'ok',
  lastSyncAt: null,
};

async function findDeviceConnection(context: CoreContext): Promise<ConnectionWithCalendars | undefined> {
  return (await listConnections(context)).find(({ isDevice }) => isDevice);
}

/** Leaves out the calendars that the server also provides, so each event appears once. */
async function readCalendars(context: CoreContext, store: DeviceCalendarStore, range: DateRange) {
  const contents: { calendar: Calendar; events: DeviceEvent[] }[] = [];
  for (const calendar of await store.listCalendars()) {
    const events = await store.listEvents(calendar.externalId, range);
    if (!(await hasCalDavCopy(context, calendar.name, events))) {
      const id = createDeterministicId('deviceCalendar', calendar.externalId);
      contents.push({
        calendar: { ...calendar, id, connectionId: DEVICE_CONNECTION.id, visible: true, isPrimary: false },
        events,
      });
    }
  }
  return contents;
}

/** Copies the device's calendars and the events of the refresh range to the cache, if they are connected. */
export async function refreshDeviceCalendars(
  context: CoreContext,
  store: DeviceCalendarStore,
): Promise<void> {
  const connection = await findDeviceConnection(context);
  if (connection === undefined) {
    return;
  }
  const hasPermission = await store.hasPermission();
  const range = getRefreshRange(context.clock.getNow(), (await getSettings(context)).timeZone);
  const contents = hasPermission ? await readCalendars(context, store, range) : [];
  await runTransaction(context, async (transaction) => {
    // The user can remove the connection while the store is being read.
    if ((await findDeviceConnection(transaction)) === undefined) {
      return;
    }
    await storeConnections(transaction, {
      isDevice: true,
      connections: [{ ...DEVICE_CONNECTION, status: hasPermission ? 'ok' : 'needsReauth' }],
      calendars: hasPermission ? contents.map(({ calendar }) => calendar) : connection.calendars,
    });
    for (const { calendar, events } of contents) {
      await storeDeviceEvents(transaction, calendar.id, range, events);
    }
  });
}

/** Caches the device's events of `range`, however distant. */
export async function loadDeviceEvents(
  context: CoreContext,
  store: DeviceCalendarStore,
  range: DateRange,
): Promise<void> {
  const connection = await findDeviceConnection(context);
  if (connection?.status !== 'ok') {
    return;
  }
  for (const { id, externalId } of connection.calendars) {
    await storeDeviceEvents(context, id, range, await store.listEvents(externalId, range));
  }
}

export async function connectDeviceCalendars(
  context: CoreContext,
  store: DeviceCalendarStore,
): Promise<'connected' | 'denied' | 'noCalendars'> {
  if (!(await store.requestPermission())) {
    return 'denied';
  }
  if ((await store.listCalendars()).length === 0) {
    return 'noCalendars';
  }
  const calendars = (await findDeviceConnection(context))?.calendars ?? [];
  await storeConnections(context, { isDevice: true, connections: [DEVICE_CONNECTION], calendars });
  await refreshDeviceCalendars(context, store);
  return 'connected';
}

export function removeDeviceConnection(context: CoreContext): Promise<void> {
  return storeConnections(context, { isDevice: true, connections: [], calendars: [] });
}
