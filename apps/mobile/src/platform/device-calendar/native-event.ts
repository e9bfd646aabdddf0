import {
  getOccurrenceKey,
  UNTITLED_EVENT_TITLE,
  type EventTime,
} from '@planner/core/calendar/calendar-event';
import { DEVICE_KEY_PREFIX, type DeviceEvent } from '@planner/core/calendar/device/device-calendar-store';
import type { NewEventFields } from '@planner/core/calendar/event-change';
import { findMeetingUrl } from '@planner/core/calendar/find-meeting-url';
import { collapseWhitespace } from '@planner/core/text/collapse-whitespace';
import { SECOND_MS } from '@planner/core/time/durations';
import { addDays } from '@planner/core/time/local-date';
import { getStartOfDay, toLocalDateTime } from '@planner/core/time/time-zone';
import type { ExpoCalendarEvent } from 'expo-calendar';

// In EventKit an all-day event runs from midnight to 23:59:59 of its last day, in the device's time zone.

function readBound(date: string | Date, allDay: boolean, timeZone: string): string {
  return allDay ? toLocalDateTime(new Date(date), timeZone).date : new Date(date).toISOString();
}

function readTime({ startDate, endDate, allDay }: ExpoCalendarEvent, timeZone: string): EventTime {
  const start = readBound(startDate, allDay, timeZone);
  if (!allDay) {
    return { allDay, start, end: readBound(endDate, allDay, timeZone) };
  }
  const lastInstant = new Date(Math.max(new Date(endDate).getTime() - 1, new Date(startDate).getTime()));
  return { allDay, start, end: addDays(readBound(lastInstant, allDay, timeZone), 1) };
}

export function toDeviceEvent(event: ExpoCalendarEvent, timeZone: string): DeviceEvent {
  const { id, title, location, notes, url, allDay } = event;
  const key = DEVICE_KEY_PREFIX + id;
  const isOccurrence = Boolean(event.recurrenceRule ?? event.isDetached);
  const originalStart = readBound(event.originalStartDate ?? event.startDate, allDay, timeZone);
  return {
    ...readTime(event, timeZone),
    externalId: id,
    eventKey: isOccurrence ? getOccurrenceKey(key, originalStart) : key,
    seriesKey: isOccurrence ? key : null,
    title: collapseWhitespace(title || '') || UNTITLED_EVENT_TITLE,
    location: location || null,
    description: notes || null,
    meetingUrl: findMeetingUrl([location, notes, url]),
    hasAttendees: Boolean(event.organizer),
    // A device event is moved in the store, never copied.
    alarmMinutes: null,
    hasProviderOnlyData: false,
  };
}

function toNativeTime({ start, end, allDay }: EventTime, timeZone: string) {
  if (!allDay) {
    return { allDay, startDate: new Date(start), endDate: new Date(end) };
  }
  return {
    allDay,
    startDate: new Date(getStartOfDay(start, timeZone)),
    endDate: new Date(Date.parse(getStartOfDay(end, timeZone)) - SECOND_MS),
  };
}

/** Returns only the properties that `fields` changes, so alarms and guests are preserved. */
export function toNativeFields(
  { title, time, location, description, alarmMinutes }: Partial<NewEventFields>,
  timeZone: string,
) {
  return {
    ...(title !== undefined && { title }),
    ...(time !== undefined && toNativeTime(time, timeZone)),
    ...(location !== undefined && { location }),
    ...(description !== undefined && { notes: description ?? '' }),
    ...(alarmMinutes !== undefined && {
      alarms: alarmMinutes.map((minutes) => ({ relativeOffset: -minutes })),
    }),
  };
}
