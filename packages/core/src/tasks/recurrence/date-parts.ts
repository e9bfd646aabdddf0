import { DAY_MS } from '../../time/durations.ts';
import type { LocalDate } from '../../time/local-date.ts';

export interface DateParts {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
}

export function splitDate(date: LocalDate): DateParts {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}

/** Formats the parts as `YYYY-MM-DD` without checking that the date exists. `year` has four digits. */
export function joinDate({ year, month, day }: DateParts): LocalDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function countMonthDays(year: number, month: number): number {
  return (Date.UTC(year, month) - Date.UTC(year, month - 1)) / DAY_MS;
}

/** Returns `day` of the month that is `monthCount` months after `date`, or the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number, day?: number): LocalDate {
  const start = splitDate(date);
  const monthIndex = start.year * 12 + start.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return joinDate({ year, month, day: Math.min(day ?? start.day, countMonthDays(year, month)) });
}
