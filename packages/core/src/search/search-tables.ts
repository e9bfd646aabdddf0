import type { Generated, GeneratedAlways } from 'kysely';

/** The FTS5 table of each kind. Its columns are title and body, and its rowid is searchEntries.indexRowId. */
export const SEARCH_INDEX_TABLES = {
  note: 'noteSearchIndex',
  task: 'taskSearchIndex',
  event: 'eventSearchIndex',
} as const;

export type SearchKind = keyof typeof SEARCH_INDEX_TABLES;

/** The bits of an indexRowId that hold the entry's id. */
export const ENTRY_ID_MASK = 2 ** 28 - 1;

export interface SearchTables {
  searchEntries: {
    id: Generated<number>;
    entityId: string;
    julianDay: number;
    indexRowId: GeneratedAlways<number>;
  };
}
