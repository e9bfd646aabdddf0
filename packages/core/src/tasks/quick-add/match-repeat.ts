import {
  buildRepeatRule,
  selectWeekdays,
  type Frequency,
  type RepeatRule,
} from '../recurrence/repeat-rule.ts';
import { indexByHead, matchByHead } from './index-by-head.ts';
import { isDayOfMonth, matchDayNumber, matchMonthAndDay } from './match-calendar-date.ts';
import { getText, skipWord, type Match, type MatchContext, type Matcher } from './match-context.ts';
import { FREQUENCY_HEADS, matchEvery, matchFrequency } from './match-frequency.ts';
import { matchMonthDays } from './match-month-days.ts';
import { matchCardinal } from './match-number.ts';
import { matchPeriodUnit, type Period } from './match-period.ts';
import { matchRepeatException } from './match-repeat-exception.ts';
import { matchWeekdays, matchWorkday } from './match-weekday.ts';
import { continuesTitle, isPhraseBoundary } from './phrase-boundaries.ts';
import type { Word } from './split-words.ts';
import { createWordSet, DAY_PARTS, MONTHS_BY_NAME } from './vocabulary.ts';

type DaysMatch = Match<Partial<RepeatRule>>;

const DAY_PREPOSITIONS = createWordSet('on at by');
const PLURAL_DAY_PARTS = createWordSet('mornings afternoons evenings nights');

function matchDaysOfWeek(context: MatchContext, index: number): DaysMatch | null {
  const weekdays = matchWeekdays(context, index);
  if (weekdays === null) {
    return null;
  }
  const nextText = getText(context, weekdays.endIndex);
  const hasDayPart = DAY_PARTS.has(nextText) || PLURAL_DAY_PARTS.has(nextText);
  return {
    value: { weekdays: selectWeekdays(weekdays.value) },
    endIndex: weekdays.endIndex + (hasDayPart ? 1 : 0),
  };
}

/** Matches what matchMonthDays does, "the end" or "day 15". */
function matchDaysOfMonth(context: MatchContext, index: number): DaysMatch | null {
  const nounIndex = skipWord(context, index, 'the');
  if (getText(context, nounIndex) === 'end' && getText(context, nounIndex + 1) === 'of') {
    return { value: { monthDays: [-1] }, endIndex: nounIndex + 1 };
  }
  const day = getText(context, index) === 'day' ? matchDayNumber(context, index + 1) : null;
  return day ? { value: { monthDays: [day.value] }, endIndex: day.endIndex } : matchMonthDays(context, index);
}

/** Matches "june 12", "the fourth thursday of november" or "the last day of every february". */
function matchDaysOfYear(context: MatchContext, index: number): DaysMatch | null {
  const date = matchMonthAndDay(context, index);
  if (date) {
    const { month, day } = date.value;
    return isDayOfMonth(day, month)
      ? { value: { months: [month], monthDays: [day] }, endIndex: date.endIndex }
      : null;
  }
  const days = matchMonthDays(context, index);
  if (days === null || !['of', 'in'].includes(getText(context, days.endIndex))) {
    return null;
  }
  const monthIndex = skipWord(context, days.endIndex + 1, 'every');
  const month = MONTHS_BY_NAME.get(getText(context, monthIndex));
  return month && (days.value.monthDays ?? []).every((day) => isDayOfMonth(Math.abs(day), month))
    ? { value: { ...days.value, months: [month] }, endIndex: monthIndex + 1 }
    : null;
}

const DAYS_MATCHERS = new Map<Frequency, Matcher<Partial<RepeatRule>>>([
  ['YEARLY', matchDaysOfYear],
  ['MONTHLY', matchDaysOfMonth],
  ['WEEKLY', matchDaysOfWeek],
]);

function buildMatch(
  { frequency, interval }: Period,
  fields: Partial<RepeatRule>,
  endIndex: number,
): Match<RepeatRule> {
  const rule = buildRepeatRule(frequency, fields);
  rule.interval = interval;
  return { value: rule, endIndex };
}

/** Returns true when the ordinal that ends `days` modifies a noun: "the 3rd floor". */
function modifiesNoun(context: MatchContext, { value, endIndex }: DaysMatch): boolean {
  return !value.weekdays && !value.months && !isPhraseBoundary(context, endIndex);
}

/** Matches a frequency with optional days: "every 2 weeks on monday", "monthly on the 15th". */
function matchFrequencyFirst(context: MatchContext, index: number): Match<RepeatRule> | null {
  const period = matchFrequency(context, index);
  if (period === null) {
    return null;
  }
  const days = DAYS_MATCHERS.get(period.value.frequency)?.(context, skipWord(context, period.endIndex, 'on'));
  return days && !modifiesNoun(context, days)
    ? buildMatch(period.value, days.value, days.endIndex)
    : buildMatch(period.value, {}, period.endIndex);
}

