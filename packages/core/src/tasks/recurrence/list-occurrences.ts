import { addDays, type LocalDate } from '../../time/local-date.ts';
import type { Series } from './get-first-occurrence.ts';
import { getNextOccurrence } from './get-next-occurrence.ts';

interface OccurrenceListQuery extends Series {
  /** Exclusive. By default the list begins with the first occurrence of the series. */
  afterDate?: LocalDate;
  limit: number;
}

/** Returns the next `limit` occurrences, or fewer when the series ends. */
export function listOccurrences({
  repeatRule,
  startDate,
  afterDate = addDays(startDate, -1),
  limit,
}: OccurrenceListQuery): LocalDate[] {
  const dates: LocalDate[] = [];
  while (dates.length < limit) {
    const date = getNextOccurrence({ repeatRule, startDate, afterDate: dates.at(-1) ?? afterDate });
    if (date === null) {
      break;
    }
    dates.push(date);
  }
  return dates;
}
