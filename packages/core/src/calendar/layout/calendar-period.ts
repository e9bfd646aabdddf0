import { type } from 'arktype';
import { addDays, countDays, getWeekdayIndex, type LocalDate } from '../../time/local-date.ts';
import { getMonthStart, type DateRange } from '../date-range.ts';

export const calendarViewSchema = type("'day' | 'threeDays' | 'month'");
export type CalendarView = typeof calendarViewSchema.infer;

export const DAYS_PER_WEEK = 7;
const DAY_COUNTS = { day: 1, threeDays: 3 };

/** Returns the first date of the period that is `periodCount` periods after the one of `date`. */
export function addPeriods(view: CalendarView, date: LocalDate, periodCount: number): LocalDate {
  return view === 'month' ? getMonthStart(date, periodCount) : addDays(date, periodCount * DAY_COUNTS[view]);
}

/** Returns the days that `view` shows for `date`. A month is extended to whole weeks. */
export function getPeriodRange(
  view: CalendarView,
  date: LocalDate,
  { timeZone, firstWeekdayIndex }: { timeZone: string; firstWeekdayIndex: number },
): DateRange {
  if (view !== 'month') {
    return { startDate: date, endDate: addPeriods(view, date, 1), timeZone };
  }
  const monthStart = getMonthStart(date);
  const leadingDayCount = (getWeekdayIndex(monthStart) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(monthStart, -leadingDayCount);
  const weekCount = Math.ceil(countDays(startDate, getMonthStart(date, 1)) / DAYS_PER_WEEK);
  return { startDate, endDate: addDays(startDate, weekCount * DAYS_PER_WEEK), timeZone };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: countDays(startDate, endDate) }, (_value, index) => addDays(startDate, index));
}
