import { type } from 'arktype';
import { instantSchema } from '../time/time-schemas.ts';
import { entityNameSchema } from './entities.ts';

export const syncOpSchema = type({
  id: 'string',
  entity: entityNameSchema,
  entityId: 'string.uuid',
  op: "'upsert' | 'delete'",
  payload: {
    fields: 'object',
    /** The value of the line-merged field before this edit. */
    'baseText?': 'string',
    /** Set when `fields` is a whole row: a new one, or one that the server has lost. */
    'snapshot?': "'create' | 'recover'",
  },
  /** The row's `updatedAt` after this change. */
  createdAt: instantSchema,
});

export type SyncOp = typeof syncOpSchema.infer;

export type QueuedOp = SyncOp & { sequence: number };
