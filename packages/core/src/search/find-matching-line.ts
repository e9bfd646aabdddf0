import { findLiteralMatches, findMatches, type TextRange } from './highlight-matches.ts';
import { isAscii } from './normalize-search-text.ts';
import type { SearchQuery } from './parse-search-query.ts';

const MAX_COMPARED_MATCH_COUNT = 500;

/** A phrase can span a line break, and the range then has both lines. */
function extendToLine(text: string, { from, to }: TextRange): TextRange {
  const lineEnd = text.indexOf('\n', to);
  return { from: text.lastIndexOf('\n', from) + 1, to: lineEnd === -1 ? text.length : lineEnd };
}

/** A line scores the length of each distinct term in it, so "landlord" outweighs "the". */
function findBestLiteralLine(text: string, query: SearchQuery): TextRange | null {
  let best: { line: TextRange | null; score: number } = { line: null, score: 0 };
  let line = { from: 0, to: 0 };
  const terms = new Set<string>();
  for (const match of findLiteralMatches(text, query, query.termCount > 1 ? MAX_COMPARED_MATCH_COUNT : 1)) {
    if (match.to > line.to) {
      line = extendToLine(text, match);
      terms.clear();
    }
    terms.add(text.slice(match.from, match.to).toLowerCase());
    const score = [...terms].join('').length;
    if (score > best.score) {
      best = { line, score };
    }
  }
  return best.line;
}

/** Skips ASCII lines, where every match is a literal one. */
function findFirstFoldedLine(text: string, query: SearchQuery): TextRange | null {
  let from = 0;
  for (const line of text.split('\n')) {
    if (!isAscii(line) && findMatches(line, query, 1).length > 0) {
      return { from, to: from + line.length };
    }
    from += line.length + 1;
  }
  return null;
}

/** Returns the line of `text` to show for `query`. Literal matches come first, because they need no folding. */
export function findMatchingLine(text: string, query: SearchQuery): TextRange | null {
  return findBestLiteralLine(text, query) ?? findFirstFoldedLine(text, query);
}
