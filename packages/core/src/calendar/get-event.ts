import type { CoreContext } from '../core-context.ts';
import type { CalendarEvent } from './calendar-event.ts';
import { isPendingColumn, type EventSummary } from './list-events.ts';

export type EventDetail = CalendarEvent & EventSummary;

/** Returns the event with its queued changes applied, or null when it is not cached. */
export async function getEvent({ database }: CoreContext, id: string): Promise<EventDetail | null> {
  const event = await database
    .selectFrom('events')
    .innerJoin('calendars', 'calendars.id', 'events.calendarId')
    .select(['events.id', 'calendarId', 'events.externalId', 'eventKey', 'seriesKey', 'etag', 'title'])
    .select(['start', 'end', 'allDay', 'location', 'meetingUrl', 'description', 'hasAttendees'])
    .select(['alarmMinutes', 'hasProviderOnlyData'])
    .select(['name as calendarName', 'color', 'writable', isPendingColumn])
    .where('events.id', '=', id)
    .executeTakeFirst();
  return event ?? null;
}
