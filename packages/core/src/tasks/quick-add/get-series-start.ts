import { addDays, type LocalDate } from '../../time/local-date.ts';
import { countMonthDays, joinDate, splitDate } from '../recurrence/date-parts.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import { countDaysUntil } from '../recurrence/weekday-dates.ts';

// The rarest day, a fifth weekday of February, recurs within 40 years.
const SEARCH_MONTHS = 40 * 12;

/** Returns the items at the one-based `positions`; negative ones count from the end. */
function selectPositions(days: number[], positions: number[]): number[] {
  return days.filter(
    (_day, index) => positions.includes(index + 1) || positions.includes(index - days.length),
  );
}

function listMonthDays(rule: RepeatRule, year: number, month: number): number[] {
  const dayCount = countMonthDays(year, month);
  if (rule.monthDays.length > 0) {
    return rule.monthDays.map((day) => (day < 0 ? dayCount + 1 + day : Math.min(day, dayCount)));
  }
  const days = rule.weekdays.flatMap(({ weekday, ordinal }) => {
    const firstDay = 1 + countDaysUntil(weekday, joinDate({ year, month, day: 1 }));
    const weekdayDays = [0, 7, 14, 21, 28]
      .map((offset) => firstDay + offset)
      .filter((day) => day <= dayCount);
    return ordinal === null ? weekdayDays : selectPositions(weekdayDays, [ordinal]);
  });
  days.sort((left, right) => left - right);
  return rule.setPositions.length > 0 ? selectPositions(days, rule.setPositions) : days;
}

/**
 * Returns the first day on or after `fromDate` that `rule` selects. The interval counts from that day, so
 * "every other tuesday" starts on the coming Tuesday, whichever week it is in.
 *
 * It handles only the rules that the matchers build. getFirstOccurrence handles any rule, but one call
 * costs several times as much as a whole parse, which runs after every keystroke.
 */
export function getSeriesStart(rule: RepeatRule, fromDate: LocalDate): LocalDate | null {
  if (rule.weekdays.length + rule.monthDays.length === 0) {
    return fromDate;
  }
  if (rule.frequency === 'WEEKLY') {
    return addDays(
      fromDate,
      Math.min(...rule.weekdays.map(({ weekday }) => countDaysUntil(weekday, fromDate))),
    );
  }
  const from = splitDate(fromDate);
  for (let monthOffset = 0; monthOffset <= SEARCH_MONTHS; monthOffset++) {
    const monthIndex = from.month - 1 + monthOffset;
    const year = from.year + Math.floor(monthIndex / 12);
    const month = (monthIndex % 12) + 1;
    if (rule.months.length === 0 || rule.months.includes(month)) {
      const days = listMonthDays(rule, year, month).filter(
        (day) => day >= (monthOffset === 0 ? from.day : 1),
      );
      if (days.length > 0) {
        return joinDate({ year, month, day: Math.min(...days) });
      }
    }
  }
  return null;
}
