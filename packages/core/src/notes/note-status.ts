import type { CoreContext } from '../core-context.ts';
import { updateEntity } from '../database/write-entities.ts';
import type { Note } from './note.ts';

export function setNoteArchived(
  context: CoreContext,
  { id, archived }: Pick<Note, 'id' | 'archived'>,
): Promise<void> {
  return updateEntity(context, 'notes', id, { archived });
}

/** Moves the note to Trash. */
export function deleteNote(context: CoreContext, id: string): Promise<void> {
  return updateEntity(context, 'notes', id, {
    deleted: true,
    deletedAt: context.clock.getNow().toISOString(),
  });
}

export function restoreNote(context: CoreContext, id: string): Promise<void> {
  return updateEntity(context, 'notes', id, { deleted: false, deletedAt: null });
}
