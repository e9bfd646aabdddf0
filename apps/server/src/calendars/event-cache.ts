import { getEventId, type CalendarEvent } from '@planner/core/calendar/calendar-event';
import { filterEventsInRange, type DateRange } from '@planner/core/calendar/date-range';
import { splitIntoBatches } from '@planner/core/collections/split-into-batches';
import { addDays } from '@planner/core/time/local-date';
import { sql, type Transaction } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { AccountDatabase, AccountTables } from '../database/account-tables.ts';
import type { EventSyncResult, ProviderEvent } from './calendar-provider.ts';

const WRITE_BATCH_SIZE = 1000;

interface EventWrite {
  id: string;
  calendarId: string;
  payload: CalendarEvent | null;
}

export interface EventListing extends Pick<EventSyncResult, 'events' | 'replacedIds'> {
  calendarId: string;
  range: DateRange;
  /** The result of `getLatestSequence` before the provider was queried. */
  baseSequence: string;
}

export function toCalendarEvent(calendarId: string, event: ProviderEvent): CalendarEvent {
  return { ...event, id: getEventId(calendarId, event.eventKey), calendarId };
}

export async function getLatestSequence(database: AccountDatabase): Promise<string> {
  const row = await database
    .selectFrom('events')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.sequence ?? '0';
}

export async function listCachedEvents(
  database: AccountDatabase,
  calendarId: string,
  range: DateRange,
): Promise<CalendarEvent[]> {
  const rows = await database
    .selectFrom('events')
    .select('payload')
    .where('calendarId', '=', calendarId)
    .where('end', '>=', addDays(range.startDate, -1))
    .where('start', '<=', addDays(range.endDate, 1))
    .execute();
  return filterEventsInRange(
    rows.flatMap((row) => row.payload ?? []),
    range,
  );
}

/** Writers take this lock so that sequences commit in order and a client's cursor skips none. */
export function runCacheTransaction<Result>(
  database: AccountDatabase,
  work: (transaction: Transaction<AccountTables>) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`lock table events in exclusive mode`.execute(transaction);
    return work(transaction);
  });
}

/** Skips the writes of a calendar that was removed during the provider request. */
export async function writeEvents(
  transaction: Transaction<AccountTables>,
  writes: EventWrite[],
): Promise<void> {
  const calendars = await transaction.selectFrom('calendars').select('id').execute();
  const validWrites = writes.filter(({ calendarId }) => calendars.some(({ id }) => id === calendarId));
  for (const batch of splitIntoBatches(validWrites, WRITE_BATCH_SIZE)) {
    await transaction
      .insertInto('events')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({
          payload: eb.ref('excluded.payload'),
          sequence: eb.ref('excluded.sequence'),
        })),
      )
      .execute();
  }
}

/**
 * Writes the differences between `listing` and the cache. An event that was written after `baseSequence`
 * may be newer than the listing, so it is left unchanged and `hasConflict` is true.
 */
export async function storeListing(
  transaction: Transaction<AccountTables>,
  listing: EventListing,
): Promise<{ hasConflict: boolean }> {
  const { calendarId, range, replacedIds, baseSequence } = listing;
  const indexById = (events: CalendarEvent[]) => new Map(events.map((event) => [event.id, event]));
  const listedEvents = indexById(listing.events.map((event) => toCalendarEvent(calendarId, event)));
  const cachedEvents = indexById(await listCachedEvents(transaction, calendarId, range));
  const isReplaced = ({ externalId, seriesKey }: CalendarEvent) =>
    replacedIds === 'all' || replacedIds.some((id) => id === externalId || id === seriesKey);

  const updates = [...listedEvents.values()]
    .filter((event) => !isDeepStrictEqual(event, cachedEvents.get(event.id)))
    .map((event) => ({ id: event.id, calendarId, payload: event }));
  const deletions = [...cachedEvents.values()]
    .filter((event) => !listedEvents.has(event.id) && isReplaced(event))
    .map(({ id }) => ({ id, calendarId, payload: null }));
  const writes = [...updates, ...deletions];

  const newerRows = await transaction
    .selectFrom('events')
    .select('id')
    .where('calendarId', '=', calendarId)
    .where('sequence', '>', baseSequence)
    .execute();
  const newerIds = new Set(newerRows.map(({ id }) => id));
  await writeEvents(
    transaction,
    writes.filter(({ id }) => !newerIds.has(id)),
  );
  return { hasConflict: writes.some(({ id }) => newerIds.has(id)) };
}
