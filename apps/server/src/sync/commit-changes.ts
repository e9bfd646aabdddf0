import type { Checkpoint } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { ProcessedOp, SyncRow } from './sync-tables.ts';
import { getPurgeTime } from './trash.ts';

/**
 * Returns a table with one text column for each of `columns`, whose values have no line break. Lines are faster
 * than array or JSON parameters, which are escaped and parsed value by value.
 */
function buildTable(columns: (string | boolean | null | undefined)[][]) {
  const functions = columns.map((values) => sql`string_to_table(${values.join('\n')}, chr(10), '')`);
  return sql`rows from (${sql.join(functions)})`;
}

function buildOpInsert(processedOps: ProcessedOp[]) {
  const table = buildTable([processedOps.map((op) => op.id), processedOps.map((op) => op.rejectionReason)]);
  return sql`insert into "processedOps" select id::uuid, reason from ${table} as "newOps" (id, reason)`;
}

function buildRowUpsert(rows: SyncRow[], previousSequence: number, now: Date) {
  const table = buildTable([
    rows.map((row) => row.entity),
    rows.map((row) => row.id),
    rows.map((row) => JSON.stringify(row.fields)),
    rows.map((row) => row.updatedAt),
    rows.map((row) => JSON.stringify(row.fieldTimes)),
    rows.map((row) => row.initialLineHashes && JSON.stringify(row.initialLineHashes)),
    rows.map((row) => row.lastCreatedAt),
    rows.map((row) => row.isWithdrawn),
    rows.map((row) => row.isPurged),
    rows.map((row) => getPurgeTime(row, now)?.toISOString()),
  ]);
  return sql`
    insert into "syncRows"
    select entity, id, ${previousSequence} + ordinality, fields::json, "updatedAt", "fieldTimes"::json,
      "initialLineHashes"::json, "lastCreatedAt", "isWithdrawn"::boolean, "isPurged"::boolean,
      octet_length(fields), "purgeAt"::timestamptz
    from ${table} with ordinality as "changedRows" (entity, id, fields, "updatedAt", "fieldTimes",
      "initialLineHashes", "lastCreatedAt", "isWithdrawn", "isPurged", "purgeAt")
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
