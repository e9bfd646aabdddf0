import type { Generated, GeneratedAlways } from 'kysely';

/** The FTS5 table of each kind. Its columns are title and body, and its rowid is searchEntries.indexRowId. */
export const SEARCH_INDEX_TABLES = {
  note: 'noteSearchIndex',
  task: 'taskSearchIndex',
  event: 'eventSearchIndex',
} as const;

export type SearchKind = keyof typeof SEARCH_INDEX_TABLES;

/** The low bits of an indexRowId hold the entry's id, and the others its julianDay. */
export const ENTRY_ID_BIT_COUNT = 28;

export interface SearchTables {
  searchEntries: {
    id: Generated<number>;
    entityId: string;
    julianDay: number;
    indexRowId: GeneratedAlways<number>;
  };
}
