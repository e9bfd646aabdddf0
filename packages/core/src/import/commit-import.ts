import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { findOrCreateTaskList } from '../tasks/lists/create-task-list.ts';
import { createEventLoopYielder } from './create-event-loop-yielder.ts';
import { findDuplicateIds } from './find-duplicate-ids.ts';
import { createListIdResolver, type ListIdResolver } from './import-lists.ts';
import type { ImportSource } from './parsed-import.ts';
import type { ImportItem, ImportPreview } from './preview-import.ts';
import { storeImportedNotes, storeImportedTasks } from './store-imported-items.ts';

// A commit rewrites most pages of the indexes on random ids, so few large transactions beat many small ones.
const TRANSACTION_LIMITS = { itemCount: 1000, textLength: 2 * 1024 * 1024 };
// The JavaScript thread is busy for one batch at a time, so these bound the longest pause of the UI.
const BATCH_LIMITS = { itemCount: 100, textLength: 256 * 1024 };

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

function splitItems(items: ImportItem[], limits: typeof BATCH_LIMITS): ImportItem[][] {
  const batches: ImportItem[][] = [];
  let batch: ImportItem[] = [];
  let textLength = 0;
  for (const item of items) {
    if (batch.length >= limits.itemCount || textLength >= limits.textLength) {
      batches.push(batch);
      batch = [];
      textLength = 0;
    }
    batch.push(item);
    textLength += item.type === 'note' ? item.content.bodyMarkdown.length : item.content.notes.length;
  }
  return [...batches, batch];
}

/** Matches duplicates again, because a sync can deliver an item between the preview and its batch. */
async function storeBatch(transaction: CoreContext, batch: ImportItem[], resolveListId: ListIdResolver) {
  const ids = batch.map(({ id }) => id);
  const duplicateIds = await findDuplicateIds(transaction, ids);
  const newItems = batch.filter(({ id }) => !duplicateIds.has(id));
  const notes = newItems.filter((item) => item.type === 'note').map((item) => item.content);
  const tasks = newItems.filter((item) => item.type === 'task').map((item) => item.content);
  await storeImportedNotes(transaction, notes);
  await storeImportedTasks(transaction, tasks, resolveListId);
  return { noteCount: notes.length, taskCount: tasks.length, duplicateCount: duplicateIds.size };
}

/**
 * Adds the `items` that are not duplicates, in several transactions. A cancelled or interrupted import
 * keeps its committed items, and importing again adds the rest.
 */
export async function commitImport(
  context: CoreContext,
  { source, items, lists, signal, onProgress }: CommitRequest,
): Promise<ImportSummary> {
  const summary = { addedNoteCount: 0, addedTaskCount: 0, duplicateCount: 0, isCancelled: false };
  const yieldToEventLoop = createEventLoopYielder();
  for (const { name, color } of lists) {
    await findOrCreateTaskList(context, { name, color });
    await yieldToEventLoop();
  }

  for (const transactionItems of splitItems(items, TRANSACTION_LIMITS)) {
    if (signal?.aborted) {
      summary.isCancelled = true;
      break;
    }
    await runTransaction(context, async (transaction) => {
      const resolveListId = createListIdResolver(transaction);
      for (const batch of splitItems(transactionItems, BATCH_LIMITS)) {
        const counts = await storeBatch(transaction, batch, resolveListId);
        summary.addedNoteCount += counts.noteCount;
        summary.addedTaskCount += counts.taskCount;
        summary.duplicateCount += counts.duplicateCount;
        onProgress?.(summary.addedNoteCount + summary.addedTaskCount + summary.duplicateCount);
        await yieldToEventLoop();
      }
    });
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
