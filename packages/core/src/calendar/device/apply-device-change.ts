import type { CoreContext } from '../../core-context.ts';
import { UserError } from '../../user-error.ts';
import { getEventId, type CalendarEvent } from '../calendar-event.ts';
import type { EventChange } from '../event-change.ts';
import type { DeviceCalendarStore, DeviceEvent } from './device-calendar-store.ts';

async function writeChange(
  store: DeviceCalendarStore,
  externalCalendarId: string,
  change: EventChange,
  event: CalendarEvent | null,
): Promise<DeviceEvent | null> {
  if (change.kind === 'create') {
    return store.createEvent(externalCalendarId, change.fields);
  }
  if (change.kind === 'update') {
    const updatedEvent = event && (await store.updateEvent(externalCalendarId, event, change.fields));
    if (updatedEvent === null) {
      throw new UserError('This event no longer exists.');
    }
    return updatedEvent;
  }
  if (event !== null) {
    await store.deleteEvent(externalCalendarId, event);
  }
  return null;
}

/** Implements the `applyDeviceChange` target of `pushCalendarChanges`. */
export async function applyDeviceChange(
  { database }: CoreContext,
  store: DeviceCalendarStore,
  change: EventChange,
  event: CalendarEvent | null,
): Promise<CalendarEvent | null> {
  if (!(await store.hasPermission())) {
    throw new UserError('Calendar access is turned off in Settings.');
  }
  const { calendarId } = change;
  const { externalId } = await database
    .selectFrom('calendars')
    .select('externalId')
    .where('id', '=', calendarId)
    .executeTakeFirstOrThrow();
  const result = await writeChange(store, externalId, change, event);
  return result && { ...result, id: getEventId(calendarId, result.eventKey), calendarId, etag: null };
}