/** Matches days and then their frequency: "on the last friday of every month", "june 12 every year". */
function matchDaysFirst(
  context: MatchContext,
  index: number,
  frequency: Frequency,
): Match<RepeatRule> | null {
  const daysIndex = DAY_PREPOSITIONS.has(getText(context, index)) ? index + 1 : index;
  const days = DAYS_MATCHERS.get(frequency)?.(context, daysIndex);
  if (!days) {
    return null;
  }
  const period = matchFrequency(context, skipWord(context, days.endIndex, 'of'));
  if (period?.value.frequency === frequency) {
    return buildMatch(period.value, days.value, period.endIndex);
  }
  return frequency === 'YEARLY' && getText(context, days.endIndex - 2) === 'every'
    ? buildMatch({ frequency, interval: 1 }, days.value, days.endIndex)
    : null;
}

/** Matches "every" and days that imply the frequency: "every june 12", "every 15th", "every other tuesday". */
function matchEveryDays(context: MatchContext, index: number): Match<RepeatRule> | null {
  const every = matchEvery(context, index);
  if (
    every === null ||
    (matchPeriodUnit(context, every.endIndex) && !matchWorkday(context, every.endIndex))
  ) {
    return null;
  }
  const yearDays = matchDaysOfYear(context, index + 1);
  if (yearDays) {
    return buildMatch({ frequency: 'YEARLY', interval: 1 }, yearDays.value, yearDays.endIndex);
  }
  const month = MONTHS_BY_NAME.get(getText(context, index + 1));
  if (month && isPhraseBoundary(context, index + 2)) {
    return buildMatch({ frequency: 'YEARLY', interval: 1 }, { months: [month], monthDays: [1] }, index + 2);
  }
  const weekdays = matchDaysOfWeek(context, every.endIndex);
  if (weekdays) {
    return buildMatch({ frequency: 'WEEKLY', interval: every.value }, weekdays.value, weekdays.endIndex);
  }
  const monthDays = matchDaysOfMonth(context, index + 1);
  if (monthDays === null) {
    return null;
  }
  const period: Period = { frequency: 'MONTHLY', interval: 1 };
  const hasDeterminer = ['the', 'every', 'each'].includes(getText(context, monthDays.endIndex + 1));
  const unitIndex = monthDays.endIndex + (hasDeterminer ? 2 : 1);
  if (getText(context, monthDays.endIndex) === 'of' && getText(context, unitIndex) === 'month') {
    return buildMatch(period, monthDays.value, unitIndex + 1);
  }
  // "every 3rd day" is an interval, and "every second" a unit of time.
  return matchFrequency(context, index) ||
    getText(context, monthDays.endIndex - 1) === 'second' ||
    modifiesNoun(context, monthDays)
    ? null
    : buildMatch(period, monthDays.value, monthDays.endIndex);
}

/** Matches "on mondays", "tuesdays and thursdays", "sunday evenings" or "weekdays". */
function matchPluralWeekdays(context: MatchContext, index: number): Match<RepeatRule> | null {
  const days = matchDaysOfWeek(context, skipWord(context, index, 'on'));
  if (days === null || continuesTitle(context, index) || !isPhraseBoundary(context, days.endIndex)) {
    return null;
  }
  const lastText = getText(context, days.endIndex - 1);
  const isPlural = lastText.endsWith('days') || lastText === 'weekends' || PLURAL_DAY_PARTS.has(lastText);
  const isCounted = matchCardinal(context, index - 1) !== null && getText(context, index - 2) !== 'at';
  return isPlural && (getText(context, index) === 'on' || !isCounted)
    ? buildMatch({ frequency: 'WEEKLY', interval: 1 }, days.value, days.endIndex)
    : null;
}

// A rule precedes any other that matches a prefix of it.
const RULES_BY_HEAD = indexByHead<{ heads: string; match: Matcher<RepeatRule> }>([
  {
    heads: 'MONTH CARDINAL ORDINAL TENS',
    match: (context, index) => matchDaysFirst(context, index, 'YEARLY'),
  },
  { heads: 'ORDINAL TENS end day', match: (context, index) => matchDaysFirst(context, index, 'MONTHLY') },
  { heads: 'WEEKDAY WEEKDAYS', match: (context, index) => matchDaysFirst(context, index, 'WEEKLY') },
  { heads: 'every each', match: matchEveryDays },
  { heads: FREQUENCY_HEADS, match: matchFrequencyFirst },
  { heads: 'WEEKDAY WEEKDAYS', match: matchPluralWeekdays },
]);
const REPEAT_MARKERS = new Set([...FREQUENCY_HEADS.split(' '), ...PLURAL_DAY_PARTS, 'WEEKDAYS']);

export const REPEAT_HEADS = [...RULES_BY_HEAD.keys()].join(' ');

/** Returns true when `words` have one that every repeat needs, such as "every", "weekly" or "mondays". */
export function hasRepeatMarker(words: Word[]): boolean {
  return words.some(({ head }) => REPEAT_MARKERS.has(head));
}

/** Matches a repeat without its start and end. */
export function matchRepeat(context: MatchContext, index: number): Match<RepeatRule> | null {
  const repeat = matchByHead(context, index, RULES_BY_HEAD);
  return repeat && (matchRepeatException(context, repeat) ?? repeat);
}
