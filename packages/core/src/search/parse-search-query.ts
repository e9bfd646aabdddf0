import { markTitleTokens, normalizeSearchText, TOKEN_PATTERN } from './normalize-search-text.ts';

export const MAX_QUERY_LENGTH = 200;

// A quoted phrase, or else a run of characters without whitespace.
const TERM_PATTERN = /["“„][^"“”]*["“”]|\S+/g;
// Whitespace, ASCII, general and CJK punctuation, and Thai marks. A \p class would be slow to compile per query.
const TOKEN_SEPARATOR = String.raw`[\s!-/:-@[-\x60{-~\u2000-\u206F\u3000-\u3004\u3008-\u3020\u30FB\u0E31\u0E34-\u0E3A\u0E47-\u0E4E]*`;

export interface SearchQuery {
  /** An FTS5 expression in which every term is a prefix phrase. */
  matchExpression: string;
  /** Like `matchExpression`, but every term must be in the title. */
  titleMatchExpression: string;
  /** A global pattern that matches any term in text without accents. */
  termPattern: RegExp;
  termCount: number;
}

/** Returns null when `text` has no letter or digit. No other character reaches FTS5, so none is syntax. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const terms = (text.slice(0, MAX_QUERY_LENGTH).match(TERM_PATTERN) ?? [])
    .map((term) => normalizeSearchText(term).match(TOKEN_PATTERN))
    .filter((tokens) => tokens !== null);
  if (terms.length === 0) {
    return null;
  }
  const alternatives = terms
    .map((tokens) => tokens.join(TOKEN_SEPARATOR))
    .sort((left, right) => right.length - left.length);
  const phrases = terms.map((tokens) => tokens.join(' '));
  return {
    matchExpression: phrases.map((phrase) => `("${phrase}"* OR "${markTitleTokens(phrase)}"*)`).join(' AND '),
    titleMatchExpression: phrases.map((phrase) => `"${markTitleTokens(phrase)}"*`).join(' AND '),
    termPattern: new RegExp(alternatives.join('|'), 'gi'),
    termCount: terms.length,
  };
}
