import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import type { Instant } from '../time/time-zone.ts';
import { saveNoteBody } from './edit-note.ts';
import { getNote } from './get-note.ts';

export interface NoteVersionSummary {
  id: number;
  editedAt: Instant;
  characterCount: number;
}

/** Returns the earlier bodies that this device has kept, newest first. */
export function listNoteVersions({ database }: CoreContext, noteId: string): Promise<NoteVersionSummary[]> {
  return database
    .selectFrom('noteVersions')
    .select(['id', 'editedAt', sql<number>`length(bodyMarkdown)`.as('characterCount')])
    .where('noteId', '=', noteId)
    .orderBy('id', 'desc')
    .execute();
}

export async function findVersionBody({ database }: CoreContext, versionId: number): Promise<string | null> {
  const query = database.selectFrom('noteVersions').select('bodyMarkdown').where('id', '=', versionId);
  return (await query.executeTakeFirst())?.bodyMarkdown ?? null;
}

/** Replaces the body with a version's `text`. The replaced body becomes a version, so this can be undone. */
export function restoreNoteVersion(
  context: CoreContext,
  { noteId, text }: { noteId: string; text: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { bodyMarkdown, editedAt } = await getNote(transaction, noteId);
    const replacedAt = context.clock.getNow().toISOString();
    await transaction.database
      .insertInto('noteVersions')
      .values({ noteId, bodyMarkdown, editedAt, replacedAt })
      .execute();
    await saveNoteBody(transaction, { id: noteId, baseText: bodyMarkdown, text });
  });
}
