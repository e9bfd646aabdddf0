import type { CoreContext } from '../../core-context.ts';
import { UserError } from '../../user-error.ts';
import { getEventId, type CalendarEvent } from '../calendar-event.ts';
import { getConfirmedEvent } from '../confirmed-events.ts';
import type { EventChange } from '../event-change.ts';
import { findDependentDeletion } from '../settle-event-change.ts';
import { DEVICE_KEY_PREFIX, type DeviceCalendarStore, type DeviceEvent } from './device-calendar-store.ts';

async function getExternalCalendarId({ database }: CoreContext, calendarId: string): Promise<string> {
  const { externalId } = await database
    .selectFrom('calendars')
    .select('externalId')
    .where('id', '=', calendarId)
    .executeTakeFirstOrThrow();
  return externalId;
}

/**
 * When `change` copies a device event to another calendar, moves the original instead, which keeps the
 * attachments that the store does not expose. The queued deletion then finds nothing to delete.
 */
async function moveOriginal(
  context: CoreContext,
  store: DeviceCalendarStore,
  change: EventChange,
): Promise<DeviceEvent | null> {
  const deletion = await findDependentDeletion(context, change.id);
  const original = deletion && (await getConfirmedEvent(context, deletion.eventId));
  if (!original?.eventKey.startsWith(DEVICE_KEY_PREFIX)) {
    return null;
  }
  return store.moveEvent(
    await getExternalCalendarId(context, original.calendarId),
    original,
    await getExternalCalendarId(context, change.calendarId),
  );
}

async function writeChange(
  context: CoreContext,
  store: DeviceCalendarStore,
  change: EventChange,
  event: CalendarEvent | null,
): Promise<DeviceEvent | null> {
  const externalCalendarId = await getExternalCalendarId(context, change.calendarId);
  if (change.kind === 'create') {
    const movedEvent = await moveOriginal(context, store, change);
    return movedEvent === null
      ? store.createEvent(externalCalendarId, change.fields)
      : store.updateEvent(externalCalendarId, movedEvent, change.fields);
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
  context: CoreContext,
  store: DeviceCalendarStore,
  change: EventChange,
  event: CalendarEvent | null,
): Promise<CalendarEvent | null> {
  if (!(await store.hasPermission())) {
    throw new UserError('Calendar access is turned off in Settings.');
  }
  const { calendarId } = change;
  const result = await writeChange(context, store, change, event);
  return result && { ...result, id: getEventId(calendarId, result.eventKey), calendarId, etag: null };
}
