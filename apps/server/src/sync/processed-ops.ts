import type { Rejection } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import { matchIds } from './match-ids.ts';
import type { ValidOp } from './parse-op.ts';
import type { ProcessedOp } from './sync-tables.ts';

export function selectProcessedOps(ops: ValidOp[]) {
  const ids = ops.map(({ id }) => id);
  return sql<ProcessedOp>`(select * from "processedOps" where ${matchIds(ids, 'uuid')})`;
}

/** Returns the ops that arrive for the first time, each once. */
export function listNewOps(ops: ValidOp[], processedOps: ProcessedOp[]): ValidOp[] {
  // PostgreSQL returns a uuid in lower case.
  const opsById = new Map(ops.map((op) => [op.id.toLowerCase(), op]));
  processedOps.forEach(({ id }) => opsById.delete(id));
  return [...opsById.values()];
}

export function createProcessedOps(ops: ValidOp[], rejections: Rejection[]): ProcessedOp[] {
  const reasons = new Map(rejections.map(({ opId, reason }) => [opId, reason]));
  return ops.map(({ id }) => ({ id, rejectionReason: reasons.get(id) ?? null }));
}

export function listRejections(processedOps: ProcessedOp[]): Rejection[] {
  return processedOps.flatMap(({ id, rejectionReason }) =>
    rejectionReason === null ? [] : [{ opId: id, reason: rejectionReason }],
  );
}
