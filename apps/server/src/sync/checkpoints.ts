import { CHECKPOINT_UNKNOWN, type Checkpoint } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { HttpError } from '../http/http-error.ts';

/** Throws 409 when the account's history lacks `knownId`, the last checkpoint that a device received. */
export async function getLatestCheckpoint(database: AccountDatabase, knownId?: string): Promise<Checkpoint> {
  const { id, sequence, hasKnownId } = await database
    .selectFrom('syncCheckpoints')
    .select(['id', 'sequence'])
    .select(
      sql<boolean>`exists (select from "syncCheckpoints" where id = ${knownId ?? null})`.as('hasKnownId'),
    )
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  if (knownId !== undefined && !hasKnownId) {
    throw new HttpError(409, CHECKPOINT_UNKNOWN, 'checkpointId is not in the history of this account');
  }
  return { id, sequence };
}

/** Runs `work` as the only writer of synced rows, so that sequence numbers commit in order. Readers continue. */
export function runSyncTransaction<Result>(
  database: AccountDatabase,
  work: (transaction: AccountDatabase) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`lock table "syncCheckpoints" in exclusive mode`.execute(transaction);
    return work(transaction);
  });
}
