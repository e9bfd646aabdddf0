import type { DateTimeTimeZone, Event, ItemBody } from '@microsoft/microsoft-graph-types';
import { getOccurrenceKey } from '@planner/core/calendar/calendar-event';
import { NEW_EVENT_KEY_PATTERN, type NewEventFields } from '@planner/core/calendar/event-change';
import { UserError } from '@planner/core/user-error';
import { findWindows } from 'windows-iana';
import type { ProviderEvent } from '../calendar-provider.ts';
import { escapeHtmlText } from './escape-html-text.ts';
import { normalizeEventText } from './provider-values.ts';

export type GraphEvent = Event & { id: string; '@odata.etag'?: string; '@removed'?: object };

// Graph returns originalStart only when it is selected.
export const GRAPH_EVENT_FIELDS =
  'id,type,seriesMasterId,originalStart,transactionId,subject,start,end,isAllDay,isCancelled,' +
  'responseStatus,location,body,attendees,isOnlineMeeting,onlineMeeting,' +
  'isReminderOn,reminderMinutesBeforeStart,hasAttachments,sensitivity';

// A line of underscores precedes the joining details in the body of an online meeting.
const MEETING_SEPARATOR = '_'.repeat(40);

function parseTime(time: DateTimeTimeZone | null | undefined, allDay: boolean): string {
  const dateTime = time?.dateTime ?? '';
  // Times are UTC without a suffix. An all-day value is midnight whatever its zone label says.
  return allDay ? dateTime.slice(0, 10) : new Date(`${dateTime}Z`).toISOString();
}

function getEventKey({ id, seriesMasterId, originalStart, transactionId }: GraphEvent): string {
  if (seriesMasterId) {
    return originalStart ? getOccurrenceKey(seriesMasterId, new Date(originalStart).toISOString()) : id;
  }
  return transactionId && NEW_EVENT_KEY_PATTERN.test(transactionId) ? transactionId : id;
}

export function isGraphEventVisible(event: GraphEvent): boolean {
  return !event['@removed'] && !event.isCancelled && event.responseStatus?.response !== 'declined';
}

export function parseGraphEvent(event: GraphEvent): ProviderEvent {
  const allDay = event.isAllDay ?? false;
  const bodyText = event.body?.content ?? '';
  return {
    externalId: event.id,
    eventKey: getEventKey(event),
    seriesKey: event.seriesMasterId ?? null,
    etag: event['@odata.etag'] ?? null,
    start: parseTime(event.start, allDay),
    end: parseTime(event.end, allDay),
    allDay,
    hasAttendees: Boolean(event.attendees?.length),
    alarmMinutes: event.isReminderOn ? [event.reminderMinutesBeforeStart ?? 0] : [],
    hasProviderOnlyData: Boolean(event.hasAttachments) || (event.sensitivity ?? 'normal') !== 'normal',
    ...normalizeEventText({
      title: event.subject,
      location: event.location?.displayName,
      description: event.isOnlineMeeting ? bodyText.split(MEETING_SEPARATOR)[0] : bodyText,
      meetingUrl: event.onlineMeeting?.joinUrl,
    }),
  };
}

function formatReminder(alarmMinutes: number[]): Event {
  if (new Set(alarmMinutes).size > 1 || alarmMinutes.some((minutes) => minutes < 0)) {
    throw new UserError('Outlook can keep only one alert, before an event starts.');
  }
  return { isReminderOn: alarmMinutes.length > 0, reminderMinutesBeforeStart: alarmMinutes[0] };
}

/** Returns a request body that holds only `fields`. */
export function formatGraphEvent(
  { title, time, location, description, alarmMinutes }: Partial<NewEventFields>,
  timeZone: string,
): Event {
  // Graph accepts every Windows zone name but only some IANA names.
  const formatTime = (value: string): DateTimeTimeZone =>
    time?.allDay
      ? { dateTime: `${value}T00:00:00`, timeZone: findWindows(timeZone)[0] ?? 'UTC' }
      : { dateTime: value.slice(0, -1), timeZone: 'UTC' };
  return {
    subject: title,
    ...(alarmMinutes && formatReminder(alarmMinutes)),
    ...(time && { isAllDay: time.allDay, start: formatTime(time.start), end: formatTime(time.end) }),
    ...(location !== undefined && { location: { displayName: location ?? '' } }),
    ...(description !== undefined && { body: { contentType: 'text', content: description ?? '' } }),
  };
}

/** Replaces the text above the joining details in `currentHtml`. Removing those disables the meeting. */
export function formatOnlineMeetingBody(currentHtml: string, description: string): ItemBody {
  const separatorIndex = currentHtml.indexOf(MEETING_SEPARATOR);
  const detailsIndex = currentHtml.lastIndexOf('<div', separatorIndex);
  if (separatorIndex === -1 || detailsIndex === -1) {
    throw new UserError('Edit this description in Outlook, so that the meeting link keeps working.');
  }
  const descriptionHtml = escapeHtmlText(description).replaceAll('\n', '<br>');
  return {
    contentType: 'html',
    content: `<html><body><div>${descriptionHtml}</div>${currentHtml.slice(detailsIndex)}`,
  };
}
