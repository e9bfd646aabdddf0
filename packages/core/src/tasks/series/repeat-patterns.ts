import { getWeekdayIndex, type LocalDate } from '../../time/local-date.ts';
import { splitDate } from '../recurrence/date-parts.ts';
import { formatRepeatRule } from '../recurrence/format-repeat-rule.ts';
import { getFirstOccurrence } from '../recurrence/get-first-occurrence.ts';
import {
  buildRepeatRule,
  selectWeekdays,
  WEEKDAYS,
  WORKDAYS,
  type RepeatRule,
  type Weekday,
  type WeekdaySelector,
} from '../recurrence/repeat-rule.ts';

export function getWeekday(date: LocalDate): Weekday {
  return WEEKDAYS[getWeekdayIndex(date)] ?? 'SU';
}

/** A fifth weekday is selected as the last one, because most months have only four. */
function selectNthWeekday(date: LocalDate): WeekdaySelector {
  const ordinal = Math.ceil(splitDate(date).day / 7);
  return { weekday: getWeekday(date), ordinal: ordinal === 5 ? -1 : ordinal };
}

function matchesDate(rule: RepeatRule, date: LocalDate): boolean {
  const repeatRule = formatRepeatRule({ ...rule, count: null, untilDate: date });
  return getFirstOccurrence({ repeatRule, startDate: date }) === date;
}

/** Returns the monthly rules to offer for a task that is due on `date`. Some can be equal. */
export function listMonthlyRules(date: LocalDate): RepeatRule[] {
  const patterns = [
    { monthDays: [splitDate(date).day] },
    { weekdays: [selectNthWeekday(date)] },
    { weekdays: [{ weekday: getWeekday(date), ordinal: -1 }] },
    { weekdays: selectWeekdays(WORKDAYS), setPositions: [1] },
    { weekdays: selectWeekdays(WORKDAYS), setPositions: [-1] },
    { monthDays: [-1] },
  ];
  return patterns.map((pattern) => buildRepeatRule('MONTHLY', pattern));
}

/** Replaces `previousValue`, or the only value, with `nextValue`. */
function replaceValue<Value>(values: Value[], previousValue: Value, nextValue: Value): Value[] {
  const otherValues = values.length > 1 ? values.filter((value) => value !== previousValue) : [];
  return [...new Set([...otherValues, nextValue])];
}

/** Returns `rule` with `toDate` selected in place of `fromDate`: "every Monday" becomes "every Tuesday". */
export function moveRepeatRule(rule: RepeatRule, fromDate: LocalDate, toDate: LocalDate): RepeatRule {
  if (matchesDate(rule, toDate)) {
    return rule;
  }
  const from = splitDate(fromDate);
  const to = splitDate(toDate);
  const { frequency, interval, weekStart, count, untilDate } = rule;
  const keepsMonths = rule.months.length === 0 ? frequency !== 'YEARLY' : rule.months.includes(to.month);
  const months = keepsMonths ? rule.months : replaceValue(rule.months, from.month, to.month);
  const baseRule = buildRepeatRule(frequency, { interval, weekStart, count, untilDate, months });

  if (rule.weekdays.length === 0) {
    const monthDays = rule.monthDays.length > 0 ? replaceValue(rule.monthDays, from.day, to.day) : [];
    return { ...baseRule, monthDays: monthDays.sort((left, right) => left - right) };
  }
  if (rule.setPositions.length === 0 && rule.weekdays.every(({ ordinal }) => ordinal === null)) {
    const weekdays = rule.weekdays.map(({ weekday }) => weekday);
    return {
      ...baseRule,
      weekdays: selectWeekdays(replaceValue(weekdays, getWeekday(fromDate), getWeekday(toDate))),
    };
  }
  const otherSelectors = rule.weekdays.filter(
    (selector) => selector.ordinal !== null && !matchesDate({ ...rule, weekdays: [selector] }, fromDate),
  );
  const lastSelector = { weekday: getWeekday(toDate), ordinal: -1 };
  const shouldSelectLast =
    (rule.setPositions.includes(-1) || rule.weekdays.some(({ ordinal }) => ordinal === -1)) &&
    matchesDate({ ...baseRule, weekdays: [lastSelector] }, toDate);
  return {
    ...baseRule,
    weekdays: [...otherSelectors, shouldSelectLast ? lastSelector : selectNthWeekday(toDate)],
  };
}
