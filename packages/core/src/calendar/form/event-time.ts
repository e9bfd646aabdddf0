import { HOUR_MS } from '../../time/durations.ts';
import { addDays, countDays } from '../../time/local-date.ts';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../../time/time-zone.ts';
import type { EventTime } from '../calendar-event.ts';

export const DEFAULT_START_TIME = '09:00';
const DEFAULT_END_TIME = '10:00';

/** Returns the bounds as the user sees them. The end of an all-day event is its last day. */
export function getLocalBounds(
  { start, end, allDay }: EventTime,
  timeZone: string,
): { start: LocalDateTime; end: LocalDateTime } {
  if (allDay) {
    return {
      start: { date: start, time: DEFAULT_START_TIME },
      end: { date: addDays(end, -1), time: DEFAULT_END_TIME },
    };
  }
  return { start: toLocalDateTime(new Date(start), timeZone), end: toLocalDateTime(new Date(end), timeZone) };
}

/** Returns the last date that the bounds occupy. An event that ends at midnight does not occupy that date. */
export function getLastDate({ start, end }: { start: LocalDateTime; end: LocalDateTime }): string {
  const lastDate = end.time === '00:00' ? addDays(end.date, -1) : end.date;
  return lastDate < start.date ? start.date : lastDate;
}

export function createEventTime(start: LocalDateTime, timeZone: string, durationMs = HOUR_MS): EventTime {
  const startInstant = toInstant(start, timeZone);
  const endInstant = new Date(startInstant.getTime() + durationMs);
  return { allDay: false, start: startInstant.toISOString(), end: endInstant.toISOString() };
}

/** Moves the start and preserves the duration. */
export function setEventStart(time: EventTime, start: LocalDateTime, timeZone: string): EventTime {
  if (time.allDay) {
    const dayCount = Math.max(countDays(time.start, time.end), 1);
    return { allDay: true, start: start.date, end: addDays(start.date, dayCount) };
  }
  const durationMs = Date.parse(time.end) - Date.parse(time.start);
  return createEventTime(start, timeZone, durationMs < 0 ? HOUR_MS : durationMs);
}

export function setEventEnd({ allDay, start }: EventTime, end: LocalDateTime, timeZone: string): EventTime {
  return { allDay, start, end: allDay ? addDays(end.date, 1) : toInstant(end, timeZone).toISOString() };
}

/** Converts between all-day and timed, and preserves the dates that the event occupies. */
export function setEventAllDay(time: EventTime, allDay: boolean, timeZone: string): EventTime {
  const bounds = getLocalBounds(time, timeZone);
  if (allDay) {
    return { allDay, start: bounds.start.date, end: addDays(getLastDate(bounds), 1) };
  }
  return setEventEnd(createEventTime(bounds.start, timeZone), bounds.end, timeZone);
}
