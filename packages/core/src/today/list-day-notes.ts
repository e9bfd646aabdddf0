import { listEvents } from '../calendar/list-events.ts';
import type { CoreContext } from '../core-context.ts';
import type { Note } from '../notes/note.ts';
import { formatDate } from '../time/format-date-time.ts';
import { addDays, type LocalDate } from '../time/local-date.ts';
import { getStartOfDay } from '../time/time-zone.ts';
import { getDailyLogId } from './daily-log.ts';

export interface DayNotesQuery {
  date: LocalDate;
  timeZone: string;
  locale: string;
}

export type DayNote = Pick<Note, 'id' | 'title'>;

/** Returns the ways in which a user of `locale` writes `date` as a title. */
function listDateTitles(date: LocalDate, locale: string): string[] {
  const styles = ['numeric', 'paddedNumeric', 'medium', 'long', 'full'] as const;
  return [date, ...styles.map((style) => formatDate(date, locale, style))];
}

/**
 * Returns the notes of the day's events, the notes titled with the date and the notes edited on it,
 * archived ones included. The day's own log is left out, because the page shows it in full.
 */
export async function listDayNotes(
  context: CoreContext,
  { date, timeZone, locale }: DayNotesQuery,
): Promise<DayNote[]> {
  const nextDate = addDays(date, 1);
  const events = await listEvents(context, { startDate: date, endDate: nextDate, timeZone });
  const eventKeys = events.map((event) => event.eventKey);
  return context.database
    .selectFrom('notes')
    .select(['id', 'title'])
    .where((eb) =>
      eb.or([
        eb('eventKey', 'in', eventKeys),
        ...events.map((event) => eb.and({ eventStart: event.start, eventTitle: event.title })),
        eb('title', 'in', listDateTitles(date, locale)),
        eb.and([
          eb('editedAt', '>=', getStartOfDay(date, timeZone)),
          eb('editedAt', '<', getStartOfDay(nextDate, timeZone)),
        ]),
      ]),
    )
    .where('deleted', '=', false)
    .where('kind', '!=', 'template')
    .where('id', '!=', getDailyLogId(date))
    .orderBy('createdAt')
    .execute();
}
