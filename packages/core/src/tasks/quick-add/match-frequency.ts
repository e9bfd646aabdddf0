import { getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchCardinal, matchOrdinal } from './match-number.ts';
import { matchCompactPeriod, matchPeriodUnit, type Period } from './match-period.ts';
import { continuesName, continuesTitle, isWordGroupBoundary } from './phrase-boundaries.ts';
import { DAY_PARTS, EVERY_WORDS } from './vocabulary.ts';

const PERIODS_BY_ADVERB = new Map<string, Period>([
  ['daily', { frequency: 'DAILY', interval: 1 }],
  ['everyday', { frequency: 'DAILY', interval: 1 }],
  ['nightly', { frequency: 'DAILY', interval: 1 }],
  ['weekly', { frequency: 'WEEKLY', interval: 1 }],
  ['biweekly', { frequency: 'WEEKLY', interval: 2 }],
  ['bi-weekly', { frequency: 'WEEKLY', interval: 2 }],
  ['fortnightly', { frequency: 'WEEKLY', interval: 2 }],
  ['monthly', { frequency: 'MONTHLY', interval: 1 }],
  ['quarterly', { frequency: 'MONTHLY', interval: 3 }],
  ['yearly', { frequency: 'YEARLY', interval: 1 }],
  ['annually', { frequency: 'YEARLY', interval: 1 }],
]);

export const FREQUENCY_HEADS = ['every', 'each', 'once', ...PERIODS_BY_ADVERB.keys()].join(' ');

/** Matches "every" as 1, "every other" as 2 and "every 3" as 3. */
export function matchEvery(context: MatchContext, startIndex: number): Match<number> | null {
  const index = skipWord(context, startIndex, 'once');
  if (!EVERY_WORDS.has(getText(context, index))) {
    return null;
  }
  if (['other', 'alternate'].includes(getText(context, index + 1))) {
    return { value: 2, endIndex: index + 2 };
  }
  return matchCardinal(context, index + 1) ?? { value: 1, endIndex: index + 1 };
}

/** Matches "weekly", "once a week", "every 2 weeks", "every third day" or "every morning". */
export function matchFrequency(context: MatchContext, index: number): Match<Period> | null {
  const text = getText(context, index);
  const adverbPeriod = PERIODS_BY_ADVERB.get(text);
  if (adverbPeriod) {
    const isAdjective = continuesTitle(context, index) || !isWordGroupBoundary(context, index + 1);
    return isAdjective || continuesName(context, index) ? null : { value: adverbPeriod, endIndex: index + 1 };
  }
  if (text === 'once' && ['a', 'per'].includes(getText(context, index + 1))) {
    return matchPeriodUnit(context, index + 2);
  }
  const every = matchEvery(context, index);
  if (every === null) {
    return null;
  }
  const { value: interval, endIndex } = matchOrdinal(context, every.endIndex) ?? every;
  return DAY_PARTS.has(getText(context, endIndex))
    ? { value: { frequency: 'DAILY', interval }, endIndex: endIndex + 1 }
    : (matchPeriodUnit(context, endIndex, interval) ?? matchCompactPeriod(context, index + 1));
}
