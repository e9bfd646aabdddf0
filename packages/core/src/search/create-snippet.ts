import { isCodeFence } from '../notes/markdown/code-blocks.ts';
import { toPlainText } from '../notes/markdown/to-plain-text.ts';
import { findMatchingLine } from './find-matching-line.ts';
import {
  findLiteralMatches,
  findMatches,
  highlightMatches,
  type HighlightedText,
} from './highlight-matches.ts';
import type { SearchQuery } from './parse-search-query.ts';

/** The number of characters at the start of a body that `createPreview` reads. */
export const PREVIEW_SOURCE_LENGTH = 300;

const SNIPPET_LENGTH = 140;
// Short enough that the match is on the first two lines of a row, also in full-width characters.
const LEADING_CONTEXT_LENGTH = 24;

/** Like `slice`, but drops the half of a surrogate pair that a bound would leave. */
function sliceCharacters(text: string, from: number, to: number): string {
  return text.slice(from, to).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, '');
}

/** Returns the start of `markdown` as one line of plain text. */
export function createPreview(markdown: string): string {
  return sliceCharacters(markdown, 0, PREVIEW_SOURCE_LENGTH)
    .split('\n')
    .filter((line) => !isCodeFence(line))
    .map(toPlainText)
    .filter((line) => line !== '')
    .join(' · ');
}

function prependEllipsis({ text, matches }: HighlightedText): HighlightedText {
  return { text: `…${text}`, matches: matches.map(({ from, to }) => ({ from: from + 1, to: to + 1 })) };
}

function cutAroundMatch(line: string, query: SearchQuery): HighlightedText | null {
  const match = findLiteralMatches(line, query, 1)[0] ?? findMatches(line, query, 1)[0];
  if (match === undefined) {
    return null;
  }
  const contextStart = match.from - LEADING_CONTEXT_LENGTH;
  const from = contextStart <= 0 ? 0 : contextStart + line.slice(contextStart, match.from).indexOf(' ') + 1;
  // An ellipsis folds to three periods, so matching with it would have to map every offset back.
  const snippet = highlightMatches(sliceCharacters(line, from, from + SNIPPET_LENGTH), query);
  return from === 0 ? snippet : prependEllipsis(snippet);
}

/** Returns the text around a match in `markdown`, or its start when only the title matches. */
export function createSnippet(markdown: string, query: SearchQuery): HighlightedText {
  const range = findMatchingLine(markdown, query);
  const line = range === null ? '' : markdown.slice(range.from, range.to);
  // The plain text has no match when the match is in a link's destination.
  const snippet = cutAroundMatch(toPlainText(line), query) ?? cutAroundMatch(line, query);
  return snippet ?? { text: createPreview(markdown), matches: [] };
}
