import { addDays, type LocalDate } from '../time/local-date.ts';
import { getWeekdayAfter } from './recurrence/weekday-dates.ts';

/** Returns the due dates that a menu offers before its date picker. */
export function listDateShortcuts(today: LocalDate): { name: string; date: LocalDate }[] {
  const saturday = getWeekdayAfter(today, 'SA');
  const monday = getWeekdayAfter(today, 'MO');
  return [
    { name: 'Today', date: today },
    { name: 'Tomorrow', date: addDays(today, 1) },
    { name: saturday < monday ? 'This weekend' : 'Next weekend', date: saturday },
    { name: 'Next week', date: monday },
  ];
}
