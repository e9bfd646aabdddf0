import { type } from 'arktype';
import { entityNameSchema } from '../sync/entities.ts';
import { defineEndpoint } from './endpoint.ts';

export const MAX_PUSH_OPS = 500;

/** The error code for a `checkpointId` that the server does not have: it was restored from a backup. */
export const CHECKPOINT_UNKNOWN = 'checkpointUnknown';

export const SIGNALS_PATH = '/api/signals';
/** The server forwards these topics of `context.signals`. A WebSocket message is one topic or a Commit. */
export const SIGNAL_TOPICS = ['sync', 'calendars', 'subscription', 'backup'] as const;
export type SignalTopic = (typeof SIGNAL_TOPICS)[number];
export const HEARTBEAT_INTERVAL_MS = 25_000;

/** One commit in the account's history. */
const checkpointSchema = type({ id: 'string.uuid', sequence: 'number.integer' });
export type Checkpoint = typeof checkpointSchema.infer;

// The server checks each op against syncOpSchema separately, so that an invalid op fails alone.
const pushedOpSchema = type({ id: 'string.uuid', entity: 'string', createdAt: 'string' });

const rejectionSchema = type({ opId: 'string', reason: "'invalid' | 'tooLarge' | 'rowMissing'" });
export type Rejection = typeof rejectionSchema.infer;

export const pushEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/sync/push',
  input: type({
    'checkpointId?': 'string.uuid',
    ops: pushedOpSchema.array().atLeastLength(1).atMostLength(MAX_PUSH_OPS),
  }),
  output: type({
    rejections: rejectionSchema.array(),
    /** Every row that the ops name now has a greater sequence number. */
    previousSequence: 'number.integer',
    /** True when the rows changed exactly as the ops describe, so their sender need not pull them. */
    isFastForward: 'boolean',
    checkpoint: checkpointSchema,
  }),
});
export type PushRequest = typeof pushEndpoint.input.infer;
export type PushResult = typeof pushEndpoint.output.infer;

const pulledRowSchema = type({
  entity: entityNameSchema,
  id: 'string',
  updatedAt: 'string',
  isPurged: 'boolean',
  /** The server validated these when they were pushed. An absent field is null. */
  fields: 'object',
});
export type PulledRow = typeof pulledRowSchema.infer;

/** The rows of one push. The WebSocket can deliver it as JSON in place of the topic `sync`. */
export const commitSchema = type({
  previousCheckpoint: checkpointSchema,
  checkpoint: checkpointSchema,
  rows: pulledRowSchema.array(),
});
export type Commit = typeof commitSchema.infer;

export const pullEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/sync/pull',
  input: type({
    'checkpointId?': 'string.uuid',
    cursor: type('string.integer.parse').to('0 <= number <= 2147483647'),
  }),
  /** More pages follow while `cursor` is less than `checkpoint.sequence`. */
  output: type({ rows: pulledRowSchema.array(), cursor: 'number.integer', checkpoint: checkpointSchema }),
});
export type PullRequest = typeof pullEndpoint.input.infer;
export type PullPage = typeof pullEndpoint.output.infer;
