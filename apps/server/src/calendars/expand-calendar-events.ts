import { filterEventsInRange, type DateRange } from '@planner/core/calendar/date-range';
import { listOccurrences, type Occurrence } from './icalendar/list-occurrences.ts';
import { normalizeLines } from './icalendar/normalize-lines.ts';
import { getParameter, parseCalendars } from './icalendar/parse-calendars.ts';
import { toExpandedEvent, type ExpandedEvent } from './icalendar/to-expanded-event.ts';

function normalizeAddress(address: string): string {
  return address.toLowerCase().replace(/^mailto:/, '');
}

function isDeclined({ source }: Occurrence, ownAddresses: string[]): boolean {
  return (
    source.component
      .getAllProperties('attendee')
      .filter((attendee) => getParameter(attendee, 'partstat') === 'DECLINED')
      // iCloud writes a principal path as the value and the address in the EMAIL parameter.
      .flatMap((attendee) => [String(attendee.getFirstValue()), getParameter(attendee, 'email') ?? ''])
      .some((address) => ownAddresses.map(normalizeAddress).includes(normalizeAddress(address)))
  );
}

/**
 * Returns the occurrences in `icsText` that overlap `range`, ordered by start. It omits those that are
 * cancelled or that one of `ownAddresses` declined. Throws IcsSyntaxError when `icsText` cannot be parsed.
 */
export function expandCalendarEvents(
  icsText: string,
  range: DateRange,
  ownAddresses: string[] = [],
): ExpandedEvent[] {
  const occurrences = parseCalendars(normalizeLines(icsText), range.timeZone).flatMap((calendar) =>
    listOccurrences(calendar, range),
  );
  return filterEventsInRange(occurrences, range)
    .filter((occurrence) => !isDeclined(occurrence, ownAddresses))
    .map(toExpandedEvent)
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
}
