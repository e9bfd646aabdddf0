import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { normalizeSearchText } from './normalize-search-text.ts';
import { SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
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
  const tuples = documents.map(({ id, title, body }) => [
    id,
    normalizeSearchText(title),
    normalizeSearchText(body),
  ]);
  await sql`insert or ignore into searchEntries (kind, entityId)
    select ${kind}, value from json_each(${JSON.stringify(ids)})`.execute(database);
  await sql`insert or replace into ${sql.table(SEARCH_INDEX_TABLES[kind])} (rowid, title, body)
    select searchEntries.id, value ->> 1, value ->> 2
    from json_each(${JSON.stringify(tuples)}) join searchEntries on entityId = value ->> 0`.execute(database);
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
