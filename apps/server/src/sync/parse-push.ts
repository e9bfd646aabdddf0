import type { PushRequest, Rejection } from '@planner/core/api/sync-endpoints';
import { parseOp, type ValidOp } from './parse-op.ts';

export interface ParsedPush {
  checkpointId: string | undefined;
  validOps: ValidOp[];
  /** One for each op that is not in `validOps`. */
  parseRejections: Rejection[];
}

export function parsePush({ checkpointId, ops }: PushRequest): ParsedPush {
  const validOps: ValidOp[] = [];
  const parseRejections: Rejection[] = [];
  for (const op of ops) {
    const result = parseOp(op);
    if (typeof result === 'string') {
      parseRejections.push({ opId: op.id, reason: result });
    } else {
      validOps.push(result);
    }
  }
  return { checkpointId, validOps, parseRejections };
}
