import { foldText, hasUnspacedCharacter } from './normalize-search-text.ts';
import type { SearchQuery } from './parse-search-query.ts';

const MAX_HIGHLIGHT_COUNT = 10;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

export interface TextRange {
  from: number;
  to: number;
}

export interface HighlightedText {
  text: string;
  /** In order and without overlap. */
  matches: TextRange[];
}

function isTokenStart(text: string, index: number): boolean {
  return (
    !WORD_CHARACTER_PATTERN.test(text.charAt(index - 1)) ||
    hasUnspacedCharacter(text.slice(index - 1, index + 1))
  );
}

/** Returns the last offset in `text` at which at most `foldedOffset` folded characters precede. */
function toOriginalOffset(text: string, foldedOffset: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldText(text.slice(0, middle)).length <= foldedOffset) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Returns the first `maxCount` ranges of `text` that differ from a term at most in case. */
export function findLiteralMatches(
  text: string,
  { termPattern }: SearchQuery,
  maxCount: number,
): TextRange[] {
  const matches: TextRange[] = [];
  termPattern.lastIndex = 0;
  while (matches.length < maxCount) {
    const match = termPattern.exec(text);
    if (match === null) {
      break;
    }
    if (isTokenStart(text, match.index)) {
      matches.push({ from: match.index, to: termPattern.lastIndex });
    }
  }
  return matches;
}

/** Returns the first `maxCount` ranges of `text` that match a term, by the rules of the search index. */
export function findMatches(text: string, query: SearchQuery, maxCount: number): TextRange[] {
  const foldedText = foldText(text);
  const matches = findLiteralMatches(foldedText, query, maxCount);
  if (foldedText.length === text.length) {
    return matches;
  }
  return matches.map(({ from, to }) => ({
    from: toOriginalOffset(text, from),
    to: toOriginalOffset(text, to),
  }));
}

export function highlightMatches(text: string, query: SearchQuery): HighlightedText {
  return { text, matches: findMatches(text, query, MAX_HIGHLIGHT_COUNT) };
}
