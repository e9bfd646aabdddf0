import { buildDefaultNoteFields } from '@planner/core/notes/create-note';
import type { NoteFields } from '@planner/core/notes/note';
import { getText } from '@planner/core/sync/entities';
import type { Instant } from '@planner/core/time/time-zone';
import { randomUUID } from 'node:crypto';
import { createSyncRow } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';

/** Returns a new note that holds the text of `row`, a note or a task. */
export function createConflictCopy(row: SyncRow, now: Instant): SyncRow {
  const fields: NoteFields = {
    ...buildDefaultNoteFields(now),
    title: `${String(row.fields.title)} (conflict copy)`.trim(),
    bodyMarkdown: getText(row.entity, row.fields) ?? '',
  };
  return createSyncRow({ entity: 'notes', id: randomUUID(), fields, updatedAt: now });
}
