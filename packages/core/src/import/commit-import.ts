import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { insertEntities } from '../database/write-entities.ts';
import { createEventLoopYielder } from './create-event-loop-yielder.ts';
import { findDuplicateIds } from './find-duplicate-ids.ts';
import { resolveListIds, restoreLists } from './import-lists.ts';
import type { ImportedNote, ImportedTask, ImportSource } from './parsed-import.ts';
import type { ImportItem, ImportPreview } from './preview-import.ts';

// One batch holds the database and the JavaScript thread, so these bound the app's longest pause.
const MAX_BATCH_ITEMS = 250;
const MAX_BATCH_TEXT_LENGTH = 512 * 1024;

export interface CommitRequest extends Pick<ImportPreview, 'items' | 'lists'> {
  source: ImportSource;
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface ImportSummary {
  addedNoteCount: number;
  addedTaskCount: number;
  duplicateCount: number;
  isCancelled: boolean;
}

function splitIntoCommitBatches(items: ImportItem[]): ImportItem[][] {
  const batches: ImportItem[][] = [];
  let batch: ImportItem[] = [];
  let textLength = 0;
  for (const item of items) {
    if (batch.length >= MAX_BATCH_ITEMS || textLength >= MAX_BATCH_TEXT_LENGTH) {
      batches.push(batch);
      batch = [];
      textLength = 0;
    }
    batch.push(item);
    textLength += item.type === 'note' ? item.content.bodyMarkdown.length : item.content.notes.length;
  }
  return [...batches, batch];
}

function insertNotes(transaction: CoreContext, notes: ImportedNote[]): Promise<void> {
  const newNotes = notes.map(({ bodyTags, warnings, ...note }) => {
    const bodyTagSet = new Set(bodyTags);
    return {
      ...note,
      tags: note.tags.filter((tag) => !bodyTagSet.has(tag)),
      deleted: false,
      deletedAt: null,
    };
  });
  return insertEntities(transaction, 'notes', newNotes);
}

async function insertTasks(transaction: CoreContext, tasks: ImportedTask[]): Promise<void> {
  const listNames = tasks.map(({ listName }) => listName);
  const listIds = await resolveListIds(transaction, listNames);
  const newTasks = tasks.map(({ listName, steps, warnings, ...task }) => ({
    ...task,
    listId: listIds.get(listName) ?? null,
    deleted: false,
    deletedAt: null,
  }));
  const newSteps = tasks.flatMap(({ id, steps }) =>
    steps.map((step) => ({ ...step, taskId: id, deleted: false })),
  );
  await insertEntities(transaction, 'tasks', newTasks);
  await insertEntities(transaction, 'steps', newSteps);
}

/** Matches duplicates again, because a sync can deliver an item between the preview and its batch. */
async function commitBatch(transaction: CoreContext, batch: ImportItem[]) {
  const ids = batch.map(({ id }) => id);
  const duplicateIds = await findDuplicateIds(transaction, ids);
  const newItems = batch.filter(({ id }) => !duplicateIds.has(id));
  const notes = newItems.filter((item) => item.type === 'note').map((item) => item.content);
  const tasks = newItems.filter((item) => item.type === 'task').map((item) => item.content);
  await insertNotes(transaction, notes);
  await insertTasks(transaction, tasks);
  return { noteCount: notes.length, taskCount: tasks.length, duplicateCount: duplicateIds.size };
}

/**
 * Adds the `items` that are not duplicates, one transaction per batch. A cancelled or interrupted import
 * keeps its finished batches, and importing again adds the rest.
 */
export async function commitImport(
  context: CoreContext,
  { source, items, lists, signal, onProgress }: CommitRequest,
): Promise<ImportSummary> {
  const summary = { addedNoteCount: 0, addedTaskCount: 0, duplicateCount: 0, isCancelled: false };
  const yieldToEventLoop = createEventLoopYielder();
  await runTransaction(context, (transaction) => restoreLists(transaction, lists));

  for (const batch of splitIntoCommitBatches(items)) {
    if (signal?.aborted) {
      summary.isCancelled = true;
      break;
    }
    const counts = await runTransaction(context, (transaction) => commitBatch(transaction, batch));
    summary.addedNoteCount += counts.noteCount;
    summary.addedTaskCount += counts.taskCount;
    summary.duplicateCount += counts.duplicateCount;
    onProgress?.(summary.addedNoteCount + summary.addedTaskCount + summary.duplicateCount);
    await yieldToEventLoop();
  }

  await context.database
    .insertInto('importBatches')
    .values({
      id: context.createId(),
      source,
      createdAt: context.clock.getNow().toISOString(),
      itemsAdded: summary.addedNoteCount + summary.addedTaskCount,
      itemsSkipped: summary.duplicateCount,
    })
    .execute();
  return summary;
}
