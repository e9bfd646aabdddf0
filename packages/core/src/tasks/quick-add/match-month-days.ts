import { selectWeekdays, type RepeatRule } from '../recurrence/repeat-rule.ts';
import { getHead, getText, matchSequence, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchOrdinal } from './match-number.ts';
import { findWeekday, matchWorkday } from './match-weekday.ts';

const MAX_WEEKDAY_ORDINAL = 5;
const MAX_WORKDAY_ORDINAL = 23;
const MAX_DAY_ORDINAL = 31;

/** Matches "the 2nd" as 2, "last" as -1 and "second to last" as -2. */
function matchPosition(context: MatchContext, startIndex: number): Match<number> | null {
  const index = skipWord(context, startIndex, 'the');
  const text = getText(context, index);
  if (text === 'last' || text === 'penultimate' || text === 'second-to-last') {
    return { value: text === 'last' ? -1 : -2, endIndex: index + 1 };
  }
  const ordinal = matchOrdinal(context, index);
  if (ordinal === null) {
    return null;
  }
  const lastIndex = skipWord(context, ordinal.endIndex, 'to');
  return getText(context, lastIndex) === 'last'
    ? { value: -ordinal.value, endIndex: lastIndex + 1 }
    : ordinal;
}

/** Matches days within a month: "the 1st and 15th", "last day", "second tuesday" or "last weekday". */
export function matchMonthDays(context: MatchContext, index: number): Match<Partial<RepeatRule>> | null {
  const head = getHead(context, index);
  const sequence =
    head === 'ORDINAL' || head === 'TENS' ? matchSequence(context, index, matchPosition) : null;
  if (sequence === null) {
    return null;
  }
  const { value: positions, endIndex } = sequence;
  const highestPosition = Math.max(...positions.map(Math.abs));

  const noun = getText(context, endIndex);
  const weekday = noun === 'weekend' ? 'SA' : findWeekday(noun);
  if (weekday) {
    const weekdays = positions.map((ordinal) => ({ weekday, ordinal }));
    return highestPosition <= MAX_WEEKDAY_ORDINAL ? { value: { weekdays }, endIndex: endIndex + 1 } : null;
  }
  const workday = matchWorkday(context, endIndex);
  if (workday) {
    const value = { weekdays: selectWeekdays(workday.value), setPositions: positions };
    return highestPosition <= MAX_WORKDAY_ORDINAL ? { value, endIndex: workday.endIndex } : null;
  }
  return highestPosition <= MAX_DAY_ORDINAL
    ? { value: { monthDays: positions }, endIndex: skipWord(context, endIndex, 'day') }
    : null;
}
