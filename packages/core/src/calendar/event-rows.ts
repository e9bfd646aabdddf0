import { sql } from 'kysely';
import { splitIntoBatches } from '../collections/split-into-batches.ts';
import type { CoreContext } from '../core-context.ts';
import { getEventSearchBody } from '../search/search-bodies.ts';
import { addToSearchIndex, removeFromSearchIndex } from '../search/update-search-index.ts';
import { createDeterministicId } from '../sync/create-deterministic-id.ts';
import type { CalendarEvent } from './calendar-event.ts';

// Keeps a statement below SQLite's limit of 32,766 parameters.
const BATCH_SIZE = 500;

/** The occurrences of a series that have the same text share one search document. */
function assignSearchIds(events: CalendarEvent[]) {
  const searchIdsByKey = new Map<string, string>();
  return events.map((event) => {
    if (!event.seriesKey) {
      return { ...event, searchId: event.id };
    }
    const key = [event.calendarId, event.seriesKey, event.title, getEventSearchBody(event)].join('\n');
    const searchId = searchIdsByKey.get(key) ?? createDeterministicId('eventSearch', key);
    searchIdsByKey.set(key, searchId);
    return { ...event, searchId };
  });
}

/** Indexes the last event of each of `searchIds`, and removes those that have no event left. */
async function indexEvents(transaction: CoreContext, searchIds: string[]): Promise<void> {
  const unusedIds = new Set(searchIds);
  const { rows } = await sql<Pick<CalendarEvent, 'id' | 'title' | 'location' | 'description' | 'end'>>`
    select searchId as id, title, location, description, "end"
    from json_each(${JSON.stringify([...unusedIds])})
    cross join events on events.rowid = (select rowid from events where searchId = value order by "end" desc limit 1)
  `.execute(transaction.database);
  const documents = rows.map((row) => ({
    id: row.id,
    title: row.title,
    body: getEventSearchBody(row),
    date: row.end,
  }));
  documents.forEach(({ id }) => unusedIds.delete(id));
  await addToSearchIndex(transaction, 'event', documents);
  await removeFromSearchIndex(transaction, 'event', [...unusedIds]);
}

/** Returns the searchId of each deleted row. */
async function deleteRows({ database }: CoreContext, ids: string[]): Promise<string[]> {
  const rows = await database.deleteFrom('events').where('id', 'in', ids).returning('searchId').execute();
  return rows.map(({ searchId }) => searchId);
}

/** Inserts or replaces `events` in the events table and the search index. */
export async function writeEventRows(transaction: CoreContext, events: CalendarEvent[]): Promise<void> {
  for (const batch of splitIntoBatches(assignSearchIds(events), BATCH_SIZE)) {
    const ids = batch.map(({ id }) => id);
    const previousSearchIds = await deleteRows(transaction, ids);
    await transaction.database.replaceInto('events').values(batch).execute();
    await indexEvents(transaction, [...previousSearchIds, ...batch.map(({ searchId }) => searchId)]);
  }
}

export async function deleteEventRows(transaction: CoreContext, ids: string[]): Promise<void> {
  for (const batch of splitIntoBatches(ids, BATCH_SIZE)) {
    await indexEvents(transaction, await deleteRows(transaction, batch));
  }
}
