import { type } from 'arktype';
import type { EntityMetadata } from '../sync/entity-metadata.ts';

export const MAX_LIST_NAME_LENGTH = 200;

export const taskListFieldsSchema = type({
  '+': 'reject',
  name: `1 <= string <= ${MAX_LIST_NAME_LENGTH}`,
  color: /^#[0-9a-fA-F]{6}$/,
  sortOrder: '0 <= number.integer <= 1000000',
  deleted: 'boolean',
});

export type TaskListFields = typeof taskListFieldsSchema.infer;
export type TaskList = TaskListFields & EntityMetadata;
