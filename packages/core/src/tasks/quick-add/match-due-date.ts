import type { LocalDate } from '../../time/local-date.ts';
import { getOriginalText, getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchDate, type DateMatch } from './match-date.ts';
import { matchTime } from './match-time.ts';
import {
  continuesName,
  continuesTitle,
  isCapitalized,
  followsTopicPreposition,
  isPhraseBoundary,
  isQuantity,
  isTokenBoundary,
} from './phrase-boundaries.ts';
import { createWordSet, DAY_PARTS, TODAY_WORDS, TOMORROW_WORDS, WEEKDAYS_BY_NAME } from './vocabulary.ts';

const VERBS_WITH_BY = createWordSet('come drop pop stop swing');
const AMBIGUOUS_WEEKDAYS = createWordSet('sat sun');
const AMBIGUOUS_MONTHS = createWordSet('jan mar march april may june august');
const IDENTIFIER_LABELS = createWordSet(
  'branch called code coupon file folder named password promo tag username version voucher',
);
const DAY_PART_ACRONYMS = createWordSet('am pm eod');
const FRACTIONS = createWordSet('1/2 1/3 2/3 1/4 3/4 1/8 3/8 5/8 7/8 24/7');
const IDIOM_PREFIXES = new Map([
  ['monday', createWordSet('blue cyber easter manic')],
  ['tuesday', createWordSet('fat giving ruby shrove super taco')],
  ['wednesday', createWordSet('ash')],
  ['friday', createWordSet('black casual freaky good')],
  ['sunday', createWordSet('easter palm')],
  ['sun', createWordSet('direct full morning rising')],
  ['today', createWordSet('usa')],
]);
const SUNDAY_IDIOM_SUFFIXES = createWordSet('best paper roast school');

function isAcronym(context: MatchContext, index: number): boolean {
  return /^[A-Z\d]+$/.test(getOriginalText(context, index)) && /[a-z]/.test(context.input);
}

/** Tells "tennis sat with Omar" from "buy sun cream" and "take the SAT". */
function isWeekdayAbbreviation(context: MatchContext, index: number): boolean {
  const endsDate =
    index === 0
      ? isPhraseBoundary(context, index + 1)
      : isTokenBoundary(context, index + 1) || ['with', 'about'].includes(getText(context, index + 1));
  return endsDate && !isAcronym(context, index);
}

/** `isIntroduced` is true when a preposition or a time of day precedes the date at `index`. */
function isDueDate(
  context: MatchContext,
  index: number,
  { notation, endIndex }: DateMatch,
  isIntroduced: boolean,
): boolean {
  const text = getText(context, index);
  const endsPhrase = isPhraseBoundary(context, endIndex);
  // "Tomorrow Never Dies", "Friday Night Lights".
  const startsName = !endsPhrase && isCapitalized(context, index) && isCapitalized(context, endIndex);
  // "The Day After Tomorrow", "Around the World in 80 Days".
  const endsName = endIndex - index > 2 && isCapitalized(context, endIndex - 1);
  switch (notation) {
    case 'relativeDay':
      // "2day shipping" takes two days.
      if (text === '2day') {
        return endsPhrase && !continuesTitle(context, index);
      }
      return !endsName && (index === 0 || !startsName) && (endsPhrase || !continuesName(context, index));
    case 'phrase':
      return (
        !(getOriginalText(context, index) === 'in' && endsName && isCapitalized(context, index - 1)) &&
        (endsPhrase || index === 0)
      );
    case 'monthName': {
      const isAmbiguous =
        getText(context, endIndex - 2) === 'of' ||
        AMBIGUOUS_MONTHS.has(text) ||
        AMBIGUOUS_MONTHS.has(getText(context, endIndex - 1));
      return !isAmbiguous || isIntroduced || endsPhrase || index === 0;
    }
    case 'compact': {
      // "use JAN20", "merge branch dec10".
      const isIdentifier = isAcronym(context, index) || IDENTIFIER_LABELS.has(getText(context, index - 1));
      return endsPhrase && (isIntroduced || !isIdentifier);
    }
    case 'deadline':
      return isIntroduced && endsPhrase && getText(context, index - 1) !== 'on';
    case 'weekday':
      if (AMBIGUOUS_WEEKDAYS.has(text) && endIndex === index + 1) {
        return isIntroduced ? endsPhrase : isWeekdayAbbreviation(context, index);
      }
      return (
        endsPhrase ||
        isIntroduced ||
        (index === 0 && !startsName && text !== 'wed') ||
        !WEEKDAYS_BY_NAME.has(text)
      );
    case 'numeric':
      if (FRACTIONS.has(text)) {
        const isFactor = getText(context, index - 1) === 'by' && isQuantity(context, index - 1);
        return (isIntroduced && endsPhrase && !isFactor) || matchTime(context, endIndex, false) !== null;
      }
      return endsPhrase || isIntroduced || index === 0;
    case 'ordinal': {
      const hasDigits = /^\d/.test(getText(context, endIndex - 1));
      // "Friday the 13th" is a name when the next 13th is not a Friday.
      if (WEEKDAYS_BY_NAME.has(getText(context, index - 1))) {
        return false;
      }
      const hasArticle = text === 'the';
      return isIntroduced
        ? endsPhrase && (hasDigits || hasArticle)
        : hasDigits && hasArticle && isTokenBoundary(context, endIndex);
    }
  }
}

