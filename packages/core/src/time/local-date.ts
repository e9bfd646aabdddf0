import { DAY_MS } from './durations.ts';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Returns true when `text` has the form `YYYY-MM-DD` and the date exists. */
export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDays(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
