import { addDays, getWeekdayIndex, type LocalDate } from '../../time/local-date.ts';
import { WEEKDAYS, type Weekday } from './repeat-rule.ts';

/** Returns 0 to 6. */
export function countDaysUntil(weekday: Weekday, fromDate: LocalDate): number {
  return (WEEKDAYS.indexOf(weekday) - getWeekdayIndex(fromDate) + 7) % 7;
}

export function getWeekdayOnOrAfter(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, countDaysUntil(weekday, date));
}

export function getWeekdayAfter(date: LocalDate, weekday: Weekday): LocalDate {
  return addDays(date, countDaysUntil(weekday, date) || 7);
}
