import { DAY_MS, HOUR_MS, SECOND_MS } from '@planner/core/time/durations';
import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { formatInstant, getEpochMs, parseTime, readTimes, type IcsTime } from './ics-time.ts';
import type { IcsCalendar } from './parse-calendars.ts';
import type { IcsEvent } from './read-event.ts';
import { UTC_ZONE } from './resolve-zone.ts';

// These bound the work that one invitation, such as FREQ=SECONDLY, can cause.
const RULE_LIMITS = { maxIterations: 20_000, maxCandidateEvaluations: 50_000 };

// The offset of New Zealand in summer.
const MAX_UTC_OFFSET_MS = 13 * HOUR_MS;

/** Inclusive wall-clock bounds. */
export interface WallClockRange {
  startMs: number;
  endMs: number;
}

function getMidnightMs(wallClockMs: number): number {
  return Math.floor(wallClockMs / DAY_MS) * DAY_MS;
}

/** Returns the day whose first or last second is `epochMs`. Outlook and Google write local days this way. */
function getLocalDayMs(calendar: IcsCalendar, epochMs: number): number {
  const secondOfDayMs = new Date(epochMs).getUTCSeconds() === 59 ? DAY_MS - SECOND_MS : 0;
  const localTimesMs = calendar.declaredTzids.map((tzid) => calendar.getZone(tzid).toWallClockMs(epochMs));
  const matchingTimeMs = [epochMs, ...localTimesMs].find(
    (timeMs) => timeMs - getMidnightMs(timeMs) === secondOfDayMs,
  );
  return getMidnightMs(matchingTimeMs ?? localTimesMs[0] ?? epochMs - secondOfDayMs + MAX_UTC_OFFSET_MS);
}

/** Converts a RECURRENCE-ID, EXDATE, RDATE or UNTIL to the zone and value type of `seriesStart`. */
export function toSeriesWallClockMs(calendar: IcsCalendar, seriesStart: IcsTime, time: IcsTime): number {
  if (seriesStart.isDate) {
    return time.zone === UTC_ZONE
      ? getLocalDayMs(calendar, time.wallClockMs)
      : getMidnightMs(time.wallClockMs);
  }
  if (time.isDate) {
    return time.wallClockMs + seriesStart.wallClockMs - getMidnightMs(seriesStart.wallClockMs);
  }
  const isInSeriesZone = time.zone === seriesStart.zone || time.zone === calendar.getZone(null);
  return isInSeriesZone ? time.wallClockMs : seriesStart.zone.toWallClockMs(getEpochMs(time));
}

/**
 * Expands in wall-clock time, which keeps the time of day across DST changes in any kind of zone.
 * Returns null when the rule ends before `start` or `range`.
 */
function expandRule(
  calendar: IcsCalendar,
  start: IcsTime,
  rule: ICAL.Property,
  range: WallClockRange,
): number[] | null {
  // ICAL.Recur would drop RSCALE and SKIP, so the parts are read from the jCal value.
  const { until: untilText, ...parts } = rule.jCal[3] as Record<string, unknown>;
  const until = parseTime(untilText, start.zone);
  const endMs = Math.min(
    range.endMs,
    until === null ? Infinity : toSeriesWallClockMs(calendar, start, until),
  );
  if (endMs < Math.max(range.startMs, start.wallClockMs)) {
    return null;
  }
  const dtstart = formatInstant(start.wallClockMs).replace(/[-:]|\.000/g, '');
  try {
    const ruleLine = new ICAL.Property(['rrule', {}, 'recur', parts]).toICALString();
    const series = new RRuleTemporal({ rruleString: `DTSTART:${dtstart}\n${ruleLine}`, ...RULE_LIMITS });
    const occurrences = series.between(new Date(range.startMs), new Date(endMs), true);
    return occurrences.map((occurrence) => occurrence.epochMilliseconds);
  } catch {
    // A rule that is invalid or exceeds RULE_LIMITS must not hide the other events.
    return [];
  }
}

/** Returns the wall-clock starts that RRULE, RDATE and EXRULE give `master` in `range`. */
export function listSeriesStarts(
  calendar: IcsCalendar,
  { component, start }: IcsEvent,
  range: WallClockRange,
): number[] {
  const expandRules = (name: string) =>
    component.getAllProperties(name).map((rule) => expandRule(calendar, start, rule, range));
  const ruleResults = expandRules('rrule');
  const hasEnded = ruleResults.length > 0 && ruleResults.every((starts) => starts === null);
  // RFC 5545 makes DTSTART the first occurrence even when no rule produces it.
  const ruleStarts = hasEnded ? [] : [start.wallClockMs, ...ruleResults.flatMap((starts) => starts ?? [])];
  const addedStarts = readTimes(calendar, component, 'rdate').map((time) =>
    toSeriesWallClockMs(calendar, start, time),
  );
  const excludedStarts = new Set(expandRules('exrule').flat());
  return [...new Set([...ruleStarts, ...addedStarts])].filter(
    (startMs) => startMs >= range.startMs && startMs <= range.endMs && !excludedStarts.has(startMs),
  );
}
