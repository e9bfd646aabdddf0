import type { CalendarEvent } from '@planner/core/calendar/calendar-event';
import { removeDuplicateEvents } from '@planner/core/calendar/remove-duplicate-events';
import { addDays, type LocalDate } from '@planner/core/time/local-date';
import type { AccountDatabase } from '../database/account-tables.ts';
import { listCachedEvents } from './event-cache.ts';

/** Returns the cached events that Today shows on `date`: all-day events first, then by start. */
export async function listDayEvents(
  database: AccountDatabase,
  date: LocalDate,
  timeZone: string,
): Promise<CalendarEvent[]> {
  const range = { startDate: date, endDate: addDays(date, 1), timeZone };
  const calendars = await database
    .selectFrom('calendars')
    .select(['id', 'writable'])
    .where('visible', '=', true)
    .execute();
  const events = [];
  for (const { id, writable } of calendars) {
    const calendarEvents = await listCachedEvents(database, id, range);
    events.push(...calendarEvents.map((event) => ({ ...event, writable })));
  }
  return removeDuplicateEvents(events).sort(
    (left, right) =>
      Number(right.allDay) - Number(left.allDay) || Date.parse(left.start) - Date.parse(right.start),
  );
}
