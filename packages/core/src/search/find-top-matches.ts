import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { listMatchesByDate, listMatchesByRelevance, type SearchScope } from './list-matches.ts';
import type { SearchQuery } from './parse-search-query.ts';
import type { SearchKind } from './search-tables.ts';

export interface SearchMatch {
  kind: SearchKind;
  entryId: number;
  /** The index in the results of all kinds. */
  rank: number;
}

/**
 * Returns the matches in titles, and then the others. Scores do not compare across indexes, so the kinds
 * alternate. A higher `limit` only appends to the result.
 */
export async function findTopMatches(
  context: CoreContext,
  scopes: SearchScope[],
  query: SearchQuery,
  limit: number,
): Promise<SearchMatch[]> {
  const passes = [
    { listMatches: listMatchesByDate, matchExpression: query.titleMatchExpression },
    { listMatches: listMatchesByRelevance, matchExpression: query.matchExpression },
  ];
  const matches = new Map<number, SearchMatch>();
  for (const { listMatches, matchExpression } of passes) {
    const candidates: SearchMatch[] = [];
    for (const scope of scopes) {
      const entryIds = await listMatches(context, { ...scope, matchExpression, limit });
      entryIds
        .filter((entryId) => !matches.has(entryId))
        .forEach((entryId, rank) => candidates.push({ kind: scope.kind, entryId, rank }));
    }
    for (const { kind, entryId } of candidates.sort(compareRanks).slice(0, limit - matches.size)) {
      matches.set(entryId, { kind, entryId, rank: matches.size });
    }
    if (matches.size === limit) {
      break;
    }
  }
  return [...matches.values()];
}

export function compareRanks(left: { rank: number }, right: { rank: number }): number {
  return left.rank - right.rank;
}

/** Returns the subquery `matches`. */
export function selectMatches(matches: Pick<SearchMatch, 'entryId' | 'rank'>[]) {
  const pairs = matches.map(({ entryId, rank }) => [entryId, rank]);
  return sql<{ entityId: string; rank: number }>`(
    select entityId, value ->> 1 as rank
    from json_each(${JSON.stringify(pairs)}) cross join searchEntries on searchEntries.id = value ->> 0
  )`.as('matches');
}
