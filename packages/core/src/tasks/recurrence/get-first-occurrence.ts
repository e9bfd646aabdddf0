import { addDays, type LocalDate } from '../../time/local-date.ts';
import { getNextOccurrence, type OccurrenceQuery } from './get-next-occurrence.ts';

export type Series = Omit<OccurrenceQuery, 'afterDate'>;

/** Returns the first occurrence on or after `startDate`, or null when the rule is unsatisfiable. */
export function getFirstOccurrence({ repeatRule, startDate }: Series): LocalDate | null {
  return getNextOccurrence({ repeatRule, startDate, afterDate: addDays(startDate, -1) });
}
