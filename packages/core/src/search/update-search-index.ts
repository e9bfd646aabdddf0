import { CompiledQuery, sql } from 'kysely';
import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { normalizeSearchText } from './normalize-search-text.ts';
import { SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

// FTS5 writes a segment for each statement, so fewer statements leave less to merge.
const DOCUMENTS_PER_STATEMENT = 1000;

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
}

// The text is bound directly, because passing it as JSON would copy and parse each body several times.
function compileIndexInsert(kind: SearchKind, documents: SearchDocument[]): CompiledQuery {
  const placeholders = documents.map(() => '(?, ?, ?)').join();
  return CompiledQuery.raw(
    `insert or replace into ${SEARCH_INDEX_TABLES[kind]} (rowid, title, body)
     select searchEntries.id, column2, column3
     from (values ${placeholders}) cross join searchEntries on entityId = column1`,
    documents.flatMap(({ id, title, body }) => [id, normalizeSearchText(title), normalizeSearchText(body)]),
  );
}

/** Adds `documents` to the full-text index, replacing their previous text. */
export async function addToSearchIndex(
  { database }: CoreContext,
  kind: SearchKind,
  documents: SearchDocument[],
): Promise<void> {
  if (documents.length === 0) {
    return;
  }
  const ids = documents.map(({ id }) => id);
  await sql`insert or ignore into searchEntries (kind, entityId)
    select ${kind}, value from json_each(${JSON.stringify(ids)})`.execute(database);
  for (const batch of splitIntoBatches(documents, DOCUMENTS_PER_STATEMENT)) {
    await database.executeQuery(compileIndexInsert(kind, batch));
  }
}

export async function removeFromSearchIndex({ database }: CoreContext, ids: string[]): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  const isRemoved = sql`entityId in (select value from json_each(${JSON.stringify(ids)}))`;
  for (const [kind, table] of Object.entries(SEARCH_INDEX_TABLES)) {
    await sql`delete from ${sql.table(table)}
      where rowid in (select id from searchEntries where kind = ${kind} and ${isRemoved})`.execute(database);
  }
  await sql`delete from searchEntries where ${isRemoved}`.execute(database);
}
