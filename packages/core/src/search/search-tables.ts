import type { Generated } from 'kysely';

export type SearchKind = 'note' | 'task' | 'event';

export interface SearchTables {
  searchEntries: { id: Generated<number>; kind: SearchKind; entityId: string };
  searchIndex: { rowid: number; title: string; body: string };
}
