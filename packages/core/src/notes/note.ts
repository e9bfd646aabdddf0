import { type } from 'arktype';
import type { EntityMetadata } from '../sync/entity-metadata.ts';
import { instantSchema, localDateSchema } from '../time/time-schemas.ts';

export const noteFieldsSchema = type({
  '+': 'reject',
  title: 'string',
  bodyMarkdown: 'string',
  /** Tags that are not written in the body, such as imported labels. The noteTags table has both kinds. */
  tags: 'string[]',
  kind: "'plain' | 'dailyLog' | 'event' | 'template'",
  /** The occurrence that an event note belongs to. */
  eventKey: 'string | null',
  /** Device events have no cross-device key, so an event note also matches by title and start. */
  eventTitle: 'string | null',
  eventStart: 'string <= 24 | null',
  logDate: localDateSchema.or('null'),
  archived: 'boolean',
  importKey: 'string <= 500 | null',
  createdAt: instantSchema,
  /** When the user last edited the title or body. A change that follows from an edit elsewhere leaves it. */
  editedAt: instantSchema,
  deleted: 'boolean',
  deletedAt: instantSchema.or('null'),
});

export type NoteFields = typeof noteFieldsSchema.infer;
export type Note = NoteFields & EntityMetadata;
