import { addDays, type LocalDate } from '../time/local-date.ts';
import { toLocalDateTime } from '../time/time-zone.ts';
import { getMonthStart, type DateRange } from './date-range.ts';

const PAST_MONTH_COUNT = 1;
const FUTURE_MONTH_COUNT = 6;

/** Returns the months that every refresh keeps current. */
export function getRefreshRange(now: Date, timeZone: string): DateRange {
  const { date } = toLocalDateTime(now, timeZone);
  return {
    startDate: getMonthStart(date, -PAST_MONTH_COUNT),
    endDate: getMonthStart(date, FUTURE_MONTH_COUNT + 1),
    timeZone,
  };
}

/** Returns the first day of each month that overlaps `range` and is outside the refresh range. */
export function listOnDemandMonths(range: DateRange, now: Date): LocalDate[] {
  const refreshRange = getRefreshRange(now, range.timeZone);
  const lastDate = addDays(range.endDate, -1);
  const months: LocalDate[] = [];
  for (let month = getMonthStart(range.startDate); month <= lastDate; month = getMonthStart(month, 1)) {
    months.push(month);
  }
  return months.filter((month) => month < refreshRange.startDate || month >= refreshRange.endDate);
}
