import type { PushedOp, PushRequest, PushResult, Rejection } from '@planner/core/api/sync-endpoints';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { AppliedChange } from './applied-change.ts';
import { applyOps } from './apply-ops.ts';
import { getLatestCheckpoint } from './checkpoints.ts';
import { parseOp, type ValidOp } from './parse-op.ts';
import { claimNewOps, listRecordedRejections, recordRejections } from './processed-ops.ts';
import { restoreParentTasks } from './restore-parent-tasks.ts';
import { getRowKey, readSyncRows, writeSyncRows } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';

function validateOps(ops: PushedOp[]) {
  const validOps: ValidOp[] = [];
  const rejections: Rejection[] = [];
  for (const op of ops) {
    const result = parseOp(op);
    if (typeof result === 'string') {
      rejections.push({ opId: op.id, reason: result });
    } else {
      validOps.push(result);
    }
  }
  return { validOps, rejections };
}

function listChanges(storedRows: Map<string, SyncRow>, rows: Map<string, SyncRow>): AppliedChange[] {
  return Array.from(rows, ([rowKey, { entity, id, fields }]) => {
    return { entity, id, fields, previousFields: storedRows.get(rowKey)?.fields ?? null } as AppliedChange;
  });
}

/**
 * Applies the ops of one push inside `runSyncTransaction`. Each row that an op names gets a new sequence
 * number even when it is unchanged, so that a device whose edit lost pulls the winning version.
 */
export async function applyPush(
  transaction: AccountDatabase,
  { checkpointId, ops }: PushRequest,
  now: Date,
): Promise<{ result: PushResult; changes: AppliedChange[] }> {
  const previousCheckpoint = await getLatestCheckpoint(transaction, checkpointId);
  const { validOps, rejections } = validateOps(ops);
  const newOps = await claimNewOps(transaction, validOps);
  const hasRepeatedOps = newOps.length < validOps.length;
  if (hasRepeatedOps) {
    rejections.push(...(await listRecordedRejections(transaction, validOps)));
  }

  const storedRows = await readSyncRows(
    transaction,
    validOps.map(({ entityId }) => entityId),
  );
  const batch = await applyOps(storedRows, newOps, now.toISOString());
  await recordRejections(transaction, batch.rejections);
  rejections.push(...batch.rejections);
  const restoredTasks = await restoreParentTasks(transaction, batch.rows, now.toISOString());
  restoredTasks.forEach((task) => batch.rows.set(getRowKey(task), task));

  const checkpoint = await writeSyncRows(transaction, [...batch.rows.values()], previousCheckpoint, now);
  const isFastForward =
    batch.isFastForward && !hasRepeatedOps && rejections.length === 0 && restoredTasks.length === 0;
  return {
    result: { rejections, previousSequence: previousCheckpoint.sequence, isFastForward, checkpoint },
    changes: listChanges(storedRows, batch.rows),
  };
}
