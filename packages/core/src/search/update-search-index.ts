import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { executeSql, formatPlaceholders } from '../database/execute-sql.ts';
import { markTitleTokens, normalizeSearchText } from './normalize-search-text.ts';
import { SEARCH_INDEX_TABLES, type SearchKind } from './search-tables.ts';

// FTS5 writes a segment for each statement, so fewer statements leave less to merge.
const DOCUMENTS_PER_STATEMENT = 500;

/** The parameter is a JSON array of entity ids. */
const MATCHED_ENTRIES = 'json_each(?) cross join searchEntries on entityId = value';

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
  /** An ISO date or instant. Matches are listed by its day in UTC. */
  date: string;
}

async function upsertEntries(transaction: CoreContext, documents: SearchDocument[]): Promise<void> {
  await executeSql(
    transaction,
    `insert into searchEntries (entityId, julianDay)
     select column1, coalesce(round(julianday(column2)), 0)
     from (values ${formatPlaceholders(documents.length, 2)}) where true
     on conflict (entityId) do update set julianDay = excluded.julianDay`,
    documents.flatMap(({ id, date }) => [id, date]),
  );
}

// The text is bound directly, because passing it as JSON would copy and parse each body several times.
// FTS5 also writes a segment whenever a rowid is lower than the previous one.
async function insertIndexRows(
  transaction: CoreContext,
  kind: SearchKind,
  documents: SearchDocument[],
): Promise<void> {
  await executeSql(
    transaction,
    `insert or replace into ${SEARCH_INDEX_TABLES[kind]} (rowid, title, body)
     select indexRowId, column2, column3
     from (values ${formatPlaceholders(documents.length, 3)}) cross join searchEntries on entityId = column1
     order by indexRowId`,
    documents.flatMap(({ id, title, body }) => [
      id,
      markTitleTokens(normalizeSearchText(title)),
      normalizeSearchText(body),
    ]),
  );
}

async function deleteIndexRows(transaction: CoreContext, kind: SearchKind, ids: string[]): Promise<void> {
  await executeSql(
    transaction,
    `delete from ${SEARCH_INDEX_TABLES[kind]} where rowid in (select indexRowId from ${MATCHED_ENTRIES})`,
    [JSON.stringify(ids)],
  );
}

/** Adds `documents` to the full-text index, replacing their previous text. */
export async function addToSearchIndex(
  transaction: CoreContext,
  kind: SearchKind,
  documents: SearchDocument[],
): Promise<void> {
  for (const batch of splitIntoBatches(documents, DOCUMENTS_PER_STATEMENT)) {
    const ids = batch.map(({ id }) => id);
    await deleteIndexRows(transaction, kind, ids);
    await upsertEntries(transaction, batch);
    await insertIndexRows(transaction, kind, batch);
  }
}

export async function removeFromSearchIndex(
  transaction: CoreContext,
  kind: SearchKind,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    await deleteIndexRows(transaction, kind, ids);
    await executeSql(
      transaction,
      `delete from searchEntries where id in (select searchEntries.id from ${MATCHED_ENTRIES})`,
      [JSON.stringify(ids)],
    );
  }
}
