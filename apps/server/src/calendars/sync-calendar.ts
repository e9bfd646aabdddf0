import type { DateRange } from '@planner/core/calendar/date-range';
import { isDeepStrictEqual } from 'node:util';
import type { ServerContext } from '../server-context.ts';
import type { CalendarProvider } from './calendar-provider.ts';
import type { CalendarRow } from './calendar-tables.ts';
import { getLatestSequence, runCacheTransaction, storeListing } from './event-cache.ts';

export interface CalendarRequest {
  accountId: string;
  provider: CalendarProvider;
  calendar: CalendarRow;
  range: DateRange;
}

/** Applies the provider's changes in `range` to the cache, and advances the calendar's sync token. */
export async function syncCalendar(
  { accountDatabases }: ServerContext,
  request: CalendarRequest,
): Promise<void> {
  const { accountId, provider, calendar, range } = request;
  const previousToken = isDeepStrictEqual(calendar.syncRange, range) ? calendar.syncToken : null;
  const baseSequence = await accountDatabases.withDatabase(accountId, getLatestSequence);
  const { syncToken, ...changes } = await provider.syncEvents(calendar.externalId, range, previousToken);
  const hasChanges = changes.replacedIds === 'all' || changes.replacedIds.length > 0;
  await accountDatabases.withDatabase(accountId, (database) =>
    runCacheTransaction(database, async (transaction) => {
      const listing = { ...changes, calendarId: calendar.id, range, baseSequence };
      const hasConflict = hasChanges && (await storeListing(transaction, listing)).hasConflict;
      await transaction
        .updateTable('calendars')
        // After a conflict, the next sync repeats these changes.
        .set({ syncToken: hasConflict ? previousToken : syncToken, syncRange: range })
        .where('id', '=', calendar.id)
        .execute();
    }),
  );
}

/** Replaces the cached events in `range`, which sync tokens do not cover. */
export async function loadCalendarRange(
  { accountDatabases }: ServerContext,
  request: CalendarRequest,
): Promise<void> {
  const { accountId, provider, calendar, range } = request;
  const baseSequence = await accountDatabases.withDatabase(accountId, getLatestSequence);
  const events = await provider.listEvents(calendar.externalId, range);
  await accountDatabases.withDatabase(accountId, (database) =>
    runCacheTransaction(database, (transaction) =>
      storeListing(transaction, { events, replacedIds: 'all', calendarId: calendar.id, range, baseSequence }),
    ),
  );
}
