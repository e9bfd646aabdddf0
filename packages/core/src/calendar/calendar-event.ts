import { type } from 'arktype';
import { createDeterministicId } from '../sync/create-deterministic-id.ts';

export const calendarEventSchema = type({
  id: 'string',
  calendarId: 'string',
  /** Addresses the event at its provider. */
  externalId: 'string',
  /** Identifies one occurrence across moves, resyncs and reconnections. */
  eventKey: 'string',
  /** Shared by the occurrences of a recurring event. */
  seriesKey: 'string | null',
  etag: 'string | null',
  title: 'string',
  /** An Instant, or a LocalDate when `allDay`. */
  start: 'string',
  /** Exclusive. An Instant, or a LocalDate when `allDay`. */
  end: 'string',
  allDay: 'boolean',
  location: 'string | null',
  meetingUrl: 'string | null',
  /** Plain text. */
  description: 'string | null',
  hasAttendees: 'boolean',
  /** Minutes from each alarm to the start. Null when the provider does not list them. */
  alarmMinutes: 'number[] | null',
  /** True when the event has attachments or is private, which a copy would lose. */
  hasProviderOnlyData: 'boolean',
});
export type CalendarEvent = typeof calendarEventSchema.infer;
export type EventTime = Pick<CalendarEvent, 'start' | 'end' | 'allDay'>;

export const UNTITLED_EVENT_TITLE = '(No title)';

/** The app and the server derive the same id, so a new event keeps its id when the provider accepts it. */
export function getEventId(calendarId: string, eventKey: string): string {
  return createDeterministicId('event', `${calendarId}/${eventKey}`);
}

/** `originalStart` is the start that the series gives the occurrence, before any move. */
export function getOccurrenceKey(seriesKey: string, originalStart: string): string {
  return `${seriesKey}/${originalStart}`;
}
