import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { findOrCreateTaskList } from '../tasks/lists/create-task-list.ts';
import { createEventLoopYielder } from './create-event-loop-yielder.ts';
import { findDuplicateIds } from './find-duplicate-ids.ts';
import { createListIdResolver, type ListIdResolver } from './import-lists.ts';
import type { ImportSource } from './parsed-import.ts';
import type { ImportItem, ImportPreview } from './preview-import.ts';
import { storeImportedNotes, storeImportedTasks } from './store-imported-items.ts';

// Other queries wait for the current transaction, but each commit writes most index pages again.
const TRANSACTION_LIMITS = { itemCount: 5000, textLength: 8 * 1024 * 1024 };
// The JavaScript thread is busy for one batch at a time, so these bound the longest pause of the UI.
const BATCH_LIMITS = { itemCount: 1000, textLength: 2 * 1024 * 1024 };

export interface CommitRequest extends Pick<ImportPreview, 'items' | 'lists'> {
  source: ImportSource;
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface ImportSummary {
  addedNoteCount: number;
  addedTaskCount: number;
  duplicateCount: number;
  /** The added items that have warnings. */
  incompleteItems: ImportItem[];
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

/** Notes precede the tasks that link to them. In id order, a transaction rewrites few pages of each index. */
function sortForInsertion(items: ImportItem[]): ImportItem[] {
  const sortedItems = [...items].sort((left, right) => (left.id < right.id ? -1 : 1));
  return ['note', 'task'].flatMap((type) => sortedItems.filter((item) => item.type === type));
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
  return newItems;
}

/**
 * Adds the `items` that are not duplicates, in several transactions. A cancelled or interrupted import
 * keeps its committed items, and importing again adds the rest.
 */
export async function commitImport(
  context: CoreContext,
  { source, items, lists, signal, onProgress }: CommitRequest,
): Promise<ImportSummary> {
  const addedIds = new Set<string>();
  let processedCount = 0;
  const yieldToEventLoop = createEventLoopYielder();
  for (const { name, color } of lists) {
    await findOrCreateTaskList(context, { name, color });
    await yieldToEventLoop();
  }

  for (const transactionItems of splitItems(sortForInsertion(items), TRANSACTION_LIMITS)) {
    await runTransaction(context, async (transaction) => {
      const resolveListId = createListIdResolver(transaction);
      for (const batch of splitItems(transactionItems, BATCH_LIMITS)) {
        if (signal?.aborted) {
          return;
        }
        for (const { id } of await storeBatch(transaction, batch, resolveListId)) {
          addedIds.add(id);
        }
        processedCount += batch.length;
        onProgress?.(processedCount);
      }
    });
    // Timers stop in a background app, so no transaction is left open across one.
    await yieldToEventLoop();
  }

  const addedItems = items.filter(({ id }) => addedIds.has(id));
  const duplicateCount = processedCount - addedItems.length;
  await context.database
    .insertInto('importBatches')
    .values({
      id: context.createId(),
      source,
      createdAt: context.clock.getNow().toISOString(),
      itemsAdded: addedItems.length,
      itemsSkipped: duplicateCount,
    })
    .execute();
  return {
    addedNoteCount: addedItems.filter((item) => item.type === 'note').length,
    addedTaskCount: addedItems.filter((item) => item.type === 'task').length,
    duplicateCount,
    incompleteItems: addedItems.filter((item) => item.content.warnings.length > 0),
    isCancelled: processedCount < items.length,
  };
}
