import type { CoreContext } from '../core-context.ts';
import { isLineId } from './markdown/line-id.ts';
import { listBacklinks } from './note-links.ts';
import type { Note } from './note.ts';

export interface NoteDetail extends Pick<Note, 'id' | 'title' | 'kind' | 'archived' | 'deleted'> {
  /** The ids of the lines that a task was made from. */
  taskLineIds: string[];
  backlinks: Pick<Note, 'id' | 'title'>[];
}

/** Returns what the editor screen shows besides the body, or null when the note is absent or purged. */
export async function getNoteDetail(context: CoreContext, id: string): Promise<NoteDetail | null> {
  const { database } = context;
  const note = await database
    .selectFrom('notes')
    .select(['id', 'title', 'kind', 'archived', 'deleted'])
    .where('id', '=', id)
    .where((eb) => eb('deleted', '=', false).or('deletedAt', 'is not', null))
    .executeTakeFirst();
  if (note === undefined) {
    return null;
  }
  const tasks = await database
    .selectFrom('tasks')
    .select('sourceLineId')
    .distinct()
    .where('sourceNoteId', '=', id)
    .execute();
  const taskLineIds = tasks.map(({ sourceLineId }) => sourceLineId ?? '').filter(isLineId);
  return { ...note, taskLineIds, backlinks: await listBacklinks(context, note) };
}

/** Returns an empty body for a new note, which has no row yet. */
export async function getNoteBody({ database }: CoreContext, id: string): Promise<string> {
  const note = await database
    .selectFrom('notes')
    .select('bodyMarkdown')
    .where('id', '=', id)
    .executeTakeFirst();
  return note?.bodyMarkdown ?? '';
}
