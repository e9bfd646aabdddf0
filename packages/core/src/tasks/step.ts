import { type } from 'arktype';
import type { EntityMetadata } from '../sync/entity-metadata.ts';
import { MAX_TITLE_LENGTH } from './task.ts';

export const stepFieldsSchema = type({
  '+': 'reject',
  taskId: 'string.uuid',
  title: `1 <= string <= ${MAX_TITLE_LENGTH}`,
  done: 'boolean',
  order: '0 <= number.integer <= 1000000',
  deleted: 'boolean',
});

export type StepFields = typeof stepFieldsSchema.infer;
export type Step = StepFields & EntityMetadata;
