import type { EventFields, NewEventFields } from '@planner/core/calendar/event-change';
import { addDays } from '@planner/core/time/local-date';
import { UserError } from '@planner/core/user-error';
import ICAL from 'ical.js';
import { ProviderError } from '../provider-error.ts';
import { createAlarm } from './alarms.ts';
import { formatInstant, formatLocalDate } from './ics-time.ts';
import { isRangeOverride, listOccurrences, type Occurrence } from './list-occurrences.ts';
import { getParameter, getText, parseCalendars, type IcsCalendar } from './parse-calendars.ts';
import type { IcsEvent } from './read-event.ts';
import { UTC_ZONE } from './resolve-zone.ts';
import { toExpandedEvent, type ExpandedEvent } from './to-expanded-event.ts';

/** Selects one occurrence in a calendar object. `start` tells where in a series to look. */
export interface OccurrenceQuery {
  eventKey: string;
  start: string;
  timeZone: string;
}

const RECURRENCE_PROPERTIES = ['rrule', 'rdate', 'exrule', 'exdate', 'recurrence-id'];

// RFC 5545 allows no control character in text except the tab and the escaped line feed.
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n]/gu;

function findOccurrence(calendar: IcsCalendar, { eventKey, start, timeZone }: OccurrenceQuery): Occurrence {
  const startDate = start.slice(0, 10);
  const occurrences = listOccurrences(calendar, { startDate, endDate: addDays(startDate, 1), timeZone });
  const occurrence = occurrences.find((candidate) => candidate.eventKey === eventKey);
  if (occurrence === undefined) {
    throw new ProviderError('notFound', 'missingOccurrence');
  }
  if (!occurrence.isGenerated && isRangeOverride(occurrence.source)) {
    throw new UserError('Changing this event would change later ones too. Edit it in the Calendar app.');
  }
  return occurrence;
}

/** Returns a property that has the value type and zone of the DTSTART of `event`. */
function createTimeProperty(
  name: string,
  { component, start }: IcsEvent,
  wallClockMs: number,
): ICAL.Property {
  const startProperty = component.getFirstProperty('dtstart');
  if (startProperty?.type === 'date') {
    return new ICAL.Property([name, {}, 'date', formatLocalDate(wallClockMs)]);
  }
  const tzid = getParameter(startProperty, 'tzid');
  const value = formatInstant(wallClockMs).slice(0, 19) + (start.zone === UTC_ZONE ? 'Z' : '');
  return new ICAL.Property([name, tzid === null ? {} : { tzid }, 'date-time', value]);
}

/** Keeps the TZID of `previous` unless the instant is ambiguous there, in the hour that DST repeats. */
function createInstantProperty(name: string, instant: string, previous: IcsEvent | null): ICAL.Property {
  if (
    previous !== null &&
    !previous.start.isDate &&
    getParameter(previous.component.getFirstProperty('dtstart'), 'tzid')
  ) {
    const wallClockMs = previous.start.zone.toWallClockMs(Date.parse(instant));
    if (previous.start.zone.toEpochMs(wallClockMs) === Date.parse(instant)) {
      return createTimeProperty(name, previous, wallClockMs);
    }
  }
  return new ICAL.Property([name, {}, 'date-time', `${instant.slice(0, 19)}Z`]);
}

function setTime(
  component: ICAL.Component,
  time: Pick<Occurrence, 'start' | 'end' | 'allDay'>,
  previous: IcsEvent | null,
): void {
  const properties = Object.entries({ dtstart: time.start, dtend: time.end }).map(([name, value]) =>
    time.allDay ? new ICAL.Property([name, {}, 'date', value]) : createInstantProperty(name, value, previous),
  );
  for (const name of ['dtstart', 'dtend', 'duration', 'x-microsoft-cdo-alldayevent']) {
    component.removeAllProperties(name);
  }
  properties.forEach((property) => component.addProperty(property));
}

function setText(component: ICAL.Component, { title, location, description }: Partial<EventFields>): void {
  for (const [name, value] of Object.entries({ summary: title, location, description })) {
    if (value !== undefined) {
      component.removeAllProperties(name);
    }
    if (value) {
      component.addPropertyWithValue(name, value.replace(CONTROL_CHARACTER_PATTERN, ''));
    }
  }
  if (location !== undefined) {
    // Apple Calendar would keep showing the previous location's map.
    component.removeAllProperties('x-apple-structured-location');
  }
}

function markRevised(component: ICAL.Component, now: Date): void {
  component.updatePropertyWithValue('sequence', Number(getText(component, 'sequence')) + 1);
  component.updatePropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
  component.updatePropertyWithValue('last-modified', ICAL.Time.fromJSDate(now, true));
}

/** Returns the VEVENT that describes only `occurrence`, adding an override when there is none. */
function detachOccurrence(calendar: IcsCalendar, occurrence: Occurrence): ICAL.Component {
  const { source, isGenerated, recurrence } = occurrence;
  if (!isGenerated || recurrence === null) {
    return source.component;
  }
  const override = new ICAL.Component(structuredClone(source.component.jCal));
  RECURRENCE_PROPERTIES.forEach((name) => override.removeAllProperties(name));
  override.addProperty(createTimeProperty('recurrence-id', recurrence.master, recurrence.originalStartMs));
  setTime(override, occurrence, source);
  return calendar.component.addSubcomponent(override);
}

export function createCalendarObject(uid: string, fields: NewEventFields, now: Date): string {
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', uid);
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
  setTime(event, fields.time, null);
  setText(event, fields);
  fields.alarmMinutes?.forEach((minutes) => event.addSubcomponent(createAlarm(minutes)));
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Daily Planner Notes//EN');
  calendar.addSubcomponent(event);
  return ICAL.stringify(calendar.jCal);
}

export function readOccurrence(icsText: string, query: OccurrenceQuery): ExpandedEvent {
  const [calendar] = parseCalendars(icsText, query.timeZone);
  return toExpandedEvent(findOccurrence(calendar, query));
}

/** Returns `icsText` with `fields` applied to one occurrence. Every other property is preserved. */
export function updateOccurrence(
  icsText: string,
  query: OccurrenceQuery,
  fields: Partial<EventFields>,
  now: Date,
): string {
  const [calendar] = parseCalendars(icsText, query.timeZone);
  const occurrence = findOccurrence(calendar, query);
  const component = detachOccurrence(calendar, occurrence);
  if (fields.time !== undefined) {
    setTime(component, fields.time, occurrence.source);
  }
  setText(component, fields);
  markRevised(component, now);
  return ICAL.stringify(calendar.component.jCal);
}

/** Returns `icsText` without one occurrence, or null when no VEVENT remains. */
export function removeOccurrence(icsText: string, query: OccurrenceQuery, now: Date): string | null {
  const [calendar] = parseCalendars(icsText, query.timeZone);
  const { source, isGenerated, recurrence } = findOccurrence(calendar, query);
  if (!isGenerated) {
    calendar.component.removeSubcomponent(source.component);
  }
  if (recurrence !== null) {
    const { master, originalStartMs } = recurrence;
    master.component.addProperty(createTimeProperty('exdate', master, originalStartMs));
    markRevised(master.component, now);
  }
  return calendar.component.getFirstSubcomponent('vevent') && ICAL.stringify(calendar.component.jCal);
}
