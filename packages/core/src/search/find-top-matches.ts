import { sql, type Expression } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import type { SearchQuery } from './parse-search-query.ts';
import { ENTRY_ID_MASK, SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

/** BM25 takes time for each match, so it ranks only this many of the latest matching notes. */
export const RANKED_MATCH_COUNT = 100;
const TITLE_WEIGHT = 10;

export interface SearchScope {
  kind: SearchKind;
  /** A subquery for the ids of the entities that may match. */
  entityIds?: Expression<unknown>;
}

export interface SearchMatch {
  kind: SearchKind;
  entryId: number;
  /** The index in the results of all kinds. */
  rank: number;
}

async function listLatestMatches(
  { database }: CoreContext,
  { kind, entityIds }: SearchScope,
  { matchExpression, limit, isScored }: { matchExpression: string; limit: number; isScored: boolean },
) {
  const table = SEARCH_INDEX_TABLES[kind];
  const entryId = sql.raw(`${table}.rowid & ${ENTRY_ID_MASK}`);
  const score = sql.raw(isScored ? `bm25(${table}, ${TITLE_WEIGHT})` : '0');
  // A correlated subquery costs one lookup per match, whereas "in" would first list every candidate.
  const filter =
    entityIds &&
    sql`where (
      select true from searchEntries cross join ${entityIds} as candidates on candidates.id = entityId
      where searchEntries.id = ${entryId}
    )`;
  // SQLite would prepare the statement again for each run if the limit were a parameter.
  const { rows } = await sql<{ entryId: number; score: number }>`
    select ${entryId} as entryId, ${score} as score from ${sql.raw(table)}(${matchExpression}) ${filter ?? sql``}
    order by rowid desc limit ${sql.lit(limit)}`.execute(database);
  return rows;
}

/** Returns the entry ids of the latest entities that have every term in their title. */
export async function findTitleMatches(
  context: CoreContext,
  scope: SearchScope,
  query: SearchQuery,
  limit: number,
) {
  const rows = await listLatestMatches(context, scope, {
    matchExpression: query.titleMatchExpression,
    limit,
    isScored: false,
  });
  return rows.map(({ entryId }) => entryId);
}

/**
 * Returns the entry ids of the latest notes by BM25, and then of earlier ones by date. The text of tasks and
 * events is too short for term frequency to matter, so they are in the order of their dates.
 */
async function findRankedMatches(
  context: CoreContext,
  scope: SearchScope,
  query: SearchQuery,
  limit: number,
) {
  const isScored = scope.kind === 'note';
  const rows = await listLatestMatches(context, scope, {
    matchExpression: query.matchExpression,
    limit: isScored ? Math.max(limit, RANKED_MATCH_COUNT) : limit,
    isScored,
  });
  const rankedRows = rows.slice(0, RANKED_MATCH_COUNT).sort((left, right) => left.score - right.score);
  return [...rankedRows, ...rows.slice(RANKED_MATCH_COUNT)].map(({ entryId }) => entryId);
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
  const matches = new Map<number, SearchMatch>();
  for (const findMatches of [findTitleMatches, findRankedMatches]) {
    const candidates: SearchMatch[] = [];
    for (const scope of scopes) {
      const entryIds = await findMatches(context, scope, query, limit);
      entryIds
        .slice(0, limit)
        .forEach((entryId, rank) => candidates.push({ kind: scope.kind, entryId, rank }));
    }
    for (const { kind, entryId } of candidates.sort(compareRanks)) {
      if (!matches.has(entryId)) {
        matches.set(entryId, { kind, entryId, rank: matches.size });
      }
    }
    if (matches.size >= limit) {
      break;
    }
  }
  return [...matches.values()].slice(0, limit);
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
