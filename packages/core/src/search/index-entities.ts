import type { CoreContext } from '../core-context.ts';
import { matchValues } from '../database/match-values.ts';
import { indexNoteReferences, isNoteListed } from '../notes/index-note-references.ts';
import type { Note } from '../notes/note.ts';
import type { Entity, EntityName } from '../sync/entities.ts';
import type { Step } from '../tasks/step.ts';
import type { Task } from '../tasks/task.ts';
import { getNoteSearchBody, getTaskSearchBody, readStepTitles } from './search-bodies.ts';
import { addToSearchIndex, removeFromSearchIndex } from './update-search-index.ts';

/** Open tasks are found before completed ones. */
const OPEN_TASK_DATE = '9999-12-31';

async function indexTasks(transaction: CoreContext, tasks: Task[]): Promise<void> {
  const stepTitles = await readStepTitles(transaction, tasks);
  const documents = tasks
    .filter((task) => !task.deleted)
    .map((task) => ({
      id: task.id,
      title: task.title,
      body: getTaskSearchBody(task, stepTitles),
      date: task.status === 'open' ? OPEN_TASK_DATE : (task.completedAt ?? task.createdAt),
    }));
  const deletedIds = tasks.filter((task) => task.deleted).map(({ id }) => id);
  await addToSearchIndex(transaction, 'task', documents);
  await removeFromSearchIndex(transaction, 'task', deletedIds);
}

async function indexSteps(transaction: CoreContext, steps: Step[]): Promise<void> {
  const taskIds = steps.map(({ taskId }) => taskId);
  const tasks = await transaction.database
    .selectFrom('tasks')
    .selectAll()
    .where(matchValues('id', taskIds))
    .execute();
  await indexTasks(transaction, tasks);
}

async function indexNotes(transaction: CoreContext, notes: Note[]): Promise<void> {
  const documents = notes
    .filter(isNoteListed)
    .map((note) => ({ id: note.id, title: note.title, body: getNoteSearchBody(note), date: note.editedAt }));
  const unlistedIds = notes.filter((note) => !isNoteListed(note)).map(({ id }) => id);
  await addToSearchIndex(transaction, 'note', documents);
  await removeFromSearchIndex(transaction, 'note', unlistedIds);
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
