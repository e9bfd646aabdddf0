import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import type { CalendarEvent } from './calendar-event.ts';

type ComparableEvent = Pick<CalendarEvent, 'calendarId' | 'title' | 'start' | 'end'> & { writable: boolean };

function getMeetingKey({ start, end, title }: ComparableEvent): string {
  return `${start}/${end}/${collapseWhitespace(title).toLowerCase()}`;
}

function isPreferredCopy(event: ComparableEvent, other: ComparableEvent): boolean {
  // Comparing ids makes every device choose the same copy, and so the same event note.
  return event.writable === other.writable ? event.calendarId < other.calendarId : event.writable;
}

/**
 * Keeps one copy, preferably a writable one, of a meeting that has the same title, start and end in
 * several calendars. Equal events within one calendar are distinct. The order is preserved.
 */
export function removeDuplicateEvents<Event extends ComparableEvent>(events: Event[]): Event[] {
  const preferredCopies = new Map<string, Event>();
  for (const event of events) {
    const meetingKey = getMeetingKey(event);
    const other = preferredCopies.get(meetingKey);
    if (other === undefined || isPreferredCopy(event, other)) {
      preferredCopies.set(meetingKey, event);
    }
  }
  return events.filter((event) => preferredCopies.get(getMeetingKey(event))?.calendarId === event.calendarId);
}
