import type { LocalDate } from '../../time/local-date.ts';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Ordered as getWeekdayIndex numbers them. */
export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WORKDAYS: readonly Weekday[] = ['MO', 'TU', 'WE', 'TH', 'FR'];
export const WEEKEND_DAYS: readonly Weekday[] = ['SA', 'SU'];

export interface WeekdaySelector {
  weekday: Weekday;
  /** 2 is the second in the month or year, -1 the last, and null every one. */
  ordinal: number | null;
}

/** The structured form of a date-only RRULE (RFC 5545). Negative numbers count from the end. */
export interface RepeatRule {
  frequency: Frequency;
  interval: number;
  /** 1 is January. */
  months: number[];
  monthDays: number[];
  yearDays: number[];
  weekNumbers: number[];
  weekdays: WeekdaySelector[];
  setPositions: number[];
  weekStart: Weekday;
  count: number | null;
  /** Inclusive. */
  untilDate: LocalDate | null;
}

/** Returns `fields` with a default in every missing field. */
export function buildRepeatRule(frequency: Frequency, fields: Partial<RepeatRule> = {}): RepeatRule {
  return {
    frequency,
    interval: 1,
    months: [],
    monthDays: [],
    yearDays: [],
    weekNumbers: [],
    weekdays: [],
    setPositions: [],
    weekStart: 'MO',
    count: null,
    untilDate: null,
    ...fields,
  };
}

/** Returns one selector for each distinct weekday, from Monday to Sunday. */
export function selectWeekdays(weekdays: readonly Weekday[]): WeekdaySelector[] {
  return [...WORKDAYS, ...WEEKEND_DAYS]
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => ({ weekday, ordinal: null }));
}
