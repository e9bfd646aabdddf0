import type { Checkpoint } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { ProcessedOp, SyncRow } from './sync-tables.ts';
import { getPurgeTime } from './trash.ts';

function buildOpInsert(processedOps: ProcessedOp[]) {
  const ids = processedOps.map(({ id }) => id);
  const reasons = processedOps.map(({ rejectionReason }) => rejectionReason);
  return sql`insert into "processedOps" select * from unnest(${ids}::uuid[], ${reasons}::text[])`;
}

function buildRowUpsert(rows: SyncRow[], previousSequence: number, now: Date) {
  // PostgreSQL would parse a JSON array of rows three times. JSON text has no line break, so lines are parsed once.
  const fieldLines = rows.map((row) => JSON.stringify(row.fields)).join('\n');
  return sql`
    insert into "syncRows"
    select entity, id, ${previousSequence} + ordinality, fields::json, "updatedAt", "fieldTimes",
      "initialLineHashes", "lastCreatedAt", "isWithdrawn", "isPurged", octet_length(fields), "purgeAt"
    from unnest(
      ${rows.map((row) => row.entity)}::text[],
      ${rows.map((row) => row.id)}::text[],
      string_to_array(${fieldLines}, chr(10)),
      ${rows.map((row) => row.updatedAt)}::text[],
      ${rows.map((row) => row.fieldTimes)}::json[],
      ${rows.map((row) => row.initialLineHashes && JSON.stringify(row.initialLineHashes))}::json[],
      ${rows.map((row) => row.lastCreatedAt)}::text[],
      ${rows.map((row) => row.isWithdrawn)}::boolean[],
      ${rows.map((row) => row.isPurged)}::boolean[],
      ${rows.map((row) => getPurgeTime(row, now))}::timestamptz[]
    ) with ordinality as "changedRows" (entity, id, fields, "updatedAt", "fieldTimes", "initialLineHashes",
      "lastCreatedAt", "isWithdrawn", "isPurged", "purgeAt")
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
      "purgeAt" = excluded."purgeAt"`;
}

/**
 * Stores `rows`, with the sequence numbers after `previous`, and `processedOps` in one atomic statement.
 * Returns the new checkpoint. Throws a unique violation when `previous` is no longer the latest.
 */
export async function commitChanges(
  database: AccountDatabase,
  previous: Checkpoint,
  { rows, processedOps }: { rows: SyncRow[]; processedOps: ProcessedOp[] },
  now: Date,
): Promise<Checkpoint> {
  if (rows.length === 0) {
    await buildOpInsert(processedOps).execute(database);
    return previous;
  }
  const checkpoint = { id: randomUUID(), sequence: previous.sequence + rows.length };
  await sql`
    with ops as (${buildOpInsert(processedOps)}), rows as (${buildRowUpsert(rows, previous.sequence, now)})
    insert into "syncCheckpoints" ("previousSequence", sequence, id)
    values (${previous.sequence}, ${checkpoint.sequence}, ${checkpoint.id})
  `.execute(database);
  return checkpoint;
}
