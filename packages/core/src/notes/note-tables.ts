import type { Generated } from 'kysely';
import type { Instant } from '../time/time-zone.ts';

/** Tables that each device derives from its notes. They are not synced. */
export interface NoteTables {
  /** `tag` is in the form that `toNameKey` returns. */
  noteTags: { noteId: string; tag: string };
  /** `targetTitle` is in the form that `toLinkKey` returns. */
  noteLinks: { noteId: string; targetTitle: string };
  /** Written by the saveNoteVersion trigger. */
  noteVersions: {
    id: Generated<number>;
    noteId: string;
    editedAt: Instant;
    replacedAt: Instant;
    bodyMarkdown: string;
  };
}
