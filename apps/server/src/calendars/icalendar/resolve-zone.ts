import { MINUTE_MS, SECOND_MS } from '@planner/core/time/durations';
import { isTimeZone, toInstant, toLocalDateTime } from '@planner/core/time/time-zone';
import ICAL from 'ical.js';
import { findIana, WINDOWS_TO_IANA_MAP } from 'windows-iana';

/** Converts between instants and wall-clock times, which are encoded as if they were UTC. */
export interface Zone {
  toEpochMs: (wallClockMs: number) => number;
  toWallClockMs: (epochMs: number) => number;
}

// Matches "(UTC-05:00) Eastern Time (US & Canada)" and "GMT+0100".
const DISPLAY_NAME_PATTERN = /^\(?(?:UTC|GMT) ?(?:([+-])(\d{1,2})[:.]?(\d{2})?)?\)?\s*(.*)$/;

const MIN_REFERENCE_MS = Date.parse('1000-01-01');
const MAX_REFERENCE_MS = Date.parse('9999-01-01');

function createFixedZone(offsetMs: number): Zone {
  return {
    toEpochMs: (wallClockMs) => wallClockMs - offsetMs,
    toWallClockMs: (epochMs) => epochMs + offsetMs,
  };
}

export const UTC_ZONE = createFixedZone(0);

/** Returns the whole minute whose offset applies to `timeMs`, within the years that the core converts. */
function getReferenceDate(timeMs: number): Date {
  const minuteMs = Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
  return new Date(Math.min(Math.max(minuteMs, MIN_REFERENCE_MS), MAX_REFERENCE_MS));
}

export function createIanaZone(timeZone: string): Zone {
  return {
    toEpochMs(wallClockMs) {
      const reference = getReferenceDate(wallClockMs);
      const text = reference.toISOString();
      const instant = toInstant({ date: text.slice(0, 10), time: text.slice(11, 16) }, timeZone);
      return wallClockMs + instant.getTime() - reference.getTime();
    },
    toWallClockMs(epochMs) {
      const reference = getReferenceDate(epochMs);
      const { date, time } = toLocalDateTime(reference, timeZone);
      return epochMs + Date.parse(`${date}T${time}Z`) - reference.getTime();
    },
  };
}

/** Returns the observance that starts first. Throws when one has no valid DTSTART or TZOFFSETFROM. */
function getFirstObservance(definition: ICAL.Component) {
  const observances = definition.getAllSubcomponents().map((observance) => ({
    start: ICAL.Time.fromDateTimeString(String(observance.getFirstProperty('dtstart')?.jCal[3])),
    previousOffset: ICAL.UtcOffset.fromString(String(observance.getFirstProperty('tzoffsetfrom')?.jCal[3])),
  }));
  return observances.reduce((first, other) => (other.start.compare(first.start) < 0 ? other : first));
}

function createDefinedZone(definition: ICAL.Component): Zone {
  const timezone = new ICAL.Timezone(definition);
  const { start, previousOffset } = getFirstObservance(definition);
  function getOffsetMs(wallClockMs: number): number {
    const time = ICAL.Time.fromJSDate(new Date(wallClockMs), true);
    // ical.js assumes UTC before the first observance.
    return (time.compare(start) < 0 ? previousOffset.toSeconds() : timezone.utcOffset(time)) * SECOND_MS;
  }
  return {
    toEpochMs: (wallClockMs) => wallClockMs - getOffsetMs(wallClockMs),
    toWallClockMs: (epochMs) => epochMs + getOffsetMs(epochMs + getOffsetMs(epochMs)),
  };
}

/** Returns null when the VTIMEZONE of `tzid` is absent, empty or malformed, so that its name is tried. */
function findDefinedZone(tzid: string, calendar: ICAL.Component): Zone | null {
  const definition = calendar
    .getAllSubcomponents('vtimezone')
    .find((zone) => zone.getFirstPropertyValue('tzid') === tzid);
  try {
    return definition === undefined ? null : createDefinedZone(definition);
  } catch {
    return null;
  }
}

function findWindowsZone(windowsName: string): string | undefined {
  // Territory 001 holds each Windows zone's default IANA zone.
  return findIana(windowsName, '001')[0];
}

function getStandardOffsetMs(timeZone: string): number {
  const zone = createIanaZone(timeZone);
  const year = new Date().getUTCFullYear();
  const solsticesMs = [Date.UTC(year, 5, 21), Date.UTC(year, 11, 21)];
  return Math.min(...solsticesMs.map((epochMs) => zone.toWallClockMs(epochMs) - epochMs));
}

/** Resolves an Outlook display name by its region or cities. Its offset alone would ignore DST. */
function resolveDisplayName(displayName: string): Zone | null {
  const match = DISPLAY_NAME_PATTERN.exec(displayName);
  const [, sign, hours = 0, minutes = 0, label = displayName] = match ?? [];
  const offsetMs = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;

  const region = label.replace(/( Standard| Daylight)? Time.*$/, '');
  const citySuffixes = label.split(/[,:;/]/).map((city) => `/${city.trim().replaceAll(' ', '_')}`);
  const ianaNames: string[] = WINDOWS_TO_IANA_MAP.flatMap((entry) => [...entry.iana]);
  const candidates = [
    findWindowsZone(`${region} Standard Time`),
    ...citySuffixes.map((suffix) => ianaNames.find((name) => name.endsWith(suffix))),
  ];
  const timeZone = candidates.find(
    (name) => name && (match === null || getStandardOffsetMs(name) === offsetMs),
  );
  if (timeZone !== undefined) {
    return createIanaZone(timeZone);
  }
  return match && createFixedZone(offsetMs);
}

/** Returns the IANA name in `tzid`, which can have a prefix such as "/mozilla.org/20050126_1/". */
function findIanaName(tzid: string): string | undefined {
  const segments = tzid.split('/');
  return [-3, -2, -1].map((index) => segments.slice(index).join('/')).find(isTimeZone);
}

/** Resolves `tzid` as an IANA name, a VTIMEZONE of `calendar`, a Windows name or a display name. */
export function resolveZone(tzid: string, calendar: ICAL.Component): Zone | null {
  const ianaName = findIanaName(tzid);
  // Intl also accepts ambiguous abbreviations such as "BST", for which a definition is more reliable.
  const definedZone = ianaName?.includes('/') ? null : findDefinedZone(tzid, calendar);
  if (definedZone !== null) {
    return definedZone;
  }
  const timeZone = ianaName ?? findWindowsZone(tzid);
  return timeZone === undefined ? resolveDisplayName(tzid) : createIanaZone(timeZone);
}
