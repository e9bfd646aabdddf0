import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { addDays } from '../time/local-date.ts';
import type { CalendarEvent } from './calendar-event.ts';
import { filterEventsInRange, type DateRange } from './date-range.ts';

export type { DateRange };

export type EventSummary = Pick<
  CalendarEvent,
  'id' | 'calendarId' | 'eventKey' | 'title' | 'start' | 'end' | 'allDay' | 'location' | 'meetingUrl'
> & { calendarName: string; color: string; writable: boolean; isPending: boolean };

/** The values of the generated column events.maxDurationDays, which is null for longer events. */
const DURATION_BUCKETS_DAYS = [1, 14, 180];

export const isPendingColumn = sql<boolean>`events.id in (select eventId from eventChanges)`.as('isPending');

/** Returns the events of visible calendars that overlap `range`, ordered by start. */
export async function listEvents({ database }: CoreContext, range: DateRange): Promise<EventSummary[]> {
  // One day of margin covers every UTC offset.
  const lowerBound = addDays(range.startDate, -1);
  const upperBound = addDays(range.endDate, 1);
  const candidates = await database
    .selectFrom('events')
    .innerJoin('calendars', 'calendars.id', 'events.calendarId')
    .select(['events.id', 'calendarId', 'eventKey', 'title', 'start', 'end', 'allDay', 'location'])
    .select(['meetingUrl', 'name as calendarName', 'color', 'writable', isPendingColumn])
    // A maximum duration bounds `start` on both sides, so each bucket is one short index scan.
    .where((eb) =>
      eb.or([
        ...DURATION_BUCKETS_DAYS.map((dayCount) =>
          eb('maxDurationDays', '=', dayCount).and(
            eb.between('start', addDays(lowerBound, -dayCount), upperBound),
          ),
        ),
        eb('maxDurationDays', 'is', null).and('start', '<=', upperBound),
      ]),
    )
    .where('end', '>=', lowerBound)
    .where('visible', '=', true)
    .orderBy('start')
    .orderBy('title')
    .execute();
  return filterEventsInRange(candidates, range);
}
