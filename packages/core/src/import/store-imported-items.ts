import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import { insertEntities, updateEntities, type NewEntity } from '../database/write-entities.ts';
import type { EntityFields } from '../sync/entities.ts';
import type { ListIdResolver } from './import-lists.ts';
import type { ImportedNote, ImportedTask } from './parsed-import.ts';

/** An item that was purged from Trash leaves a blank row under its id, which importing it again fills. */
async function insertOrReviveEntities<Name extends 'notes' | 'tasks' | 'steps'>(
  transaction: CoreContext,
  entity: Name,
  entries: { id: string; fields: EntityFields<Name> }[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const ids = entries.map(({ id }) => id);
  const purgedIds = new Set((await readEntityRows(transaction, entity, ids)).map(({ id }) => id));
  const newEntities = entries
    .filter(({ id }) => !purgedIds.has(id))
    .map(({ id, fields }): NewEntity<Name> => ({ id, ...fields }));
  const updates = entries.filter(({ id }) => purgedIds.has(id));
  await insertEntities(transaction, entity, newEntities);
  await updateEntities(transaction, entity, updates);
}

export function storeImportedNotes(transaction: CoreContext, notes: ImportedNote[]): Promise<void> {
  const entries = notes.map(({ id, bodyTags, warnings, ...note }) => {
    const bodyTagSet = new Set(bodyTags);
    const tags = note.tags.filter((tag) => !bodyTagSet.has(tag));
    return { id, fields: { deleted: false, deletedAt: null, ...note, tags } };
  });
  return insertOrReviveEntities(transaction, 'notes', entries);
}

export async function storeImportedTasks(
  transaction: CoreContext,
  tasks: ImportedTask[],
  resolveListId: ListIdResolver,
): Promise<void> {
  const taskEntries = [];
  for (const { id, listName, steps, warnings, ...task } of tasks) {
    const listId = await resolveListId(listName);
    taskEntries.push({ id, fields: { listId, deleted: false, deletedAt: null, ...task } });
  }
  const stepEntries = tasks.flatMap((task) =>
    task.steps.map(({ id, ...step }) => ({ id, fields: { taskId: task.id, deleted: false, ...step } })),
  );
  await insertOrReviveEntities(transaction, 'tasks', taskEntries);
  await insertOrReviveEntities(transaction, 'steps', stepEntries);
}
