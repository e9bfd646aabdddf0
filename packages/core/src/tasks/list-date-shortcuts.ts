import { addDays, getWeekdayIndex, type LocalDate } from '../time/local-date.ts';
import { WEEKDAYS, type Weekday } from './recurrence/repeat-rule.ts';

function getNextWeekday(today: LocalDate, weekday: Weekday): LocalDate {
  return addDays(today, ((WEEKDAYS.indexOf(weekday) - getWeekdayIndex(today) + 6) % 7) + 1);
}

/** Returns the due dates that a menu offers before its date picker. */
export function listDateShortcuts(today: LocalDate): { name: string; date: LocalDate }[] {
  const saturday = getNextWeekday(today, 'SA');
  const monday = getNextWeekday(today, 'MO');
  return [
    { name: 'Today', date: today },
    { name: 'Tomorrow', date: addDays(today, 1) },
    { name: saturday < monday ? 'This weekend' : 'Next weekend', date: saturday },
    { name: 'Next week', date: monday },
  ];
}
