import { findMatchingLine } from '../search/find-matching-line.ts';
import { parseSearchQuery } from '../search/parse-search-query.ts';
import { formatLineId } from './markdown/line-id.ts';

/** The line at which a note opens: the line of a task, or the one that a search result showed. */
export interface LineTarget {
  lineId?: string;
  searchText?: string;
}

/** Returns an offset within the target line, or null when `markdown` has no such line. */
export function findTargetOffset(markdown: string, { lineId, searchText = '' }: LineTarget): number | null {
  if (lineId) {
    const offset = markdown.indexOf(formatLineId(lineId));
    return offset === -1 ? null : offset;
  }
  const query = parseSearchQuery(searchText);
  return query === null ? null : (findMatchingLine(markdown, query)?.from ?? null);
}
