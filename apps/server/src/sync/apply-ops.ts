import type { Rejection } from '@planner/core/api/sync-endpoints';
import type { Instant } from '@planner/core/time/time-zone';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { applyOp, type OpResult } from './apply-op.ts';
import type { ValidOp } from './parse-op.ts';
import { getRowKey } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';

interface BatchResult {
  /** The rows that the ops name, and their conflict copies, by `getRowKey`. */
  rows: Map<string, SyncRow>;
  rejections: Rejection[];
  isFastForward: boolean;
}

function isAppliedVerbatim(
  storedRow: SyncRow | undefined,
  op: ValidOp,
  { row, conflictCopy }: OpResult,
): boolean {
  if (conflictCopy !== undefined || row.updatedAt !== op.createdAt) {
    return false;
  }
  return (
    storedRow === undefined ||
    (!storedRow.isPurged && isDeepStrictEqual(row.fields, { ...storedRow.fields, ...op.payload.fields }))
  );
}

/** Applies `ops` in order to a copy of `storedRows`. */
export async function applyOps(
  storedRows: Map<string, SyncRow>,
  ops: ValidOp[],
  now: Instant,
): Promise<BatchResult> {
  const batch: BatchResult = { rows: new Map(storedRows), rejections: [], isFastForward: true };
  for (const op of ops) {
    const rowKey = getRowKey({ entity: op.entity, id: op.entityId });
    const storedRow = batch.rows.get(rowKey);
    const result = applyOp(storedRow, op, now);
    if (result === 'rowMissing') {
      batch.rejections.push({ opId: op.id, reason: result });
      continue;
    }
    batch.rows.set(rowKey, result.row);
    if (result.conflictCopy !== undefined) {
      batch.rows.set(getRowKey(result.conflictCopy), result.conflictCopy);
    }
    if (!isAppliedVerbatim(storedRow, op, result)) {
      batch.isFastForward = false;
      // A batch of slow diffs must not stall other accounts' requests.
      await yieldToEventLoop();
    }
  }
  return batch;
}
