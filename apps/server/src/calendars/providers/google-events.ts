import type { calendar_v3 } from '@googleapis/calendar';
import { getOccurrenceKey } from '@planner/core/calendar/calendar-event';
import type { NewEventFields } from '@planner/core/calendar/event-change';
import { UserError } from '@planner/core/user-error';
import type { ProviderEvent } from '../calendar-provider.ts';
import { formatGoogleDescription, parseGoogleDescription } from './google-description.ts';
import { normalizeEventText } from './provider-values.ts';

export type GoogleEvent = calendar_v3.Schema$Event;
type GoogleTime = calendar_v3.Schema$EventDateTime;

// Google truncates a longer description without an error.
const MAX_DESCRIPTION_LENGTH = 8192;
const MAX_ALARM_COUNT = 5;
const MAX_ALARM_MINUTES = 4 * 7 * 24 * 60;
const PRIVATE_VISIBILITIES = ['private', 'confidential'];

function parseTime(time: GoogleTime | undefined): string {
  return time?.date ?? new Date(time?.dateTime ?? '').toISOString();
}

function parseAlarmMinutes({ reminders }: GoogleEvent): number[] | null {
  return reminders?.useDefault ? null : (reminders?.overrides ?? []).flatMap(({ minutes }) => minutes ?? []);
}

function formatReminders(alarmMinutes: number[]): GoogleEvent['reminders'] {
  const overrides = [...new Set(alarmMinutes)].map((minutes) => ({ method: 'popup', minutes }));
  if (
    overrides.length > MAX_ALARM_COUNT ||
    alarmMinutes.some((minutes) => minutes < 0 || minutes > MAX_ALARM_MINUTES)
  ) {
    throw new UserError(
      'Google Calendar can keep up to five alerts, in the four weeks before an event starts.',
    );
  }
  return { useDefault: false, overrides };
}

export function isGoogleEventVisible(event: GoogleEvent): boolean {
  const isDeclined = event.attendees?.some(
    ({ self, responseStatus }) => self && responseStatus === 'declined',
  );
  return event.status !== 'cancelled' && event.eventType !== 'workingLocation' && !isDeclined;
}

export function parseGoogleEvent(event: GoogleEvent): ProviderEvent {
  const externalId = event.id ?? '';
  const seriesKey = event.recurringEventId ?? null;
  const videoEntryPoint = event.conferenceData?.entryPoints?.find(
    (entry) => entry.entryPointType === 'video',
  );
  return {
    externalId,
    eventKey:
      seriesKey === null ? externalId : getOccurrenceKey(seriesKey, parseTime(event.originalStartTime)),
    seriesKey,
    etag: event.etag ?? null,
    start: parseTime(event.start),
    end: parseTime(event.end),
    allDay: Boolean(event.start?.date),
    hasAttendees: Boolean(event.attendees?.length),
    alarmMinutes: parseAlarmMinutes(event),
    hasProviderOnlyData:
      Boolean(event.attachments?.length) || PRIVATE_VISIBILITIES.includes(event.visibility ?? ''),
    ...normalizeEventText({
      title: event.summary,
      location: event.location,
      description: parseGoogleDescription(event.description ?? ''),
      meetingUrl: videoEntryPoint?.uri ?? event.hangoutLink,
    }),
  };
}

/** Returns a request body that holds only `fields`. */
export function formatGoogleEvent(fields: Partial<NewEventFields>, timeZone: string): GoogleEvent {
  const { title, time, location, alarmMinutes } = fields;
  const description = fields.description && formatGoogleDescription(fields.description);
  if (description && description.length > MAX_DESCRIPTION_LENGTH) {
    throw new UserError(
      `Google Calendar allows a description of up to ${MAX_DESCRIPTION_LENGTH} characters.`,
    );
  }
  // PATCH merges nested objects, so the unused representation must be cleared.
  const formatTime = (value: string): GoogleTime =>
    time?.allDay
      ? { date: value, dateTime: null, timeZone: null }
      : { date: null, dateTime: value, timeZone };
  return {
    summary: title,
    location,
    description,
    reminders: alarmMinutes && formatReminders(alarmMinutes),
    ...(time && { start: formatTime(time.start), end: formatTime(time.end) }),
  };
}
