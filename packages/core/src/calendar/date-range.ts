import type { LocalDate } from '../time/local-date.ts';
import { getStartOfDay } from '../time/time-zone.ts';
import type { EventTime } from './calendar-event.ts';

export interface DateRange {
  startDate: LocalDate;
  /** Exclusive. */
  endDate: LocalDate;
  timeZone: string;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

/** Returns the events that overlap `range`. A zero-length event overlaps the range that holds its start. */
export function filterEventsInRange<Event extends EventTime>(events: Event[], range: DateRange): Event[] {
  const dateBounds = { start: range.startDate, end: range.endDate };
  const instantBounds = {
    start: getStartOfDay(range.startDate, range.timeZone),
    end: getStartOfDay(range.endDate, range.timeZone),
  };
  return events.filter(({ allDay, start, end }) => {
    const bounds = allDay ? dateBounds : instantBounds;
    return start < bounds.end && (end > bounds.start || start >= bounds.start);
  });
}
