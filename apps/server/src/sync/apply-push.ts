import type { Commit, PushResult } from '@planner/core/api/sync-endpoints';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { AppliedChange } from './applied-change.ts';
import { applyOps } from './apply-ops.ts';
import { assertCheckpointKnown, selectLatestCheckpoint } from './checkpoints.ts';
import { commitChanges } from './commit-changes.ts';
import type { ValidOp } from './parse-op.ts';
import type { ParsedPush } from './parse-push.ts';
import { createProcessedOps, listNewOps, listRejections, selectProcessedOps } from './processed-ops.ts';
import { restoreParentTasks } from './restore-parent-tasks.ts';
import { getRowKey, selectSyncRowsById, toPulledRow } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';

export interface AppliedPush {
  result: PushResult;
  changes: AppliedChange[];
  commit: Commit;
}

function listChanges(storedRows: Map<string, SyncRow>, rows: Map<string, SyncRow>): AppliedChange[] {
  return Array.from(rows, ([rowKey, { entity, id, fields }]) => {
    return { entity, id, fields, previousFields: storedRows.get(rowKey)?.fields ?? null } as AppliedChange;
  });
}

/** Reads everything that `ops` depend on in one statement. */
async function readStoredState(database: AccountDatabase, ops: ValidOp[], checkpointId?: string) {
  const entityIds = ops.map(({ entityId }) => entityId);
  const { id, sequence, isCheckpointKnown, rows, repeatedOps } = await database
    .selectFrom(selectLatestCheckpoint(checkpointId))
    .selectAll()
    .select(jsonArrayFrom(selectSyncRowsById(entityIds)).$castTo<SyncRow[]>().as('rows'))
    .select(jsonArrayFrom(selectProcessedOps(ops)).as('repeatedOps'))
    .executeTakeFirstOrThrow();
  assertCheckpointKnown(isCheckpointKnown);
  const storedRows = new Map(rows.map((row) => [getRowKey(row), row]));
  return { previousCheckpoint: { id, sequence }, storedRows, repeatedOps };
}

/**
 * Applies the ops of one push inside `runSyncTransaction`. Each row that an op names gets a new sequence
 * number even when it is unchanged, so that a device whose edit lost pulls the winning version.
 */
export async function applyPush(
  transaction: AccountDatabase,
  { checkpointId, validOps, parseRejections }: ParsedPush,
  now: Date,
): Promise<AppliedPush> {
  const { previousCheckpoint, storedRows, repeatedOps } = await readStoredState(
    transaction,
    validOps,
    checkpointId,
  );
  const newOps = listNewOps(validOps, repeatedOps);

  const batch = await applyOps(storedRows, newOps, now.toISOString());
  const restoredTasks = await restoreParentTasks(transaction, batch.rows, now.toISOString());
  restoredTasks.forEach((task) => batch.rows.set(getRowKey(task), task));

  const rows = [...batch.rows.values()];
  const processedOps = createProcessedOps(newOps, batch.rejections);
  const checkpoint = await commitChanges(transaction, previousCheckpoint, { rows, processedOps }, now);

  const rejections = [...parseRejections, ...listRejections(repeatedOps), ...batch.rejections];
  const isFastForward =
    batch.isFastForward && repeatedOps.length === 0 && rejections.length === 0 && restoredTasks.length === 0;
  return {
    result: { rejections, previousSequence: previousCheckpoint.sequence, isFastForward, checkpoint },
    changes: listChanges(storedRows, batch.rows),
    commit: { previousCheckpoint, checkpoint, rows: rows.map(toPulledRow) },
  };
}
