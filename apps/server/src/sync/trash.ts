import type { EntityName } from '@planner/core/sync/entities';
import { DAY_MS } from '@planner/core/time/durations';
import { isDeepStrictEqual } from 'node:util';
import type { Fields, SyncRow } from './sync-tables.ts';

export const TRASH_RETENTION_MS = 30 * DAY_MS;

/** The values that replace a purged row's content. The row stays, so that its id is not created again. */
export const TOMBSTONE_FIELDS: Partial<Record<EntityName, Fields>> = {
  tasks: { title: 'Deleted task', notes: '', deleted: true, deletedAt: null },
  steps: { title: 'Deleted step', deleted: true },
  notes: { title: '', bodyMarkdown: '', tags: [], eventTitle: null, deleted: true, deletedAt: null },
};

export function isTombstone(entity: EntityName, fields: Fields): boolean {
  return entity in TOMBSTONE_FIELDS && isDeepStrictEqual(fields, { ...fields, ...TOMBSTONE_FIELDS[entity] });
}

/** Counts from the server's clock and from each change, so a late edit also stays for the whole period. */
export function getPurgeTime({ entity, fields, isPurged }: SyncRow, now: Date): Date | null {
  const isPurgeable = fields.deleted === true && !isPurged && entity in TOMBSTONE_FIELDS;
  return isPurgeable ? new Date(now.getTime() + TRASH_RETENTION_MS) : null;
}
