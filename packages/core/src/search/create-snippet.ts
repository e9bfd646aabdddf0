import { isCodeFence } from '../notes/markdown/code-blocks.ts';
import { toPlainText } from '../notes/markdown/to-plain-text.ts';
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

function cutAroundMatch(line: string, query: SearchQuery): string | null {
  const [match] = findMatches(line, query, 1);
  if (match === undefined) {
    return null;
  }
  if (match.from <= LEADING_CONTEXT_LENGTH) {
    return sliceCharacters(line, 0, SNIPPET_LENGTH);
  }
  const contextStart = match.from - LEADING_CONTEXT_LENGTH;
  const wordStart = contextStart + line.slice(contextStart, match.from).indexOf(' ') + 1;
  return `…${sliceCharacters(line, wordStart, wordStart + SNIPPET_LENGTH)}`;
}

/** Tries a literal match first, because that needs no folding of the text. */
function findMatchingLine(markdown: string, query: SearchQuery): string {
  const [match] = findLiteralMatches(markdown, query, 1);
  if (match === undefined) {
    return markdown.split('\n').find((line) => findMatches(line, query, 1).length > 0) ?? '';
  }
  const lineEnd = markdown.indexOf('\n', match.to);
  return markdown.slice(markdown.lastIndexOf('\n', match.from) + 1, lineEnd === -1 ? undefined : lineEnd);
}

/** Returns the text around a match in `markdown`, or its start when only the title matches. */
export function createSnippet(markdown: string, query: SearchQuery): HighlightedText {
  const line = findMatchingLine(markdown, query);
  // The plain text has no match when the match is in a link's destination.
  const text = cutAroundMatch(toPlainText(line), query) ?? cutAroundMatch(line, query);
  return text === null ? { text: createPreview(markdown), matches: [] } : highlightMatches(text, query);
}
