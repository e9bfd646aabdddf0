import type { Generated } from 'kysely';
import type { Instant } from '../time/time-zone.ts';

/** Tables that each device derives from its notes. They are not synced. */
export interface NoteTables {
  /** `tag` is in the form that `toNameKey` returns. The last two columns are copies of the note's. */
  noteTags: { noteId: string; tag: string; archived: boolean; editedAt: Instant };
  /** Written by triggers on noteTags. */
  tagCounts: { tag: string; noteCount: number };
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
