import { formatDate } from '../../time/format-date-time.ts';
import { parseRepeatRule } from './parse-repeat-rule.ts';
import {
  WEEKEND_DAYS,
  WORKDAYS,
  type RepeatRule,
  type Weekday,
  type WeekdaySelector,
} from './repeat-rule.ts';

const UNIT_NAMES = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };
const WEEKDAY_NAMES = {
  MO: 'Monday',
  TU: 'Tuesday',
  WE: 'Wednesday',
  TH: 'Thursday',
  FR: 'Friday',
  SA: 'Saturday',
  SU: 'Sunday',
};
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth', 'fifth'];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

function joinNames(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** Returns "1st", "12th" or "23rd". */
function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

function describePosition(position: number): string {
  if (position < 0) {
    return position === -1 ? 'last' : `${describePosition(-position)}-to-last`;
  }
  return ORDINAL_NAMES[position - 1] ?? formatOrdinal(position);
}

function describeMonthDay(day: number): string {
  return day < 0 ? `${describePosition(day)} day` : formatOrdinal(day);
}

function selectsExactly(selectors: WeekdaySelector[], weekdays: readonly Weekday[]): boolean {
  return (
    selectors.length === weekdays.length &&
    weekdays.every((code) => selectors.some(({ weekday, ordinal }) => weekday === code && ordinal === null))
  );
}

function describeWeekdays(selectors: WeekdaySelector[]): string {
  if (selectsExactly(selectors, WORKDAYS)) {
    return 'weekday';
  }
  return joinNames(
    selectors.map(({ weekday, ordinal }) =>
      ordinal === null ? WEEKDAY_NAMES[weekday] : `${describePosition(ordinal)} ${WEEKDAY_NAMES[weekday]}`,
    ),
  );
}

function describePeriod({ frequency, interval }: RepeatRule): string {
  return interval === 1 ? `every ${UNIT_NAMES[frequency]}` : `every ${interval} ${UNIT_NAMES[frequency]}s`;
}

/** Returns the days that `rule` selects within a period, such as "15th", "last weekday" or "Friday the 13th". */
function describeDays({ weekdays, monthDays, setPositions }: RepeatRule): string {
  const days = [describeWeekdays(weekdays), joinNames(monthDays.map(describeMonthDay))]
    .filter((text) => text !== '')
    .join(' the ');
  if (setPositions.length === 0) {
    return days;
  }
  const candidates = selectsExactly(weekdays, WEEKEND_DAYS)
    ? 'weekend day'
    : days.replaceAll(' and ', ' or ');
  return `${joinNames(setPositions.map(describePosition))} ${candidates || 'date'}`;
}

function describePattern(rule: RepeatRule): string {
  const { frequency, interval, weekdays, monthDays } = rule;
  const period = describePeriod(rule);
  const days = describeDays(rule);
  const months = joinNames(MONTH_NAMES.filter((_name, index) => rule.months.includes(index + 1)));
  const monthSuffix = months && ` in ${months}`;
  const isPositional =
    rule.setPositions.length > 0 ||
    weekdays.some(({ ordinal }) => ordinal !== null) ||
    monthDays.some((day) => day < 0);

  if (days === '') {
    return `${period}${monthSuffix}`;
  }
  if (!isPositional && monthDays.length === 0) {
    const pluralDays = days === 'weekday' ? 'weekdays' : days;
    return interval === 1 ? `every ${days}${monthSuffix}` : `${period} on ${pluralDays}${monthSuffix}`;
  }
  if (weekdays.length > 0 && monthDays.length > 0) {
    return `${period} on ${days}${monthSuffix}`;
  }
  if (frequency === 'YEARLY' && months !== '') {
    const isSingleDate = !isPositional && monthDays.length + rule.months.length === 2;
    return isSingleDate
      ? `${period} on ${months} ${monthDays.join()}`
      : `${period} on the ${days} of ${months}`;
  }
  if (frequency === 'YEARLY' && monthDays.length > 0) {
    return `${period} on the ${days} of each month`;
  }
  return isPositional && interval === 1
    ? `${days} of ${period}${monthSuffix}`
    : `${period} on the ${days}${monthSuffix}`;
}

/** Returns an RRULE value in words, such as "Last weekday of every month". `locale` formats the end date. */
export function describeRepeatRule(repeatRule: string, locale = 'en-US'): string {
  const rule = parseRepeatRule(repeatRule);
  if (rule === null || rule.yearDays.length > 0 || rule.weekNumbers.length > 0) {
    return 'Custom repeat';
  }
  let text = describePattern(rule);
  if (rule.untilDate !== null) {
    text += ` until ${formatDate(rule.untilDate, locale, 'medium')}`;
  }
  if (rule.count !== null) {
    text += rule.count === 1 ? ', once' : `, ${rule.count} times`;
  }
  return text.charAt(0).toUpperCase() + text.slice(1);
}
