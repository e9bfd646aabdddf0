import { getWeekdayIndex, type LocalDate } from '../../time/local-date.ts';
import { WEEKDAYS } from '../recurrence/repeat-rule.ts';
import { matchNamedDate, matchNumericDate, matchOrdinalDate } from './match-calendar-date.ts';
import { getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import {
  matchDateOffset,
  matchDayInMonth,
  matchPeriodEnd,
  matchPeriodStart,
  matchRelativeDay,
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
    (date && WEEKDAYS[getWeekdayIndex(date.value)] === weekday ? date : null)
  );
}

// A notation precedes any other that matches a prefix of it.
const DATE_MATCHERS = [
  { notation: 'relativeDay', match: matchRelativeDay },
  { notation: 'phrase', match: matchDateWithWeekday },
  { notation: 'weekday', match: matchWeekdayDate },
  { notation: 'monthName', match: matchNamedDate },
  { notation: 'numeric', match: matchNumericDate },
  { notation: 'phrase', match: matchDateOffset },
  { notation: 'phrase', match: matchPeriodStart },
  { notation: 'phrase', match: matchPeriodEnd },
  { notation: 'phrase', match: matchDayInMonth },
  { notation: 'ordinal', match: matchOrdinalDate },
] as const;

export interface DateMatch extends Match<LocalDate> {
  notation: (typeof DATE_MATCHERS)[number]['notation'];
}

/** Matches a date in any notation, whatever surrounds it. */
export function matchDate(context: MatchContext, index: number): DateMatch | null {
  for (const { notation, match } of DATE_MATCHERS) {
    const date = match(context, index);
    if (date) {
      return { ...date, notation };
    }
  }
  return null;
}
