import type { CoreContext } from '../core-context.ts';
import type { LocalDate } from '../time/local-date.ts';
import { getStartOfDay } from '../time/time-zone.ts';
import type { CalendarTables } from './calendar-tables.ts';

export interface DateRange {
  startDate: LocalDate;
  /** Exclusive. */
  endDate: LocalDate;
  timeZone: string;
}

export type EventSummary = Pick<
  CalendarTables['events'],
  'id' | 'eventKey' | 'title' | 'start' | 'end' | 'allDay' | 'location'
> & { calendarName: string; color: string };

/** Returns the events of visible calendars that overlap `range`, ordered by start. */
export function listEvents({ database }: CoreContext, range: DateRange): Promise<EventSummary[]> {
  const startsAt = getStartOfDay(range.startDate, range.timeZone);
  const endsAt = getStartOfDay(range.endDate, range.timeZone);
  return database
    .selectFrom('events')
    .innerJoin('calendars', 'calendars.id', 'events.calendarId')
    .select([
      'events.id',
      'eventKey',
      'title',
      'start',
      'end',
      'allDay',
      'location',
      'name as calendarName',
      'color',
    ])
    .where('visible', '=', true)
    .where((eb) =>
      eb.or([
        eb.and([eb('allDay', '=', true), eb('end', '>', range.startDate), eb('start', '<', range.endDate)]),
        eb.and([eb('allDay', '=', false), eb('end', '>', startsAt), eb('start', '<', endsAt)]),
      ]),
    )
    .orderBy('start')
    .orderBy('title')
    .execute();
}
