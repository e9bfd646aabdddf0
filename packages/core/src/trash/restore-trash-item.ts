import type { CoreContext } from '../core-context.ts';
import { restoreNote } from '../notes/note-status.ts';
import { restoreTasks } from '../tasks/delete-task.ts';
import type { TrashItem } from './list-trash.ts';

export function restoreTrashItem(
  context: CoreContext,
  { kind, id }: Pick<TrashItem, 'kind' | 'id'>,
): Promise<void> {
  return kind === 'note' ? restoreNote(context, id) : restoreTasks(context, [id]);
}
