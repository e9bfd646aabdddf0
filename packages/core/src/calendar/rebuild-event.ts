import type { CoreContext } from '../core-context.ts';
import { getEventId, type CalendarEvent } from './calendar-event.ts';
import { getConfirmedEvent, setConfirmedEvent } from './confirmed-events.ts';
import type { EventChange } from './event-change.ts';
import { deleteEventRows, writeEventRows } from './event-rows.ts';
import { findMeetingUrl } from './find-meeting-url.ts';

function applyChange(event: CalendarEvent | null, change: EventChange): CalendarEvent | null {
  if (change.kind === 'delete') {
    return null;
  }
  if (change.kind === 'update') {
    const { time, ...textFields } = change.fields;
    return event && { ...event, ...textFields, ...time };
  }
  const { calendarId, eventKey } = change;
  const { time, alarmMinutes = null, ...textFields } = change.fields;
  return {
    id: getEventId(calendarId, eventKey),
    calendarId,
    externalId: eventKey,
    eventKey,
    seriesKey: null,
    etag: null,
    meetingUrl: findMeetingUrl([textFields.location, textFields.description]),
    hasAttendees: false,
    alarmMinutes,
    hasProviderOnlyData: false,
    ...textFields,
    ...time,
  };
}

/** Sets the displayed event to its confirmed version with the queued changes applied in order. */
export async function rebuildEvent(transaction: CoreContext, eventId: string): Promise<void> {
  const { database } = transaction;
  const rows = await database
    .selectFrom('eventChanges')
    .select('payload')
    .where('eventId', '=', eventId)
    .orderBy('sequence')
    .execute();
  const changes = rows.map((row) => row.payload.change);
  const event = changes.reduce(applyChange, await getConfirmedEvent(transaction, eventId));
  const calendars = await database.selectFrom('calendars').select('id').execute();
  if (event !== null && calendars.some(({ id }) => id === event.calendarId)) {
    await writeEventRows(transaction, [event]);
  } else {
    await deleteEventRows(transaction, [eventId]);
  }
  if (changes.length === 0) {
    await setConfirmedEvent(transaction, eventId, null);
  }
}
