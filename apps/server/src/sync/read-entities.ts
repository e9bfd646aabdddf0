import type { Note } from '@planner/core/notes/note';
import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '@planner/core/settings/settings';
import type { EntityFields, EntityName } from '@planner/core/sync/entities';
import type { Task } from '@planner/core/tasks/task';
import type { LocalDate } from '@planner/core/time/local-date';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';

function selectEntities<Name extends EntityName>(database: AccountDatabase, entity: Name) {
  return database
    .selectFrom('syncRows')
    .select(['id', 'updatedAt', 'sequence', sql<EntityFields<Name>>`fields`.as('fields')])
    .where('entity', '=', sql.lit<EntityName>(entity));
}

/** Returns the defaults until a device has synced. */
export async function readSettings(database: AccountDatabase): Promise<Settings> {
  const row = await selectEntities(database, 'settings').where('id', '=', SETTINGS_ID).executeTakeFirst();
  return row?.fields ?? DEFAULT_SETTINGS;
}

/** Returns the open tasks whose dueDate is `date` or earlier, in no particular order. */
export async function listOpenTasksDueBy(database: AccountDatabase, date: LocalDate): Promise<Task[]> {
  const rows = await selectEntities(database, 'tasks')
    .where(sql`fields ->> 'status'`, '=', 'open')
    .where(sql`fields ->> 'deleted'`, '=', 'false')
    .where(sql`fields ->> 'dueDate'`, '<=', date)
    .execute();
  return rows.map(({ id, updatedAt, fields }) => ({ ...fields, id, updatedAt }));
}

/** Returns up to `limit` notes, deleted ones included, that changed after `sequence`, oldest change first. */
export async function listNotesChangedSince(
  database: AccountDatabase,
  sequence: number,
  limit: number,
): Promise<(Note & { sequence: number })[]> {
  const rows = await selectEntities(database, 'notes')
    .where('sequence', '>', sequence)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  return rows.map(({ fields, ...metadata }) => ({ ...fields, ...metadata }));
}
