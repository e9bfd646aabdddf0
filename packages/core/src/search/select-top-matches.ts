import { sql, type Expression } from 'kysely';
import type { SearchQuery } from './parse-search-query.ts';
import { SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

const TITLE_WEIGHT = 10;

interface MatchOptions {
  /** Unlimited when absent. */
  limit?: number;
  /** A subquery for the ids of the entities that may match. */
  entityIds?: Expression<unknown>;
}

/**
 * Returns the subquery `matches`: the best matches of one kind, where a lower `score` is better.
 * It applies the limit before any join, so a common term costs no row lookups beyond the limit.
 */
export function selectTopMatches(
  kind: SearchKind,
  query: SearchQuery,
  { limit = -1, entityIds }: MatchOptions,
) {
  const table = sql.table(SEARCH_INDEX_TABLES[kind]);
  // A correlated subquery costs one lookup per match, whereas "in" would first list every candidate.
  const filter =
    entityIds &&
    sql`and (
      select true from searchEntries cross join ${entityIds} as candidates on candidates.id = entityId
      where searchEntries.id = ${table}.rowid
    )`;
  return sql<{ entityId: string; score: number }>`(
    select entityId, score from (
      select rowid as entryId, bm25(${table}, ${sql.lit(TITLE_WEIGHT)}) as score from ${table}
      where ${table} match ${query.matchExpression} ${filter ?? sql``}
      order by score, rowid desc limit ${limit}
    ) cross join searchEntries on searchEntries.id = entryId
  )`.as('matches');
}
