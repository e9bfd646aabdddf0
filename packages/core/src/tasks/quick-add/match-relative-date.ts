import { addDays, getWeekdayIndex, type LocalDate } from '../../time/local-date.ts';
import { addMonths, splitDate } from '../recurrence/date-parts.ts';
import { buildRepeatRule } from '../recurrence/repeat-rule.ts';
import { getWeekdayOnOrAfter } from '../recurrence/weekday-dates.ts';
import { getSeriesStart } from './get-series-start.ts';
import { getText, getToday, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchMonthDays } from './match-month-days.ts';
import { matchQuantity } from './match-number.ts';
import { addPeriod, matchPeriod } from './match-period.ts';
import { getWeekdayOfNextWeek, matchWeekdayDate, matchWorkday } from './match-weekday.ts';
import { DAY_PARTS, MONTHS_BY_NAME, TODAY_WORDS, TOMORROW_WORDS } from './vocabulary.ts';

function isWeekend(date: LocalDate): boolean {
  return [0, 6].includes(getWeekdayIndex(date));
}

function addWorkdays(startDate: LocalDate, dayCount: number): LocalDate {
  let date = startDate;
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    do {
      date = addDays(date, 1);
    } while (isWeekend(date));
  }
  return date;
}

/** Matches "today", "tonight", "this evening", "tomorrow" or "the day after tomorrow". */
export function matchRelativeDay(context: MatchContext, index: number): Match<LocalDate> | null {
  const text = getText(context, index);
  if (TODAY_WORDS.has(text)) {
    return { value: getToday(context), endIndex: index + 1 };
  }
  if (TOMORROW_WORDS.has(text)) {
    return { value: addDays(getToday(context), 1), endIndex: index + 1 };
  }
  if (text === 'this' && DAY_PARTS.has(getText(context, index + 1))) {
    return { value: getToday(context), endIndex: index + 2 };
  }
  const dayIndex = skipWord(context, index, 'the');
  const isDayAfter = getText(context, dayIndex) === 'day' && getText(context, dayIndex + 1) === 'after';
  return isDayAfter && TOMORROW_WORDS.has(getText(context, dayIndex + 2))
    ? { value: addDays(getToday(context), 2), endIndex: dayIndex + 3 }
    : null;
}

/** Matches the date that an offset counts from: "from now", "from tomorrow" or "from friday". */
function matchOrigin(context: MatchContext, index: number): Match<LocalDate> | null {
  if (getText(context, index) !== 'from') {
    return null;
  }
  return getText(context, index + 1) === 'now'
    ? { value: getToday(context), endIndex: index + 2 }
    : (matchRelativeDay(context, index + 1) ?? matchWeekdayDate(context, index + 1));
}

/** Matches the British "a week today" or "a week tomorrow". */
export function matchWeekAfter(context: MatchContext, index: number): Match<LocalDate> | null {
  // In "pack for a week tomorrow", the week is a duration.
  const isOffset = getText(context, index - 1) !== 'for' && getText(context, index + 1) === 'week';
  const origin = isOffset ? matchRelativeDay(context, index + 2) : null;
  return origin && { value: addDays(origin.value, 7), endIndex: origin.endIndex };
}

/** Matches "in 3 days", "in 5 business days", "two weeks from now" or "a week from friday". */
export function matchDateOffset(context: MatchContext, index: number): Match<LocalDate> | null {
  const hasPreposition = getText(context, index) === 'in' || getText(context, index) === 'within';
  const period = matchPeriod(context, hasPreposition ? index + 1 : index);
  const origin = period && matchOrigin(context, period.endIndex);
  if (origin) {
    return { value: addPeriod(origin.value, period.value), endIndex: origin.endIndex };
  }
  if (!hasPreposition) {
    return null;
  }
  if (period) {
    return {
      value: addPeriod(getToday(context), period.value),
      endIndex: skipWord(context, period.endIndex, 'time'),
    };
  }
  const quantity = matchQuantity(context, index + 1);
  const unit = quantity && matchWorkday(context, quantity.endIndex);
  return unit && { value: addWorkdays(getToday(context), quantity.value), endIndex: unit.endIndex };
}

