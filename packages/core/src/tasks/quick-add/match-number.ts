import { getHead, getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { CARDINALS_BY_NAME, ORDINALS_BY_NAME, TENS_BY_NAME } from './vocabulary.ts';

/** Matches a word of `valuesByName`, alone or after tens: "five", "forty five", "twenty-first". */
function matchNumberWords(
  context: MatchContext,
  index: number,
  valuesByName: ReadonlyMap<string, number>,
): Match<number> | null {
  const text = getText(context, index);
  const value = valuesByName.get(text);
  if (value) {
    return { value, endIndex: index + 1 };
  }
  const hyphenOffset = text.indexOf('-');
  const isHyphenated = hyphenOffset > 0;
  const tens = TENS_BY_NAME.get(isHyphenated ? text.slice(0, hyphenOffset) : text);
  if (!tens) {
    return null;
  }
  const units = valuesByName.get(isHyphenated ? text.slice(hyphenOffset + 1) : getText(context, index + 1));
  return units && units < 10 ? { value: tens + units, endIndex: index + (isHyphenated ? 1 : 2) } : null;
}

/** Matches a positive integer below 1,000 in digits, or below 100 in words. */
export function matchCardinal(context: MatchContext, index: number): Match<number> | null {
  const head = getHead(context, index);
  if (head !== 'CARDINAL' && head !== 'TENS') {
    return null;
  }
  const text = getText(context, index);
  const digitsValue = Number(text);
  if (digitsValue > 0) {
    return digitsValue < 1000 ? { value: digitsValue, endIndex: index + 1 } : null;
  }
  const tens = TENS_BY_NAME.get(text);
  return (
    matchNumberWords(context, index, CARDINALS_BY_NAME) ??
    (tens ? { value: tens, endIndex: index + 1 } : null)
  );
}

/** Matches "3rd" or "third". */
export function matchOrdinal(context: MatchContext, index: number): Match<number> | null {
  const head = getHead(context, index);
  if (head !== 'ORDINAL' && head !== 'TENS') {
    return null;
  }
  const text = getText(context, index);
  return /^[1-9]\d?(?:st|nd|rd|th)$/.test(text)
    ? { value: parseInt(text, 10), endIndex: index + 1 }
    : matchNumberWords(context, index, ORDINALS_BY_NAME);
}

/** Matches a cardinal, "a", "an" or "a couple of". */
export function matchQuantity(context: MatchContext, index: number): Match<number> | null {
  const text = getText(context, index);
  if (text !== 'a' && text !== 'an') {
    return matchCardinal(context, index);
  }
  return getText(context, index + 1) === 'couple'
    ? { value: 2, endIndex: skipWord(context, index + 2, 'of') }
    : { value: 1, endIndex: index + 1 };
}
