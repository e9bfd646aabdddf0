import type { Checkpoint } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { SyncRow } from './sync-tables.ts';
import { getPurgeTime } from './trash.ts';

export function getRowKey({ entity, id }: Pick<SyncRow, 'entity' | 'id'>): string {
  return `${entity}/${id}`;
}

export function createSyncRow(row: Pick<SyncRow, 'entity' | 'id' | 'fields' | 'updatedAt'>): SyncRow {
  return {
    ...row,
    fieldTimes: {},
    initialLineHashes: null,
    lastCreatedAt: row.updatedAt,
    isWithdrawn: false,
    isPurged: false,
  };
}

export function selectSyncRows(database: AccountDatabase) {
  return database
    .selectFrom('syncRows')
    .select(['entity', 'id', 'fields', 'updatedAt', 'fieldTimes', 'initialLineHashes'])
    .select(['lastCreatedAt', 'isWithdrawn', 'isPurged']);
}

/** Returns the existing rows by `getRowKey`. */
export async function readSyncRows(database: AccountDatabase, ids: string[]): Promise<Map<string, SyncRow>> {
  const rows = await selectSyncRows(database)
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
  return new Map(rows.map((row) => [getRowKey(row), row]));
}

/** Stores `rows` with the sequence numbers after `checkpoint`, and returns the new checkpoint. */
export async function writeSyncRows(
  transaction: AccountDatabase,
  rows: SyncRow[],
  checkpoint: Checkpoint,
  now: Date,
): Promise<Checkpoint> {
  if (rows.length === 0) {
    return checkpoint;
  }
  const records = rows.map((row, index) => ({
    ...row,
    sequence: checkpoint.sequence + index + 1,
    byteCount: Buffer.byteLength(JSON.stringify(row.fields)),
    purgeAt: getPurgeTime(row, now),
  }));
  await sql`
    insert into "syncRows" select * from json_populate_recordset(null::"syncRows", ${JSON.stringify(records)})
    on conflict (id, entity) do update set
      sequence = excluded.sequence,
      fields = excluded.fields,
      "updatedAt" = excluded."updatedAt",
      "fieldTimes" = excluded."fieldTimes",
      "initialLineHashes" = excluded."initialLineHashes",
      "lastCreatedAt" = excluded."lastCreatedAt",
      "isWithdrawn" = excluded."isWithdrawn",
      "isPurged" = excluded."isPurged",
      "byteCount" = excluded."byteCount",
      "purgeAt" = excluded."purgeAt"
  `.execute(transaction);
  return transaction
    .insertInto('syncCheckpoints')
    .values({ sequence: checkpoint.sequence + rows.length })
    .returningAll()
    .executeTakeFirstOrThrow();
}
