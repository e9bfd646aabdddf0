import type { CoreContext } from '../core-context.ts';
import type { Note } from '../notes/note.ts';
import type { Entity, EntityName } from '../sync/entities.ts';
import type { Task } from '../tasks/task.ts';
import { addToSearchIndex, removeFromSearchIndex } from './update-search-index.ts';

function listDeletedIds(rows: (Note | Task)[]): string[] {
  return rows.filter((row) => row.deleted).map((row) => row.id);
}

async function indexTasks(transaction: CoreContext, tasks: Task[]): Promise<void> {
  const documents = tasks
    .filter((task) => !task.deleted)
    .map(({ id, title, notes }) => ({ id, title, body: notes }));
  await addToSearchIndex(transaction, 'task', documents);
  await removeFromSearchIndex(transaction, listDeletedIds(tasks));
}

async function indexNotes(transaction: CoreContext, notes: Note[]): Promise<void> {
  const documents = notes
    .filter((note) => !note.deleted)
    .map(({ id, title, bodyMarkdown }) => ({ id, title, body: bodyMarkdown }));
  await addToSearchIndex(transaction, 'note', documents);
  await removeFromSearchIndex(transaction, listDeletedIds(notes));
}

type Indexers = { [Name in EntityName]?: (transaction: CoreContext, rows: Entity<Name>[]) => Promise<void> };

const INDEXERS: Indexers = { tasks: indexTasks, notes: indexNotes };

/** Updates the tables derived from `rows`, after a local write and after a pull. */
export async function indexEntities<Name extends EntityName>(
  transaction: CoreContext,
  entity: Name,
  rows: Entity<Name>[],
): Promise<void> {
  await INDEXERS[entity]?.(transaction, rows);
}
