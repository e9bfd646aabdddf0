import type { Rejection } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { ValidOp } from './parse-op.ts';

/** Records the ids of `ops`, and returns the ops that arrive for the first time. */
export async function claimNewOps(transaction: AccountDatabase, ops: ValidOp[]): Promise<ValidOp[]> {
  const { rows } = await sql<{ id: string }>`
    insert into "processedOps" (id) select unnest(${ops.map(({ id }) => id)}::uuid[])
    on conflict do nothing returning id
  `.execute(transaction);
  const newIds = new Set(rows.map(({ id }) => id));
  // Deleting the id also drops a second copy within `ops`.
  return ops.filter(({ id }) => newIds.delete(id.toLowerCase()));
}

/** A repeated op must get its first answer, or a lost response would turn a rejection into a success. */
export async function recordRejections(transaction: AccountDatabase, rejections: Rejection[]): Promise<void> {
  for (const { opId, reason } of rejections) {
    await transaction
      .updateTable('processedOps')
      .set({ rejectionReason: reason })
      .where('id', '=', opId)
      .execute();
  }
}

export async function listRecordedRejections(
  transaction: AccountDatabase,
  ops: ValidOp[],
): Promise<Rejection[]> {
  const { rows } = await sql<Rejection>`
    select id as "opId", "rejectionReason" as reason from "processedOps"
    where id = any(${ops.map(({ id }) => id)}) and "rejectionReason" is not null
  `.execute(transaction);
  return rows;
}
