import type { CoreContext } from '../core-context.ts';
import { updateEntity } from '../database/write-entities.ts';
import { getTask } from '../tasks/get-task.ts';
import { findNote } from './get-note.ts';
import { getLineId } from './markdown/line-id.ts';
import { setLineChecked } from './markdown/line-prefix.ts';

/** Checks or unchecks the checklist line that a task was made from, to match the task's stored status. */
export async function updateSourceLine(transaction: CoreContext, taskId: string): Promise<void> {
  const { sourceNoteId, sourceLineId, status } = await getTask(transaction, taskId);
  const note = sourceNoteId === null ? null : await findNote(transaction, sourceNoteId);
  // The server restores a deleted note whose text is edited.
  if (note === null || note.deleted || sourceLineId === null) {
    return;
  }
  const bodyMarkdown = note.bodyMarkdown
    .split('\n')
    .map((line) => (getLineId(line) === sourceLineId ? setLineChecked(line, status === 'done') : line))
    .join('\n');
  await updateEntity(transaction, 'notes', note.id, { bodyMarkdown });
}
