import { formatDate } from '../../time/format-date-time.ts';
import type { LocalDate } from '../../time/local-date.ts';
import { addMonths, countMonthDays, joinDate, splitDate, type DateParts } from '../recurrence/date-parts.ts';
import { matchClockTime } from './match-clock-time.ts';
import { getText, getToday, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchOrdinal } from './match-number.ts';
import { isTokenBoundary } from './phrase-boundaries.ts';
import { MONTHS_BY_NAME } from './vocabulary.ts';

type MonthAndDay = Omit<DateParts, 'year'>;

const LEAP_YEAR = 2000;
const COMPACT_DATE_PATTERN =
  /^(?:([a-z]{3,})[.-]?)?(\d\d?)(?:st|nd|rd|th)?(?:-?([a-z]{3,}))?(?:-?(20\d\d))?$/;

/** Returns true when `month` has `day` in `year`, or without `year` in any year. */
export function isDayOfMonth(day: number, month: number, year = LEAP_YEAR): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= countMonthDays(year, month);
}

/** Returns the date in `year`, or without one the first on or after today. Null when it does not exist. */
function resolveDate(
  { month, day }: MonthAndDay,
  year: number | null,
  context: MatchContext,
): LocalDate | null {
  if (!isDayOfMonth(day, month, year ?? LEAP_YEAR)) {
    return null;
  }
  if (year !== null) {
    return joinDate({ year, month, day });
  }
  const today = getToday(context);
  for (let candidateYear = splitDate(today).year; ; candidateYear++) {
    const date = joinDate({ year: candidateYear, month, day });
    if (date >= today && isDayOfMonth(day, month, candidateYear)) {
      return date;
    }
  }
}

/** Matches a day of the month: "9", "9th" or "ninth". */
export function matchDayNumber(context: MatchContext, index: number): Match<number> | null {
  const text = getText(context, index);
  const isCardinal = /^\d\d?$/.test(text);
  const day = isCardinal ? { value: Number(text), endIndex: index + 1 } : matchOrdinal(context, index);
  if (day === null || day.value < 1 || day.value > 31) {
    return null;
  }
  return isCardinal && matchClockTime(context, index)?.value.notation === 'time' ? null : day;
}

/** Matches "march 22", "march the 22nd", "22 march" or "the 22nd of march". */
export function matchMonthAndDay(context: MatchContext, index: number): Match<MonthAndDay> | null {
  const leadingMonth = MONTHS_BY_NAME.get(getText(context, index));
  const day = matchDayNumber(context, skipWord(context, leadingMonth ? index + 1 : index, 'the'));
  if (day === null) {
    return null;
  }
  const monthIndex = skipWord(context, day.endIndex, 'of');
  const trailingMonth = MONTHS_BY_NAME.get(getText(context, monthIndex));
  if (leadingMonth) {
    // In "call Jan 5 March", the first month is a name.
    return trailingMonth ? null : { value: { month: leadingMonth, day: day.value }, endIndex: day.endIndex };
  }
  // In "room 12 feb 2 at 9am", the first number is not the day.
  const isMonthFollowedByDay =
    trailingMonth &&
    /^\d+$/.test(getText(context, index)) &&
    getText(context, index - 1) !== 'on' &&
    matchDayNumber(context, monthIndex + 1) &&
    isTokenBoundary(context, monthIndex + 2);
  return trailingMonth && !isMonthFollowedByDay
    ? { value: { month: trailingMonth, day: day.value }, endIndex: monthIndex + 1 }
    : null;
}

/** Matches a date with a month name and an optional year. */
export function matchNamedDate(context: MatchContext, index: number): Match<LocalDate> | null {
  const monthAndDay = matchMonthAndDay(context, index);
  if (monthAndDay === null) {
    return null;
  }
  const yearIndex = skipWord(context, monthAndDay.endIndex, ',');
  const yearText = getText(context, yearIndex);
  const hasYear = /^20\d\d$/.test(yearText);
  const date = resolveDate(monthAndDay.value, hasYear ? Number(yearText) : null, context);
  return date ? { value: date, endIndex: hasYear ? yearIndex + 1 : monthAndDay.endIndex } : null;
}

/** Matches a date with a month name in one word: "jan15", "15jan", "jan.15th" or "15-jan-2028". */
export function matchCompactDate(context: MatchContext, index: number): Match<LocalDate> | null {
  const groups = COMPACT_DATE_PATTERN.exec(getText(context, index));
  if (groups === null) {
    return null;
  }
  const { 1: leadingName = '', 2: day, 3: trailingName = '', 4: year } = groups;
  const month = leadingName && trailingName ? undefined : MONTHS_BY_NAME.get(leadingName || trailingName);
  const date = month && resolveDate({ month, day: Number(day) }, year ? Number(year) : null, context);
  return date ? { value: date, endIndex: index + 1 } : null;
}

function isMonthFirst(locale: string): boolean {
  return /11.*22/.test(formatDate('2000-11-22', locale, 'numeric'));
}

function parseNumericDate(text: string, context: MatchContext): LocalDate | null {
  const yearFirst = /^(20\d\d)([-/.])(\d\d?)\2(\d\d?)$/.exec(text);
  if (yearFirst) {
    return resolveDate(
      { month: Number(yearFirst[3]), day: Number(yearFirst[4]) },
      Number(yearFirst[1]),
      context,
    );
  }
  // Periods and hyphens need a full year, since "2.10" is a version and "3-5" a range.
  const groups =
    /^(\d\d?)\/(\d\d?)(?:\/(?:20)?(\d\d))?$/.exec(text) ?? /^(\d\d?)[.-](\d\d?)[.-]20(\d\d)$/.exec(text);
  if (groups === null) {
    return null;
  }
  const [first, second] = [Number(groups[1]), Number(groups[2])];
  const monthAndDay = isMonthFirst(context.locale)
    ? { month: first, day: second }
    : { month: second, day: first };
  return resolveDate(monthAndDay, groups[3] ? 2000 + Number(groups[3]) : null, context);
}

/** Matches "2027-02-01", or "1/25", "25/1/27" and "25.1.2027" in the order of the locale. */
export function matchNumericDate(context: MatchContext, index: number): Match<LocalDate> | null {
  const date = parseNumericDate(getText(context, index), context);
  return date ? { value: date, endIndex: index + 1 } : null;
}

/** Matches "the 20th" as the first such day on or after today. */
export function matchOrdinalDate(context: MatchContext, index: number): Match<LocalDate> | null {
  const day = matchOrdinal(context, skipWord(context, index, 'the'));
  if (day === null) {
    return null;
  }
  const today = getToday(context);
  const date = [0, 1, 2]
    .map((monthCount) => addMonths(today, monthCount, day.value))
    .find((candidate) => candidate >= today && splitDate(candidate).day === day.value);
  return date ? { value: date, endIndex: day.endIndex } : null;
}
