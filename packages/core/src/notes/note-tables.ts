import type { Generated } from 'kysely';
import type { Instant } from '../time/time-zone.ts';

/** Tables that each device derives from its notes. They are not synced. */
export interface NoteTables {
  noteTags: { noteId: string; tag: string };
  noteLinks: { noteId: string; targetTitle: string };
  noteVersions: {
    id: Generated<number>;
    noteId: string;
    savedAt: Instant;
    title: string;
    bodyMarkdown: string;
  };
}
