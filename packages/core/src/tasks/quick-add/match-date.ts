import { getWeekdayIndex, type LocalDate } from '../../time/local-date.ts';
import { WEEKDAYS } from '../recurrence/repeat-rule.ts';
import { indexByHead } from './index-by-head.ts';
import {
  matchCompactDate,
  matchNamedDate,
  matchNumericDate,
  matchOrdinalDate,
} from './match-calendar-date.ts';
import { getHead, getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import {
  matchDateOffset,
  matchDayInMonth,
  matchDeadlineAcronym,
  matchPeriodEnd,
  matchPeriodStart,
  matchRelativeDay,
  matchWeekAfter,
} from './match-relative-date.ts';
import { matchWeekdayDate } from './match-weekday.ts';
import { WEEKDAYS_BY_NAME } from './vocabulary.ts';

/** Matches "fri, jan 15", and "friday 1/15" or "friday the 15th" when that date is a Friday. */
function matchDateWithWeekday(context: MatchContext, index: number): Match<LocalDate> | null {
  const weekday = WEEKDAYS_BY_NAME.get(getText(context, index));
  if (weekday === undefined) {
    return null;
  }
  const dateIndex = skipWord(context, index + 1, ',');
  const date = matchNumericDate(context, dateIndex) ?? matchOrdinalDate(context, dateIndex);
  return (
    matchNamedDate(context, dateIndex) ??
    matchCompactDate(context, dateIndex) ??
    (date && WEEKDAYS[getWeekdayIndex(date.value)] === weekday ? date : null)
  );
}

// A notation precedes any other that matches a prefix of it.
const DATE_RULES = [
  { heads: 'RELATIVE_DAY this day', notation: 'relativeDay', match: matchRelativeDay },
  { heads: 'WEEKDAY', notation: 'phrase', match: matchDateWithWeekday },
  { heads: 'WEEKDAY this next', notation: 'weekday', match: matchWeekdayDate },
  { heads: 'MONTH CARDINAL ORDINAL TENS', notation: 'monthName', match: matchNamedDate },
  { heads: 'NUMERIC', notation: 'numeric', match: matchNumericDate },
  { heads: 'MONTH NUMERIC', notation: 'compact', match: matchCompactDate },
  { heads: 'in within a CARDINAL TENS', notation: 'phrase', match: matchDateOffset },
  { heads: 'a', notation: 'phrase', match: matchWeekAfter },
  { heads: 'this next', notation: 'phrase', match: matchPeriodStart },
  { heads: 'end', notation: 'phrase', match: matchPeriodEnd },
  { heads: 'eod eow eom', notation: 'deadline', match: matchDeadlineAcronym },
  { heads: 'ORDINAL TENS', notation: 'phrase', match: matchDayInMonth },
  { heads: 'ORDINAL TENS', notation: 'ordinal', match: matchOrdinalDate },
] as const;
const RULES_BY_HEAD = indexByHead(DATE_RULES);

export const DATE_HEADS = [...RULES_BY_HEAD.keys()].join(' ');

export interface DateMatch extends Match<LocalDate> {
  notation: (typeof DATE_RULES)[number]['notation'];
}

/** Matches a date in any notation, whatever surrounds it. */
export function matchDate(context: MatchContext, index: number): DateMatch | null {
  for (const { notation, match } of RULES_BY_HEAD.get(getHead(context, index)) ?? []) {
    const date = match(context, index);
    if (date) {
      return { value: date.value, endIndex: date.endIndex, notation };
    }
  }
  return null;
}
