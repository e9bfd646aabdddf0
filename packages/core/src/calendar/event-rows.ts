import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { addToSearchIndex, removeFromSearchIndex } from '../search/update-search-index.ts';
import type { CalendarEvent } from './calendar-event.ts';

// Keeps a statement below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

/** Inserts or replaces `events` in the events table and the search index. */
export async function writeEventRows(transaction: CoreContext, events: CalendarEvent[]): Promise<void> {
  for (const batch of splitIntoBatches(events, BATCH_SIZE)) {
    await transaction.database.replaceInto('events').values(batch).execute();
    const documents = batch.map(({ id, title, location, description }) => ({
      id,
      title,
      body: [location, description].join('\n'),
    }));
    await addToSearchIndex(transaction, 'event', documents);
  }
}

export async function deleteEventRows(transaction: CoreContext, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids, BATCH_SIZE)) {
    await transaction.database.deleteFrom('events').where('id', 'in', batch).execute();
  }
  await removeFromSearchIndex(transaction, ids);
}
