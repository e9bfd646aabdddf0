import { CompiledQuery, sql } from 'kysely';
import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { markTitleTokens, normalizeSearchText } from './normalize-search-text.ts';
import { SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

// FTS5 writes a segment for each statement, so fewer statements leave less to merge.
const DOCUMENTS_PER_STATEMENT = 1000;

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
  /** An ISO date or instant. A document with a later date is found first. */
  date: string;
}

// The text is bound directly, because passing it as JSON would copy and parse each body several times.
// FTS5 also writes a segment whenever a rowid is lower than the previous one.
function compileIndexInsert(kind: SearchKind, documents: SearchDocument[]): CompiledQuery {
  const placeholders = documents.map(() => '(?, ?, ?)').join();
  return CompiledQuery.raw(
    `insert into ${SEARCH_INDEX_TABLES[kind]} (rowid, title, body)
     select indexRowId, column2, column3
     from (values ${placeholders}) cross join searchEntries on entityId = column1
     order by indexRowId`,
    documents.flatMap(({ id, title, body }) => [
      id,
      markTitleTokens(normalizeSearchText(title)),
      normalizeSearchText(body),
    ]),
  );
}

function matchEntries(ids: string[]) {
  return sql`entityId in (select value from json_each(${JSON.stringify(ids)}))`;
}

async function deleteIndexRows({ database }: CoreContext, kind: SearchKind, ids: string[]): Promise<void> {
  await sql`delete from ${sql.table(SEARCH_INDEX_TABLES[kind])}
    where rowid in (select indexRowId from searchEntries where ${matchEntries(ids)})`.execute(database);
}

/** Adds `documents`, whose ids are distinct, to the full-text index, replacing their previous text. */
export async function addToSearchIndex(
  transaction: CoreContext,
  kind: SearchKind,
  documents: SearchDocument[],
): Promise<void> {
  for (const batch of splitIntoBatches(documents, DOCUMENTS_PER_STATEMENT)) {
    const ids = batch.map(({ id }) => id);
    const entries = batch.map(({ id, date }) => [id, date]);
    await deleteIndexRows(transaction, kind, ids);
    await sql`insert into searchEntries (entityId, julianDay)
      select value ->> 0, cast(julianday(value ->> 1) as integer)
      from json_each(${JSON.stringify(entries)}) where true
      on conflict (entityId) do update set julianDay = excluded.julianDay`.execute(transaction.database);
    await transaction.database.executeQuery(compileIndexInsert(kind, batch));
  }
}

export async function removeFromSearchIndex(
  transaction: CoreContext,
  kind: SearchKind,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    await deleteIndexRows(transaction, kind, ids);
    await sql`delete from searchEntries where ${matchEntries(ids)}`.execute(transaction.database);
  }
}
