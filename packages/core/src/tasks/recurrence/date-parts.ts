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

/** Formats the parts as `YYYY-MM-DD` without checking that the date exists. */
export function joinDate({ year, month, day }: DateParts): LocalDate {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns `day` of the month that is `monthCount` months after `date`, or the last day of a shorter month. */
export function addMonths(date: LocalDate, monthCount: number, day = splitDate(date).day): LocalDate {
  const { year, month } = splitDate(date);
  const lastDay = new Date(Date.UTC(year, month + monthCount, 0));
  return joinDate({
    year: lastDay.getUTCFullYear(),
    month: lastDay.getUTCMonth() + 1,
    day: Math.min(day, lastDay.getUTCDate()),
  });
}
