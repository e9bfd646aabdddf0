import { syncOpSchema, type SyncOp } from '@planner/core/sync/sync-op';
import { validateFields } from '@planner/core/sync/validate-fields';
import { ENTITY_SCHEMAS } from '@planner/core/sync/entities';
import { sanitizeText } from '@planner/core/text/sanitize-text';
import { UserError } from '@planner/core/user-error';
import { TraversalError } from 'arktype';
import type { Fields } from './sync-tables.ts';

export interface ValidOp extends SyncOp {
  payload: Omit<SyncOp['payload'], 'fields'> & { fields: Fields };
}

/** Returns the op with text that PostgreSQL can store, or the reason for rejecting it. */
export function parseOp(input: unknown): ValidOp | 'invalid' | 'tooLarge' {
  try {
    const op = syncOpSchema.assert(input);
    const { snapshot, baseText = '' } = op.payload;
    const fields = validateFields(op.entity, op.payload.fields);
    if (snapshot !== undefined && Object.keys(fields).length < ENTITY_SCHEMAS[op.entity].props.length) {
      return 'invalid';
    }
    return { ...op, payload: { fields, snapshot, baseText: sanitizeText(baseText) } };
  } catch (error) {
    if (error instanceof UserError) {
      return 'tooLarge';
    }
    if (error instanceof TraversalError) {
      return 'invalid';
    }
    throw error;
  }
}
