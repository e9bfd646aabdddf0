import { DAY_MS, MINUTE_MS } from './durations.ts';
import type { LocalDate } from './local-date.ts';
import type { LocalTime } from './local-time.ts';

/** A point in time as `Date.toISOString` formats it. String order is chronological order. */
export type Instant = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

// Constructing an Intl.DateTimeFormat costs far more than calling it.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

const MAX_CACHED_OFFSET_COUNT = 4096;
const offsetCache = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive, so lowercase keys bound the cache to the number of zones.
  const cacheKey = timeZone.toLowerCase();
  let formatter = formatterCache.get(cacheKey);
  if (formatter === undefined) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter;
}

/** Returns the wall-clock time in `timeZone`, to the minute, encoded as if it were UTC. */
function readWallClockMs(epochMs: number, timeZone: string): number {
  // formatToParts is heuristic on iOS Hermes, so the numbers are read from the formatted text.
  const text = getFormatter(timeZone).format(epochMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  // With hour12: false, some engines format midnight as hour 24.
  return Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour) % 24, Number(minute));
}

/** Returns the UTC offset of `timeZone` at the start of the UTC day `dayIndex`, counted from the epoch. */
function getDayOffsetMs(dayIndex: number, timeZone: string): number {
  const cacheKey = `${timeZone} ${dayIndex}`;
  let offsetMs = offsetCache.get(cacheKey);
  if (offsetMs === undefined) {
    if (offsetCache.size === MAX_CACHED_OFFSET_COUNT) {
      offsetCache.clear();
    }
    offsetMs = readWallClockMs(dayIndex * DAY_MS, timeZone) - dayIndex * DAY_MS;
    offsetCache.set(cacheKey, offsetMs);
  }
  return offsetMs;
}

/** Equals readWallClockMs, but calls the slow formatter only on a day on which the offset changes. */
function getWallClockMs(epochMs: number, timeZone: string): number {
  const dayIndex = Math.floor(epochMs / DAY_MS);
  const offsetMs = getDayOffsetMs(dayIndex, timeZone);
  if (offsetMs !== getDayOffsetMs(dayIndex + 1, timeZone)) {
    return readWallClockMs(epochMs, timeZone);
  }
  return Math.floor(epochMs / MINUTE_MS) * MINUTE_MS + offsetMs;
}

export function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const text = new Date(getWallClockMs(instant.getTime(), timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time that a DST change
 * repeats resolves to its first occurrence; a time that it skips moves forward by the length of the gap.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (epochMs: number) => getWallClockMs(epochMs, timeZone) - epochMs;

  const beforeTransitionMs = wallClockMs - getOffsetMs(wallClockMs - DAY_MS);
  if (getWallClockMs(beforeTransitionMs, timeZone) === wallClockMs) {
    return new Date(beforeTransitionMs);
  }
  const afterTransitionMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS);
  const isSkipped = getWallClockMs(afterTransitionMs, timeZone) !== wallClockMs;
  return new Date(isSkipped ? beforeTransitionMs : afterTransitionMs);
}

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  return toInstant({ date, time: '00:00' }, timeZone).toISOString();
}