function getPeriodStart(phrase: string, today: LocalDate): LocalDate | null {
  switch (phrase) {
    case 'this weekend':
      return isWeekend(today) ? today : getWeekdayOnOrAfter(today, 'SA');
    case 'next weekend':
      return getWeekdayOfNextWeek(today, 'SA');
    case 'next week':
      return getWeekdayOfNextWeek(today, 'MO');
    case 'next month':
      return addMonths(today, 1, 1);
    case 'next year':
      return `${splitDate(today).year + 1}-01-01`;
    default:
      return null;
  }
}

/** Matches "this weekend", "next week" or "next month" as the first day of that period. */
export function matchPeriodStart(context: MatchContext, index: number): Match<LocalDate> | null {
  const date = getPeriodStart(`${getText(context, index)} ${getText(context, index + 1)}`, getToday(context));
  return date ? { value: date, endIndex: index + 2 } : null;
}

/** Matches "the month", "next month" or "march" as its first day that is not in the past. */
export function matchMonth(context: MatchContext, index: number): Match<LocalDate> | null {
  const today = getToday(context);
  const text = getText(context, index);
  const month = MONTHS_BY_NAME.get(text);
  if (month) {
    const monthCount = (month - splitDate(today).month + 12) % 12;
    return { value: monthCount === 0 ? today : addMonths(today, monthCount, 1), endIndex: index + 1 };
  }
  const unitIndex = ['the', 'this', 'next'].includes(text) ? index + 1 : index;
  return getText(context, unitIndex) === 'month'
    ? { value: text === 'next' ? addMonths(today, 1, 1) : today, endIndex: unitIndex + 1 }
    : null;
}

/** Matches the end of the day, week, month or year. A week ends on Friday. */
export function matchPeriodEnd(context: MatchContext, startIndex: number): Match<LocalDate> | null {
  const today = getToday(context);
  const index = skipWord(context, startIndex, 'the');
  if (getText(context, index) !== 'end' || getText(context, index + 1) !== 'of') {
    return null;
  }
  const month = matchMonth(context, index + 2);
  if (month) {
    return { value: addMonths(month.value, 0, 31), endIndex: month.endIndex };
  }
  if (getText(context, index + 2) === 'next' && getText(context, index + 3) === 'week') {
    return { value: getWeekdayOfNextWeek(today, 'FR'), endIndex: index + 4 };
  }
  const unitIndex = skipWord(context, skipWord(context, index + 2, 'the'), 'this');
  const date = new Map([
    ['day', today],
    ['week', getWeekdayOnOrAfter(today, 'FR')],
    ['year', `${splitDate(today).year}-12-31`],
  ]).get(getText(context, unitIndex));
  return date ? { value: date, endIndex: unitIndex + 1 } : null;
}

/** Matches "eod", "eow" or "eom": the end of the day, week or month. */
export function matchDeadlineAcronym(context: MatchContext, index: number): Match<LocalDate> | null {
  const today = getToday(context);
  const endIndex = index + 1;
  switch (getText(context, index)) {
    case 'eod':
      return { value: today, endIndex };
    case 'eow':
      return { value: getWeekdayOnOrAfter(today, 'FR'), endIndex };
    case 'eom':
      return { value: addMonths(today, 0, 31), endIndex };
    default:
      return null;
  }
}

/** Matches "the last friday of the month", "the 15th of next month" or "first monday in march". */
export function matchDayInMonth(context: MatchContext, index: number): Match<LocalDate> | null {
  const days = matchMonthDays(context, index);
  if (days === null || !['of', 'in'].includes(getText(context, days.endIndex))) {
    return null;
  }
  const month = matchMonth(context, days.endIndex + 1);
  const monthNumber = MONTHS_BY_NAME.get(getText(context, days.endIndex + 1));
  // "the 5th of march" is for matchNamedDate, which refuses a day that the month lacks.
  if (monthNumber && days.value.monthDays?.some((day) => day > 0)) {
    return null;
  }
  const rule = monthNumber
    ? buildRepeatRule('YEARLY', { ...days.value, months: [monthNumber] })
    : buildRepeatRule('MONTHLY', days.value);
  const date = month && getSeriesStart(rule, month.value);
  return date ? { value: date, endIndex: month.endIndex } : null;
}
