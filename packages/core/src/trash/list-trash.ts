import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { bodyStartColumn } from '../notes/list-notes.ts';
import { createPreview } from '../search/create-snippet.ts';
import type { Instant } from '../time/time-zone.ts';

export interface TrashItem {
  kind: 'note' | 'task';
  id: string;
  title: string;
  preview: string;
  deletedAt: Instant;
}

/** Returns the deleted notes and tasks, the last deleted first. A purged row has no deletedAt. */
export async function listTrash({ database }: CoreContext): Promise<TrashItem[]> {
  const { rows } = await sql<Omit<TrashItem, 'preview'> & { bodyStart: string }>`
    select 'note' as kind, id, title, deletedAt, ${bodyStartColumn}
    from notes where deleted = 1 and deletedAt is not null
    union all
    select 'task', id, title, deletedAt, '' from tasks where deleted = 1 and deletedAt is not null
    order by deletedAt desc`.execute(database);
  return rows.map(({ bodyStart, ...item }) => ({ ...item, preview: createPreview(bodyStart) }));
}
