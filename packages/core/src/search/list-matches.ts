import { sql, type Expression } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { ENTRY_ID_BIT_COUNT, SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

/** BM25 takes time for each match, so it ranks only this many of the latest. */
export const RANKED_MATCH_COUNT = 100;
const TITLE_WEIGHT = 10;

const ENTRY_ID = sql.raw(`documents.rowid & ${2 ** ENTRY_ID_BIT_COUNT - 1}`);

export interface SearchScope {
  kind: SearchKind;
  /** A subquery for the ids of the entities that may match. */
  entityIds?: Expression<unknown>;
}

interface MatchRequest extends SearchScope {
  matchExpression: string;
  limit: number;
}

async function queryIndex(
  { database }: CoreContext,
  { kind, entityIds, matchExpression, limit }: MatchRequest,
  { score = sql`0`, condition = sql`true`, order = sql`documents.rowid desc` } = {},
) {
  // A correlated subquery costs one lookup per match, whereas "in" would first list every candidate.
  const isInScope =
    entityIds === undefined
      ? sql`true`
      : sql`(select true from searchEntries cross join ${entityIds} as candidates on candidates.id = entityId
             where searchEntries.id = ${ENTRY_ID})`;
  // SQLite would prepare the statement again for each run if the limit were a parameter.
  const { rows } = await sql<{ entryId: number; score: number }>`
    select ${ENTRY_ID} as entryId, ${score} as score
    from ${sql.raw(SEARCH_INDEX_TABLES[kind])}(${matchExpression}) as documents
    where ${condition} and ${isInScope} order by ${order} limit ${sql.lit(limit)}`.execute(database);
  return rows;
}

/** Only the events from today on are sorted, and their number does not grow with history. */
async function queryEventIndex(context: CoreContext, request: MatchRequest) {
  const now = context.clock.getNow().toISOString();
  const firstRowId = sql`(round(julianday(${now})) << ${sql.lit(ENTRY_ID_BIT_COUNT)})`;
  const upcomingRows = await queryIndex(context, request, {
    condition: sql`documents.rowid >= ${firstRowId}`,
    order: sql`(
      select min("end") from events
      where searchId = (select entityId from searchEntries where id = ${ENTRY_ID}) and "end" > ${now}
    ) nulls last, documents.rowid`,
  });
  const pastRows = await queryIndex(context, request, { condition: sql`documents.rowid < ${firstRowId}` });
  return [...upcomingRows, ...pastRows];
}

/** Returns entry ids by descending date. Upcoming events come first, ascending, and have their own `limit`. */
export async function listMatchesByDate(context: CoreContext, request: MatchRequest): Promise<number[]> {
  const rows = await (request.kind === 'event' ? queryEventIndex : queryIndex)(context, request);
  return rows.map(({ entryId }) => entryId);
}

/** Like `listMatchesByDate`, but ranks the latest notes by BM25. Tasks and events have too little text for that. */
export async function listMatchesByRelevance(context: CoreContext, request: MatchRequest): Promise<number[]> {
  if (request.kind !== 'note') {
    return listMatchesByDate(context, request);
  }
  const rows = await queryIndex(
    context,
    { ...request, limit: Math.max(request.limit, RANKED_MATCH_COUNT) },
    { score: sql.raw(`bm25(${SEARCH_INDEX_TABLES.note}, ${TITLE_WEIGHT})`) },
  );
  const rankedRows = rows.slice(0, RANKED_MATCH_COUNT).sort((left, right) => left.score - right.score);
  return [...rankedRows, ...rows.slice(RANKED_MATCH_COUNT)].map(({ entryId }) => entryId);
}
