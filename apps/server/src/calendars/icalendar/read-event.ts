import type { EventTime } from '@planner/core/calendar/calendar-event';
import { DAY_MS, SECOND_MS } from '@planner/core/time/durations';
import type ICAL from 'ical.js';
import {
  formatInstant,
  formatLocalDate,
  getEpochMs,
  parseDuration,
  readTimes,
  type IcsTime,
} from './ics-time.ts';
import { getText, type IcsCalendar } from './parse-calendars.ts';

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

function readDuration(
  component: ICAL.Component,
  start: IcsTime,
  end: IcsTime | undefined,
): IcsEvent['duration'] {
  if (end !== undefined) {
    return start.isDate
      ? { dayCount: Math.ceil((end.wallClockMs - start.wallClockMs) / DAY_MS), exactMs: 0 }
      : { dayCount: 0, exactMs: Math.max(getEpochMs(end) - getEpochMs(start), 0) };
  }
  const duration = parseDuration(String(component.getFirstProperty('duration')?.jCal[3]));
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
  return {
    component,
    uid: getText(component, 'uid') || `event-${index}`,
    sequence: Number(getText(component, 'sequence')) || 0,
    start,
    recurrenceId,
    duration: readDuration(component, start, readTimes(calendar, component, 'dtend')[0]),
  };
}

/** Returns the bounds of the occurrence of `event` that starts at `wallClockMs` in the event's zone. */
export function getOccurrenceTime({ start, duration }: IcsEvent, wallClockMs: number): EventTime {
  if (start.isDate) {
    const dayCount = Math.max(duration.dayCount + Math.ceil(duration.exactMs / DAY_MS), 1);
    return {
      allDay: true,
      start: formatLocalDate(wallClockMs),
      end: formatLocalDate(wallClockMs + dayCount * DAY_MS),
    };
  }
  return {
    allDay: false,
    start: formatInstant(start.zone.toEpochMs(wallClockMs)),
    end: formatInstant(start.zone.toEpochMs(wallClockMs + duration.dayCount * DAY_MS) + duration.exactMs),
  };
}
