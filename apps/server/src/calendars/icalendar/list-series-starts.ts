import { DAY_MS } from '@planner/core/time/durations';
import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { formatInstant, getEpochMs, parseTime, readTimes, type IcsTime } from './ics-time.ts';
import type { IcsCalendar } from './parse-calendars.ts';
import type { IcsEvent } from './read-event.ts';
import { UTC_ZONE } from './resolve-zone.ts';

// These bound the work that one invitation, such as FREQ=SECONDLY, can cause.
const RULE_LIMITS = { maxIterations: 20_000, maxCandidateEvaluations: 50_000 };

/** Inclusive wall-clock bounds. */
export interface WallClockRange {
  startMs: number;
  endMs: number;
}

function getMidnightMs(wallClockMs: number): number {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS;
}

/** Converts a RECURRENCE-ID, EXDATE, RDATE or UNTIL to the zone and value type of `seriesStart`. */
export function toSeriesWallClockMs(calendar: IcsCalendar, seriesStart: IcsTime, time: IcsTime): number {
  if (seriesStart.isDate) {
    // Outlook writes local midnight as a UTC time. The first and last second of a UTC day name that day.
    const isLocalTimeInUtc =
      time.zone === UTC_ZONE && !/T(00:00:00|23:59:59)/.test(formatInstant(time.wallClockMs));
    return getMidnightMs(
      isLocalTimeInUtc ? calendar.defaultZone.toWallClockMs(time.wallClockMs) : time.wallClockMs,
    );
  }
  if (time.isDate) {
    return time.wallClockMs + seriesStart.wallClockMs - getMidnightMs(seriesStart.wallClockMs);
  }
  const isInSeriesZone = time.zone === seriesStart.zone || time.zone === calendar.getZone(null);
  return isInSeriesZone ? time.wallClockMs : seriesStart.zone.toWallClockMs(getEpochMs(time));
}

/** Expands in wall-clock time, which keeps the time of day across DST changes in any kind of zone. */
function expandRule(
  calendar: IcsCalendar,
  start: IcsTime,
  rule: ICAL.Recur,
  range: WallClockRange,
): number[] {
  const until = parseTime(rule.until, start.zone);
  const endMs = Math.min(
    range.endMs,
    until === null ? Infinity : toSeriesWallClockMs(calendar, start, until),
  );
  if (endMs < Math.max(range.startMs, start.wallClockMs)) {
    return [];
  }
  const unboundedRule = rule.clone();
  unboundedRule.until = null;
  const dtstart = formatInstant(start.wallClockMs).replace(/[-:]|\.000/g, '');
  try {
    const series = new RRuleTemporal({
      rruleString: `DTSTART:${dtstart}\nRRULE:${unboundedRule.toString()}`,
      ...RULE_LIMITS,
    });
    const occurrences = series.between(new Date(range.startMs), new Date(endMs), true);
    // RFC 5545 makes DTSTART the first occurrence even when the rule does not produce it.
    return [start.wallClockMs, ...occurrences.map((occurrence) => occurrence.epochMilliseconds)];
  } catch {
    // A rule that is invalid or exceeds RULE_LIMITS keeps its first occurrence and hides no other event.
    return [start.wallClockMs];
  }
}

/** Returns the wall-clock starts that RRULE and RDATE give `master` in `range`, before any exception. */
export function listSeriesStarts(
  calendar: IcsCalendar,
  { component, start }: IcsEvent,
  range: WallClockRange,
): number[] {
  const rules = component
    .getAllProperties('rrule')
    .map((property) => property.getFirstValue())
    .filter((rule) => rule instanceof ICAL.Recur);
  const ruleStarts =
    rules.length === 0
      ? [start.wallClockMs]
      : rules.flatMap((rule) => expandRule(calendar, start, rule, range));
  const addedStarts = readTimes(calendar, component, 'rdate').map((time) =>
    toSeriesWallClockMs(calendar, start, time),
  );
  return [...new Set([...ruleStarts, ...addedStarts])].filter(
    (startMs) => startMs >= range.startMs && startMs <= range.endMs,
  );
}