/** Returns true when the word at `index` is a preposition of the date that follows, unlike in "stop by tomorrow". */
function isDatePreposition(context: MatchContext, index: number): boolean {
  const nextText = getText(context, index + 1);
  switch (getText(context, index)) {
    case 'on':
      return !TODAY_WORDS.has(nextText) && !TOMORROW_WORDS.has(nextText);
    case 'by':
      return !VERBS_WITH_BY.has(getText(context, index - 1));
    case 'at':
      return getText(context, skipWord(context, index + 1, 'the')) === 'end';
    case 'before':
    case 'for':
      return true;
    default:
      return false;
  }
}

/** Returns true when a neighbor binds the date at `index`, which has no preposition, into the title. */
function isBoundToTitle(context: MatchContext, index: number, { notation }: DateMatch): boolean {
  const text = getText(context, index);
  return (
    IDIOM_PREFIXES.get(text)?.has(getText(context, index - 1)) ||
    (text === 'sunday' && SUNDAY_IDIOM_SUFFIXES.has(getText(context, index + 1))) ||
    (notation === 'relativeDay' ? followsTopicPreposition(context, index) : continuesTitle(context, index))
  );
}

/** An acronym counts only as the last word: in "friday PM sync" it is title text. */
function isDayPart(context: MatchContext, index: number): boolean {
  const text = getText(context, index);
  return DAY_PARTS.has(text) || (DAY_PART_ACRONYMS.has(text) && index === context.words.length - 1);
}

/** Matches a date with its preposition and part of day, unless its neighbors show that it is title text. */
export function matchDueDate(
  context: MatchContext,
  index: number,
  followsTime: boolean,
): Match<LocalDate> | null {
  const prepositionIndex = skipWord(context, index, 'due');
  const preposition = getText(context, prepositionIndex);
  const dateIndex = isDatePreposition(context, prepositionIndex) ? prepositionIndex + 1 : prepositionIndex;
  const date = getText(context, dateIndex) === 'at' ? null : matchDate(context, dateIndex);
  if (date === null) {
    return null;
  }
  const isBare = dateIndex === index;
  if (isBare && isBoundToTitle(context, index, date)) {
    return null;
  }
  const match = isDayPart(context, date.endIndex) ? { ...date, endIndex: date.endIndex + 1 } : date;
  // "for" also precedes nouns: "slides for monday meeting", "study for SAT".
  const isIntroduced = followsTime || (!isBare && preposition !== 'for');
  return isDueDate(context, dateIndex, match, isIntroduced) ? match : null;
}
