import { type } from 'arktype';
import type { EntityMetadata } from '../sync/entity-metadata.ts';
import { instantSchema, localDateSchema, localTimeSchema } from '../time/time-schemas.ts';

export const MAX_TITLE_LENGTH = 500;

export const taskFieldsSchema = type({
  '+': 'reject',
  /** Null, or the id of a deleted list, is the Inbox. */
  listId: 'string.uuid | null',
  title: `1 <= string <= ${MAX_TITLE_LENGTH}`,
  notes: 'string',
  dueDate: localDateSchema.or('null'),
  dueTime: localTimeSchema.or('null'),
  /** 0 is none and 3 is highest. */
  priority: '0 <= number.integer <= 3',
  /** An RRULE value without DTSTART. */
  repeatRule: 'string <= 1000 | null',
  repeatFrom: "'schedule' | 'completion'",
  /** The DTSTART of the series. */
  repeatStartDate: localDateSchema.or('null'),
  /** The date and time that the series gave this occurrence. Moving the occurrence leaves them unchanged. */
  scheduledDate: localDateSchema.or('null'),
  scheduledTime: localTimeSchema.or('null'),
  status: "'open' | 'done'",
  completedAt: instantSchema.or('null'),
  /** Minutes before the due time. Null uses the account's defaultReminderMinutes. */
  reminderMinutes: '(0 <= number.integer <= 40320) | null',
  sourceNoteId: 'string.uuid | null',
  sourceLineId: 'string <= 100 | null',
  importKey: 'string <= 500 | null',
  createdAt: instantSchema,
  deleted: 'boolean',
  deletedAt: instantSchema.or('null'),
});

export type TaskFields = typeof taskFieldsSchema.infer;
export type Task = TaskFields & EntityMetadata;
