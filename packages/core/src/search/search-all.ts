import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { compareRanks, findTopMatches } from './find-top-matches.ts';
import type { SearchScope } from './list-matches.ts';
import { parseSearchQuery } from './parse-search-query.ts';
import { readEventResults, readNoteResults, readTaskResults } from './read-results.ts';
import type { SearchResult } from './search-result.ts';
import type { SearchKind } from './search-tables.ts';

const DEFAULT_LIMIT = 50;

const SCOPES: SearchScope[] = [
  { kind: 'note' },
  { kind: 'task' },
  {
    kind: 'event',
    entityIds: sql`(select searchId as id from events cross join calendars on calendars.id = calendarId where visible)`,
  },
];

const RESULT_READERS = { note: readNoteResults, task: readTaskResults, event: readEventResults };

export interface SearchRequest {
  text: string;
  /** Every kind when absent. */
  kind?: SearchKind;
  limit?: number;
}

/** Searches notes, logs, tasks and the events of visible calendars, in the order of `findTopMatches`. */
export async function searchAll(
  context: CoreContext,
  { text, kind, limit = DEFAULT_LIMIT }: SearchRequest,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(text);
  if (query === null) {
    return [];
  }
  const scopes = SCOPES.filter((scope) => kind === undefined || scope.kind === kind);
  const matches = await findTopMatches(context, scopes, query, limit);
  const results = await Promise.all(
    Array.from(new Set(matches.map((match) => match.kind)), (matchedKind) => {
      const matchesOfKind = matches.filter((match) => match.kind === matchedKind);
      return RESULT_READERS[matchedKind](context, query, matchesOfKind);
    }),
  );
  return results.flat().sort(compareRanks);
}
