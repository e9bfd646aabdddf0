import type { LocalDate } from '../../time/local-date.ts';
import { getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchDate } from './match-date.ts';
import { matchCardinal } from './match-number.ts';
import { matchPeriod, type Period } from './match-period.ts';
import { isPhraseBoundary } from './phrase-boundaries.ts';
import { createWordSet } from './vocabulary.ts';

export type RepeatEnd = { untilDate: LocalDate } | { count: number } | { duration: Period };

const START_WORDS = createWordSet('starting starts start beginning from');
const END_WORDS = createWordSet('until till til through thru ending ends to');
const COUNT_UNITS = createWordSet('times occurrences sessions');

/** Matches "starting monday" or "from jan 20". */
export function matchRepeatStart(context: MatchContext, index: number): Match<LocalDate> | null {
  if (!START_WORDS.has(getText(context, index))) {
    return null;
  }
  const date = matchDate(context, skipWord(context, skipWord(context, index + 1, 'on'), 'from'));
  return date?.notation === 'ordinal' && !isPhraseBoundary(context, date.endIndex) ? null : date;
}

/** Matches "until jan 20", "10 times" or "for 6 weeks". */
export function matchRepeatEnd(context: MatchContext, index: number): Match<RepeatEnd> | null {
  const text = getText(context, index);
  const date = END_WORDS.has(text) ? matchDate(context, skipWord(context, index + 1, 'on')) : null;
  if (date && (date.notation !== 'ordinal' || isPhraseBoundary(context, date.endIndex))) {
    return { value: { untilDate: date.value }, endIndex: date.endIndex };
  }
  const count = matchCardinal(context, skipWord(context, index, 'for'));
  if (
    count &&
    COUNT_UNITS.has(getText(context, count.endIndex)) &&
    isPhraseBoundary(context, count.endIndex + 1)
  ) {
    return { value: { count: count.value }, endIndex: count.endIndex + 1 };
  }
  const duration =
    text === 'for'
      ? matchPeriod(context, skipWord(context, skipWord(context, index + 1, 'the'), 'next'))
      : null;
  return duration && { value: { duration: duration.value }, endIndex: duration.endIndex };
}
