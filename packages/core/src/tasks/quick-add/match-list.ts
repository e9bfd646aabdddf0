import { getOriginalText, getText, type Match, type MatchContext } from './match-context.ts';
import { matchClockTime } from './match-clock-time.ts';
import { splitWords } from './split-words.ts';

// "@$20" and "@3.50" are prices.
const AMOUNT_PATTERN = /^@(?:[$£€¥@]|[\d.,:%/-]*$)/;

function matchExistingList(context: MatchContext, index: number): Match<string> | null {
  let longestMatch: Match<string> | null = null;
  for (const listName of context.listNames) {
    const nameWords = splitWords(`@${listName}`);
    const endIndex = index + nameWords.length;
    if (
      endIndex > (longestMatch?.endIndex ?? index) &&
      nameWords.every((word, offset) => word.text === getText(context, index + offset))
    ) {
      longestMatch = { value: listName, endIndex };
    }
  }
  return longestMatch;
}

/** Matches "@" and the longest existing list name, or else one word as the name of a new list. */
export function matchList(context: MatchContext, index: number): Match<string> | null {
  const text = getText(context, index);
  if (!text.startsWith('@')) {
    return null;
  }
  const isName = !AMOUNT_PATTERN.test(text) && matchClockTime(context, index) === null;
  return (
    matchExistingList(context, index) ??
    (isName ? { value: getOriginalText(context, index).slice(1), endIndex: index + 1 } : null)
  );
}
