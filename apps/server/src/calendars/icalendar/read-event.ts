import type { EventTime } from '@planner/core/calendar/calendar-event';
import { DAY_MS, SECOND_MS } from '@planner/core/time/durations';
import type ICAL from 'ical.js';
import {
  formatInstant,
  formatLocalDate,
  getEpochMs,
  parseDuration,
  parseTime,
  readTimes,
  type IcsTime,
} from './ics-time.ts';
import { getParameter, getText, type IcsCalendar } from './parse-calendars.ts';

// Instants and dates are compared as strings, which requires four-digit years.
const MIN_TIME_MS = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIME_MS = Date.parse('9999-12-31T23:59:59Z');

/** A VEVENT: a single event, the master of a series, or an override of one occurrence. */
export interface IcsEvent {
  component: ICAL.Component;
  uid: string;
  sequence: number;
  start: IcsTime;
  recurrenceId: IcsTime | null;
  /** Calendar days follow the wall clock across a DST change; `exactMs` does not. */
  duration: { dayCount: number; exactMs: number };
}

/** `durationText` applies only when `end` is null. */
function getDuration(start: IcsTime, end: IcsTime | null, durationText: string): IcsEvent['duration'] {
  if (end !== null) {
    return start.isDate
      ? { dayCount: Math.ceil((end.wallClockMs - start.wallClockMs) / DAY_MS), exactMs: 0 }
      : { dayCount: 0, exactMs: Math.max(getEpochMs(end) - getEpochMs(start), 0) };
  }
  const duration = parseDuration(durationText);
  if (duration === null || duration.isNegative) {
    return { dayCount: 0, exactMs: 0 };
  }
  const dayCount = duration.weeks * 7 + duration.days;
  return { dayCount, exactMs: duration.toSeconds() * SECOND_MS - dayCount * DAY_MS };
}

/** Returns null when `component` has no valid DTSTART. `index` identifies an event that lacks a UID. */
export function readEvent(calendar: IcsCalendar, component: ICAL.Component, index: number): IcsEvent | null {
  const [recurrenceId = null] = readTimes(calendar, component, 'recurrence-id');
  const [writtenStart = recurrenceId] = readTimes(calendar, component, 'dtstart');
  if (writtenStart === null) {
    return null;
  }
  // Outlook can write an all-day event as local midnights with this flag.
  const isFlaggedAllDay =
    getText(component, 'x-microsoft-cdo-alldayevent') === 'TRUE' && writtenStart.wallClockMs % DAY_MS === 0;
  const start = { ...writtenStart, isDate: writtenStart.isDate || isFlaggedAllDay };
  const [end = null] = readTimes(calendar, component, 'dtend');
  return {
    component,
    uid: getText(component, 'uid') || `event-${index}`,
    sequence: Number(getText(component, 'sequence')) || 0,
    start,
    recurrenceId,
    duration: getDuration(start, end, String(component.getFirstProperty('duration')?.jCal[3])),
  };
}

export function isRecurring({ component }: IcsEvent): boolean {
  return component.hasProperty('rrule') || component.hasProperty('rdate');
}

/** Returns the RDATE values of type PERIOD, each of which has its own duration. */
export function readPeriods(
  calendar: IcsCalendar,
  { component }: IcsEvent,
): Pick<IcsEvent, 'start' | 'duration'>[] {
  const properties = component.getAllProperties('rdate').filter(({ type }) => type === 'period');
  return properties.flatMap((property) => {
    const zone = calendar.getZone(getParameter(property, 'tzid'));
    const periods = property.jCal.slice(3) as [string, string][];
    return periods.flatMap(([startText, endOrDuration]) => {
      const start = parseTime(startText, zone);
      return start
        ? { start, duration: getDuration(start, parseTime(endOrDuration, zone), endOrDuration) }
        : [];
    });
  });
}

function clampTimeMs(timeMs: number): number {
  return Math.min(Math.max(timeMs, MIN_TIME_MS), MAX_TIME_MS);
}

/** Returns the bounds of the occurrence of `event` that starts at `wallClockMs` in the event's zone. */
export function getOccurrenceTime({ start, duration }: IcsEvent, wallClockMs: number): EventTime {
  if (start.isDate) {
    const dayCount = Math.max(duration.dayCount + Math.ceil(duration.exactMs / DAY_MS), 1);
    return {
      allDay: true,
      start: formatLocalDate(clampTimeMs(wallClockMs)),
      end: formatLocalDate(clampTimeMs(wallClockMs + dayCount * DAY_MS)),
    };
  }
  const endMs = start.zone.toEpochMs(wallClockMs + duration.dayCount * DAY_MS) + duration.exactMs;
  return {
    allDay: false,
    start: formatInstant(clampTimeMs(start.zone.toEpochMs(wallClockMs))),
    end: formatInstant(clampTimeMs(endMs)),
  };
}
