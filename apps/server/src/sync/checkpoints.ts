import { CHECKPOINT_UNKNOWN } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { UNIQUE_VIOLATION } from '../database/database-errors.ts';
import { hasErrorCode } from '../error-code.ts';
import { HttpError } from '../http/http-error.ts';

/** `isCheckpointKnown` is false when the history lacks `checkpointId`, the last one that a device received. */
export function selectLatestCheckpoint(database: AccountDatabase, checkpointId?: string) {
  const isCheckpointKnown =
    checkpointId === undefined
      ? sql<boolean>`true`
      : sql<boolean>`exists (select from "syncCheckpoints" where id = ${checkpointId})`;
  return database
    .selectFrom('syncCheckpoints')
    .select(['id', 'sequence', isCheckpointKnown.as('isCheckpointKnown')])
    .orderBy('previousSequence', 'desc')
    .limit(1);
}

export function assertCheckpointKnown(isCheckpointKnown: boolean): void {
  if (!isCheckpointKnown) {
    throw new HttpError(409, CHECKPOINT_UNKNOWN, 'checkpointId is not in the history of this account');
  }
}

/**
 * Runs `work` as an optimistic transaction: it must read the latest checkpoint first, and write only through
 * one `commitChanges`. When another process has committed in between, `work` runs again under a lock.
 */
export async function runSyncTransaction<Result>(
  database: AccountDatabase,
  work: (transaction: AccountDatabase) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(database);
  } catch (error) {
    if (!hasErrorCode(error, UNIQUE_VIOLATION)) {
      throw error;
    }
    return database.transaction().execute(async (transaction) => {
      await sql`lock table "processedOps", "syncCheckpoints" in exclusive mode`.execute(transaction);
      return work(transaction);
    });
  }
}
