import type { CoreContext } from '../core-context.ts';
import type { Note } from './note.ts';

/** Returns the note with `id`, also when it is in Trash, or null when there is none. */
export async function findNote({ database }: CoreContext, id: string): Promise<Note | null> {
  return (await database.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export async function getNote(context: CoreContext, id: string): Promise<Note> {
  const note = await findNote(context, id);
  if (note === null) {
    throw new Error(`notes has no row with id ${id}`);
  }
  return note;
}
