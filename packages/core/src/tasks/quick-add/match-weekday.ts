import type { LocalDate } from '../../time/local-date.ts';
import { WEEKDAYS, WEEKEND_DAYS, WORKDAYS, type Weekday } from '../recurrence/repeat-rule.ts';
import { getWeekdayAfter, getWeekdayOnOrAfter } from '../recurrence/weekday-dates.ts';
import {
  getText,
  getToday,
  matchSequence,
  skipWord,
  type Match,
  type MatchContext,
} from './match-context.ts';
import { createWordSet, WEEKDAYS_BY_NAME, WORKDAY_WORDS } from './vocabulary.ts';

const RANGE_WORDS = createWordSet('to through thru - –');
const WORKDAY_ADJECTIVES = createWordSet('business week work working');

/** Returns `weekday` in the Monday-to-Sunday week after that of `today`. */
export function getWeekdayOfNextWeek(today: LocalDate, weekday: Weekday): LocalDate {
  return getWeekdayOnOrAfter(getWeekdayAfter(today, 'MO'), weekday);
}

/** Matches "this week" or "next week". The value is the first word. */
function matchWeek(context: MatchContext, index: number): Match<string> | null {
  const text = getText(context, index);
  return (text === 'this' || text === 'next') && getText(context, index + 1) === 'week'
    ? { value: text, endIndex: index + 2 }
    : null;
}

/** Matches "friday", "this friday", "this coming friday", "next friday" or "friday next week". */
export function matchWeekdayDate(context: MatchContext, index: number): Match<LocalDate> | null {
  const firstText = getText(context, index);
  const leadingWeek = matchWeek(context, index);
  const nameIndex = leadingWeek
    ? skipWord(context, leadingWeek.endIndex, 'on')
    : skipWord(context, skipWord(context, index, 'next'), 'this');
  const isComing = firstText === 'this' && getText(context, nameIndex) === 'coming';
  const nameEndIndex = nameIndex + (isComing ? 2 : 1);
  const weekday = WEEKDAYS_BY_NAME.get(getText(context, nameEndIndex - 1));
  if (weekday === undefined) {
    return null;
  }
  const trailingWeek = matchWeek(context, skipWord(context, nameEndIndex, 'of'));
  const modifier = trailingWeek?.value ?? firstText;
  const endIndex = trailingWeek?.endIndex ?? nameEndIndex;
  if (modifier === 'next') {
    return { value: getWeekdayOfNextWeek(getToday(context), weekday), endIndex };
  }
  const includesToday = modifier === 'this' && !isComing;
  const getDate = includesToday ? getWeekdayOnOrAfter : getWeekdayAfter;
  return { value: getDate(getToday(context), weekday), endIndex };
}

/** Looks up a weekday name in the singular or plural. */
export function findWeekday(text: string): Weekday | undefined {
  return WEEKDAYS_BY_NAME.get(text.endsWith('days') ? text.slice(0, -1) : text);
}

/** Matches "weekday", "workdays" or "business day". */
export function matchWorkday(context: MatchContext, index: number): Match<readonly Weekday[]> | null {
  const text = getText(context, index);
  if (WORKDAY_ADJECTIVES.has(text) && /^days?$/.test(getText(context, index + 1))) {
    return { value: WORKDAYS, endIndex: index + 2 };
  }
  return WORKDAY_WORDS.has(text) ? { value: WORKDAYS, endIndex: index + 1 } : null;
}

function listWeekdayRange(first: Weekday, last: Weekday): Weekday[] {
  const weekdays = [...WEEKDAYS, ...WEEKDAYS].slice(WEEKDAYS.indexOf(first));
  return weekdays.slice(0, weekdays.indexOf(last) + 1);
}

/** Parses "mon/wed/fri" or "mon-fri". */
function parseJoinedWeekdays(text: string): Weekday[] | null {
  const weekdays = text.split(/[/–-]/).map(findWeekday);
  if (!weekdays.every((weekday) => weekday !== undefined)) {
    return null;
  }
  const [first, last] = weekdays;
  return first && last && weekdays.length === 2 && !text.includes('/')
    ? listWeekdayRange(first, last)
    : weekdays;
}

function matchWeekdayGroup(context: MatchContext, index: number): Match<readonly Weekday[]> | null {
  const text = getText(context, index);
  const first = findWeekday(text);
  if (first) {
    const last = RANGE_WORDS.has(getText(context, index + 1)) && findWeekday(getText(context, index + 2));
    return last
      ? { value: listWeekdayRange(first, last), endIndex: index + 3 }
      : { value: [first], endIndex: index + 1 };
  }
  if (text === 'weekend' || text === 'weekends') {
    return { value: WEEKEND_DAYS, endIndex: index + 1 };
  }
  const weekdays = /[/–-]/.test(text) ? parseJoinedWeekdays(text) : null;
  return weekdays ? { value: weekdays, endIndex: index + 1 } : matchWorkday(context, index);
}

/** Matches "mon, wed and fri", "monday to friday", "tuesdays", "weekday" or "weekend". */
export function matchWeekdays(context: MatchContext, index: number): Match<Weekday[]> | null {
  // Later items can repeat the word "every": "every monday and every friday".
  const groups = matchSequence(context, index, (_context, itemIndex) =>
    matchWeekdayGroup(
      context,
      getText(context, itemIndex - 1) === 'and' ? skipWord(context, itemIndex, 'every') : itemIndex,
    ),
  );
  return groups && { value: groups.value.flat(), endIndex: groups.endIndex };
}
