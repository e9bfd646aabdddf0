import type { Generated } from 'kysely';

/** The FTS5 table of each kind. Its columns are title and body, and its rowid is searchEntries.id. */
export const SEARCH_INDEX_TABLES = {
  note: 'noteSearchIndex',
  task: 'taskSearchIndex',
  event: 'eventSearchIndex',
} as const;

export type SearchKind = keyof typeof SEARCH_INDEX_TABLES;

export interface SearchTables {
  searchEntries: { id: Generated<number>; kind: SearchKind; entityId: string };
}
