import type { LocalDate } from '../../time/local-date.ts';
import { getOriginalText, getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchDate, type DateMatch } from './match-date.ts';
import { matchTime } from './match-time.ts';
import { continuesTitle, isPhraseBoundary, isTokenBoundary } from './phrase-boundaries.ts';
import { createWordSet, DAY_PARTS, WEEKDAYS_BY_NAME } from './vocabulary.ts';

const DATE_PREPOSITIONS = createWordSet('on by before for');
const AMBIGUOUS_WEEKDAYS = createWordSet('sat sun');
const AMBIGUOUS_MONTHS = createWordSet('jan mar march april may june august');
const FRACTIONS = createWordSet('1/2 1/3 2/3 1/4 3/4 1/8 3/8 5/8 7/8 24/7');
const IDIOMS = new Set([
  'ash wednesday',
  'black friday',
  'casual friday',
  'cyber monday',
  'easter monday',
  'easter sunday',
  'fat tuesday',
  'freaky friday',
  'full sun',
  'giving tuesday',
  'good friday',
  'morning sun',
  'palm sunday',
  'rising sun',
  'ruby tuesday',
  'shrove tuesday',
  'super tuesday',
  'taco tuesday',
  'usa today',
]);

/** `isIntroduced` is true when a preposition or a time of day precedes the date at `index`. */
function isDueDate(
  context: MatchContext,
  index: number,
  { notation, endIndex }: DateMatch,
  isIntroduced: boolean,
): boolean {
  const text = getText(context, index);
  const endsPhrase = isPhraseBoundary(context, endIndex);
  switch (notation) {
    case 'relativeDay':
      return true;
    case 'phrase':
      return endsPhrase || index === 0;
    case 'monthName': {
      const isAmbiguous = AMBIGUOUS_MONTHS.has(text) || AMBIGUOUS_MONTHS.has(getText(context, endIndex - 1));
      return !isAmbiguous || isIntroduced || endsPhrase || index === 0;
    }
    case 'weekday':
      if (AMBIGUOUS_WEEKDAYS.has(text) && endIndex === index + 1) {
        const isAcronym = getOriginalText(context, index) === text.toUpperCase();
        return isIntroduced ? endsPhrase : !isAcronym && isTokenBoundary(context, endIndex);
      }
      return endsPhrase || isIntroduced || !WEEKDAYS_BY_NAME.has(text);
    case 'numeric':
      if (FRACTIONS.has(text)) {
        return (isIntroduced && endsPhrase) || matchTime(context, endIndex, false) !== null;
      }
      return endsPhrase || (/\d{4}/.test(text) && (isIntroduced || index === 0));
    case 'ordinal': {
      const hasDigits = /^\d/.test(getText(context, endIndex - 1));
      const hasArticle = text === 'the';
      return isIntroduced
        ? endsPhrase && (hasDigits || hasArticle)
        : hasDigits && hasArticle && isTokenBoundary(context, endIndex);
    }
  }
}

/** Matches a date with its preposition and part of day, unless its neighbors show that it is title text. */
export function matchDueDate(
  context: MatchContext,
  index: number,
  followsTime: boolean,
): Match<LocalDate> | null {
  const prepositionIndex = skipWord(context, index, 'due');
  const preposition = getText(context, prepositionIndex);
  const isAtEnd =
    preposition === 'at' && getText(context, skipWord(context, prepositionIndex + 1, 'the')) === 'end';
  const dateIndex = DATE_PREPOSITIONS.has(preposition) || isAtEnd ? prepositionIndex + 1 : prepositionIndex;
  const date = matchDate(context, dateIndex);
  if (date === null) {
    return null;
  }
  const isBare = dateIndex === index;
  if (
    isBare &&
    (continuesTitle(context, index) ||
      IDIOMS.has(`${getText(context, index - 1)} ${getText(context, index)}`))
  ) {
    return null;
  }
  const hasDayPart = DAY_PARTS.has(getText(context, date.endIndex));
  const match = hasDayPart ? { ...date, endIndex: date.endIndex + 1 } : date;
  // "for" also precedes nouns: "slides for monday meeting", "study for SAT".
  const isIntroduced = followsTime || (!isBare && preposition !== 'for');
  return isDueDate(context, dateIndex, match, isIntroduced) ? match : null;
}
