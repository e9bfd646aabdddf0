import type { CoreContext } from '../core-context.ts';
import { indexNoteReferences, isNoteListed } from '../notes/index-note-references.ts';
import type { Note } from '../notes/note.ts';
import type { Entity, EntityName } from '../sync/entities.ts';
import type { Step } from '../tasks/step.ts';
import type { Task } from '../tasks/task.ts';
import { getNoteSearchBody, taskSearchBodyColumn } from './search-bodies.ts';
import { addToSearchIndex, removeFromSearchIndex } from './update-search-index.ts';

async function indexTasksById(transaction: CoreContext, ids: string[]): Promise<void> {
  const tasks = await transaction.database
    .selectFrom('tasks')
    .select(['id', 'title', 'deleted', taskSearchBodyColumn])
    .where('id', 'in', ids)
    .execute();
  const documents = tasks.filter((task) => !task.deleted);
  const deletedIds = tasks.filter((task) => task.deleted).map(({ id }) => id);
  await addToSearchIndex(transaction, 'task', documents);
  await removeFromSearchIndex(transaction, deletedIds);
}

function indexTasks(transaction: CoreContext, tasks: Task[]): Promise<void> {
  const taskIds = tasks.map(({ id }) => id);
  return indexTasksById(transaction, taskIds);
}

function indexSteps(transaction: CoreContext, steps: Step[]): Promise<void> {
  const taskIds = steps.map(({ taskId }) => taskId);
  return indexTasksById(transaction, taskIds);
}

async function indexNotes(transaction: CoreContext, notes: Note[]): Promise<void> {
  const documents = notes
    .filter(isNoteListed)
    .map((note) => ({ id: note.id, title: note.title, body: getNoteSearchBody(note) }));
  const unlistedIds = notes.filter((note) => !isNoteListed(note)).map(({ id }) => id);
  await addToSearchIndex(transaction, 'note', documents);
  await removeFromSearchIndex(transaction, unlistedIds);
  await indexNoteReferences(transaction, notes);
}

type Indexers = { [Name in EntityName]?: (transaction: CoreContext, rows: Entity<Name>[]) => Promise<void> };

const INDEXERS: Indexers = { tasks: indexTasks, steps: indexSteps, notes: indexNotes };

/** Updates the tables derived from `rows`, which are already stored, after a local write and after a pull. */
export async function indexEntities<Name extends EntityName>(
  transaction: CoreContext,
  entity: Name,
  rows: Entity<Name>[],
): Promise<void> {
  await INDEXERS[entity]?.(transaction, rows);
}
