import { CHECKPOINT_UNKNOWN, type Checkpoint } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { UNIQUE_VIOLATION } from '../database/database-errors.ts';
import { hasErrorCode } from '../error-code.ts';
import { HttpError } from '../http/http-error.ts';

export interface LatestCheckpoint extends Checkpoint {
  /** False when the history lacks `checkpointId`, the last one that a device received. */
  isCheckpointKnown: boolean;
}

export function selectLatestCheckpoint(checkpointId?: string) {
  const isCheckpointKnown =
    checkpointId === undefined
      ? sql`true`
      : sql`exists (select from "syncCheckpoints" where id = ${checkpointId})`;
  return sql<LatestCheckpoint>`(
    select id, sequence, ${isCheckpointKnown} as "isCheckpointKnown" from "syncCheckpoints"
    order by "previousSequence" desc limit 1
  )`.as('checkpoint');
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
