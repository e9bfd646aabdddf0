import type { LocalDate } from '../../time/local-date.ts';
import { getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchDate } from './match-date.ts';
import { matchCardinal } from './match-number.ts';
import { matchPeriod, type Period } from './match-period.ts';
import { matchMonth } from './match-relative-date.ts';
import { isPhraseBoundary } from './phrase-boundaries.ts';
import { createWordSet } from './vocabulary.ts';

export type RepeatEnd = { untilDate: LocalDate } | { count: number } | { duration: Period };

const START_WORDS = createWordSet('starting beginning');
const END_WORDS = createWordSet('until till til through thru ending');
// These also occur in titles, so they count only directly after the repeat or its date or time.
const ATTACHED_START_WORDS = createWordSet('from start starts');
const ATTACHED_END_WORDS = createWordSet('to end ends');
const COUNT_UNITS = createWordSet('times occurrences sessions');

export const START_HEADS = [...START_WORDS, ...ATTACHED_START_WORDS].join(' ');
export const END_HEADS = [...END_WORDS, ...ATTACHED_END_WORDS, 'CARDINAL', 'TENS', 'a', 'next'].join(' ');

function matchBoundDate(context: MatchContext, index: number): Match<LocalDate> | null {
  const dateIndex = skipWord(context, skipWord(context, index, 'on'), 'from');
  const date = matchDate(context, dateIndex);
  if (date && date.notation !== 'ordinal') {
    return date;
  }
  const partialDate = date ?? matchMonth(context, skipWord(context, dateIndex, 'in'));
  return partialDate && isPhraseBoundary(context, partialDate.endIndex) ? partialDate : null;
}

/** Matches "starting monday", and "from jan 20" when `isAttached` to a repeat. */
export function matchStartDate(
  context: MatchContext,
  index: number,
  isAttached: boolean,
): Match<LocalDate> | null {
  const text = getText(context, index);
  return START_WORDS.has(text) || (isAttached && ATTACHED_START_WORDS.has(text))
    ? matchBoundDate(context, index + 1)
    : null;
}

/** Matches "until jan 20" or "for 6 weeks", and "10 times" when `isAttached` to the repeat. */
export function matchRepeatEnd(
  context: MatchContext,
  index: number,
  isAttached: boolean,
  startDate: LocalDate,
): Match<RepeatEnd> | null {
  const text = getText(context, index);
  if (END_WORDS.has(text) || (isAttached && ATTACHED_END_WORDS.has(text))) {
    const nextDate = matchBoundDate(context, index + 1);
    // "from oct 1 until march 1" ends in the March after that October.
    const date =
      nextDate && nextDate.value < startDate
        ? matchBoundDate({ ...context, localNow: { date: startDate, time: '00:00' } }, index + 1)
        : nextDate;
    return date && { value: { untilDate: date.value }, endIndex: date.endIndex };
  }
  const count = isAttached ? matchCardinal(context, skipWord(context, index, 'for')) : null;
  if (
    count &&
    COUNT_UNITS.has(getText(context, count.endIndex)) &&
    isPhraseBoundary(context, count.endIndex + 1)
  ) {
    return { value: { count: count.value }, endIndex: count.endIndex + 1 };
  }
  const periodIndex = skipWord(context, skipWord(context, index + 1, 'the'), 'next');
  const duration = text === 'for' ? matchPeriod(context, periodIndex) : null;
  return duration && { value: { duration: duration.value }, endIndex: duration.endIndex };
}
