import ICAL from 'ical.js';
import { getParameter, type IcsCalendar } from './parse-calendars.ts';
import { UTC_ZONE, type Zone } from './resolve-zone.ts';

/** A DATE or DATE-TIME value. ical.js treats a TZID without a VTIMEZONE as floating, so its Time is not used. */
export interface IcsTime {
  /** The written date and time, encoded as if they were UTC. */
  wallClockMs: number;
  isDate: boolean;
  zone: Zone;
}

const JCAL_TIME_PATTERN = /^(\d{4}-\d{2}-\d{2})(?:T(\d{2}:\d{2}(?::\d{2})?):?(Z)?)?/;

// The digit limits keep an event's end within the range of Date.
const DURATION_PATTERN = /^[+-]?P(\d{1,5}[WD]|T?\d{1,7}[HMS]){1,5}$/;

export function parseDuration(text: string): ICAL.Duration | null {
  return DURATION_PATTERN.test(text) ? ICAL.Duration.fromString(text) : null;
}

/** Parses a jCal value such as "2027-03-08T09:00:00". Returns null when it is not a date. */
export function parseTime(value: unknown, localZone: Zone): IcsTime | null {
  const [, date, time, utcSuffix] = JCAL_TIME_PATTERN.exec(String(value)) ?? [];
  const wallClockMs = Date.parse(`${date}T${time ?? '00:00'}Z`);
  if (date === undefined || Number.isNaN(wallClockMs)) {
    return null;
  }
  return { wallClockMs, isDate: time === undefined, zone: utcSuffix ? UTC_ZONE : localZone };
}

/** Returns every value of every property called `name`. A PERIOD yields its start. */
export function readTimes(calendar: IcsCalendar, event: ICAL.Component, name: string): IcsTime[] {
  return event.getAllProperties(name).flatMap((property) => {
    const zone = calendar.getZone(getParameter(property, 'tzid'));
    // A jCal property is [name, parameters, type, ...values].
    return property.jCal.slice(3).flatMap((value) => parseTime(value, zone) ?? []);
  });
}

export function getEpochMs({ wallClockMs, zone }: IcsTime): number {
  return zone.toEpochMs(wallClockMs);
}

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function formatLocalDate(wallClockMs: number): string {
  return formatInstant(wallClockMs).slice(0, 10);
}
