import { MINUTE_MS } from '../../time/durations.ts';
import { toLocalDateTime, type LocalDateTime } from '../../time/time-zone.ts';
import { matchClockTime, type ClockTime } from './match-clock-time.ts';
import { getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchQuantity } from './match-number.ts';
import {
  continuesTitle,
  isCapitalized,
  isPhraseBoundary,
  isQuantity,
  isTokenBoundary,
} from './phrase-boundaries.ts';
import { createWordSet } from './vocabulary.ts';

const TIME_PREPOSITIONS = createWordSet('at @ by around before for');
const RANGE_WORDS = createWordSet('to - – or');
const DURATION_PREPOSITIONS = createWordSet('in under sub');
const CITATION_VERBS = createWordSet('read study memorize memorise');
const LETTER_NUMBER_LABELS = createWordSet(
  'apartment apt charge cost costs flat gate is only owe pay room save seat size suite unit worth',
);
const MINUTE_UNITS = createWordSet('m min mins minute minutes');
const HOUR_UNITS = createWordSet('h hr hrs hour hours');

/** Tells "standup 9:30" from "read John 3:16" and "run a mile in 7:30". */
function isBareColonTime(
  context: MatchContext,
  index: number,
  { value, endIndex }: Match<ClockTime>,
): boolean {
  const isCitation = CITATION_VERBS.has(getText(context, index - 2)) && isCapitalized(context, index - 1);
  return (
    (!value.needsMeridiem || value.minute % 5 === 0) &&
    !isCitation &&
    !DURATION_PREPOSITIONS.has(getText(context, index - 1)) &&
    (index === 0 || isPhraseBoundary(context, endIndex))
  );
}

/** Tells "call Sam 5p" from "flat 2a" and "bags cost 5p". Outside the US, a bare "5p" may be pence. */
function isBareLetterTime(context: MatchContext, index: number, time: Match<ClockTime>): boolean {
  const text = getText(context, index);
  if (text.includes(':')) {
    return time.value.minute % 5 === 0 && isBareColonTime(context, index, time);
  }
  return (
    text.endsWith('p') &&
    context.locale.includes('-US') &&
    !TIME_PREPOSITIONS.has(getText(context, index - 1)) &&
    !LETTER_NUMBER_LABELS.has(getText(context, index - 1)) &&
    isTokenBoundary(context, time.endIndex)
  );
}

/** Matches a time of day with its preposition. `followsDate` is true directly after a date or repeat. */
export function matchTime(
  context: MatchContext,
  index: number,
  followsDate: boolean,
): Match<ClockTime> | null {
  const prepositionIndex = skipWord(context, index, 'due');
  const preposition = getText(context, prepositionIndex);
  const hasPreposition = TIME_PREPOSITIONS.has(preposition);
  const time = matchClockTime(
    context,
    hasPreposition ? skipWord(context, prepositionIndex + 1, 'around') : prepositionIndex,
  );
  if (time === null || (!hasPreposition && continuesTitle(context, index))) {
    return null;
  }
  // A task has no end time, so a range stays in the title whole.
  const rangeEnd =
    RANGE_WORDS.has(getText(context, time.endIndex)) && matchClockTime(context, time.endIndex + 1);
  if (rangeEnd && isPhraseBoundary(context, rangeEnd.endIndex)) {
    return null;
  }
  if (RANGE_WORDS.has(getText(context, index - 1)) && matchClockTime(context, index - 2) && !followsDate) {
    return null;
  }
  const hasAt = preposition === 'at' || preposition.startsWith('@');
  switch (time.value.notation) {
    case 'time': {
      // "midnight snack", "High Noon".
      const isNoun =
        !/\d/.test(preposition) &&
        (isCapitalized(context, index) || !isTokenBoundary(context, time.endIndex));
      return hasPreposition || followsDate || !isNoun ? time : null;
    }
    case 'colon':
      return hasAt || followsDate || isBareColonTime(context, index, time) ? time : null;
    case 'letter': {
      const isIntroduced = hasAt || ((hasPreposition || followsDate) && preposition !== 'for');
      const isTime = isIntroduced
        ? !isQuantity(context, index) && isPhraseBoundary(context, time.endIndex)
        : isBareLetterTime(context, index, time);
      return isTime ? time : null;
    }
    case 'number': {
      const isIntroduced = hasAt || preposition === 'by' || (followsDate && preposition !== 'for');
      return isIntroduced && !isQuantity(context, index) && isPhraseBoundary(context, time.endIndex)
        ? time
        : null;
    }
  }
}

/** Returns the index after the optional words "and a half". */
function skipHalf(context: MatchContext, index: number): number {
  const hasHalf = ['and', 'a', 'half'].every((word, offset) => getText(context, index + offset) === word);
  return hasHalf ? index + 3 : index;
}

/** Matches "45 minutes", "1.5 hours", "2h" or "half an hour". The value is in minutes. */
function matchDuration(context: MatchContext, index: number): Match<number> | null {
  const text = getText(context, index);
  if (text === 'half' && getText(context, index + 1) === 'an' && getText(context, index + 2) === 'hour') {
    return { value: 30, endIndex: index + 3 };
  }
  const [, digits, attachedUnit] = /^(\d{1,3}(?:\.\d+)?)([a-z]+)?$/.exec(text) ?? [];
  const quantity = digits ? { value: Number(digits), endIndex: index + 1 } : matchQuantity(context, index);
  if (quantity === null) {
    return null;
  }
  const unitIndex = skipHalf(context, quantity.endIndex);
  const unit = attachedUnit ?? getText(context, unitIndex);
  const endIndex = unitIndex + (attachedUnit ? 0 : 1);
  if (HOUR_UNITS.has(unit)) {
    const halfEndIndex = skipHalf(context, endIndex);
    const hasHalf = unitIndex > quantity.endIndex || halfEndIndex > endIndex;
    return { value: quantity.value * 60 + (hasHalf ? 30 : 0), endIndex: halfEndIndex };
  }
  return MINUTE_UNITS.has(unit) ? { value: quantity.value, endIndex } : null;
}

/** Matches "in 45 minutes" or "in 1 hour and 30 minutes", as elapsed time across a DST change. */
export function matchRelativeTime(context: MatchContext, index: number): Match<LocalDateTime> | null {
  const duration = getText(context, index) === 'in' ? matchDuration(context, index + 1) : null;
  if (duration === null) {
    return null;
  }
  const remainder = matchDuration(context, skipWord(context, duration.endIndex, 'and'));
  const { endIndex } = remainder ?? duration;
  if (index > 0 && !isPhraseBoundary(context, endIndex)) {
    return null;
  }
  const instant = new Date(context.now.getTime() + (duration.value + (remainder?.value ?? 0)) * MINUTE_MS);
  return { value: toLocalDateTime(instant, context.timeZone), endIndex };
}
