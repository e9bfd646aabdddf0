import { getMonthStart, type DateRange } from '@planner/core/calendar/date-range';
import { getRefreshRange } from '@planner/core/calendar/refresh-range';
import { splitIntoBatches } from '@planner/core/collections/split-into-batches';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { ServerContext } from '../server-context.ts';
import type { ProviderCalendar } from './calendar-provider.ts';
import { getCalendarTimeZone } from './calendar-schedules.ts';
import type { CalendarRow, ConnectionRow } from './calendar-tables.ts';
import { CALENDARS_TOPIC, recordConnectionErrors, updateConnectionState } from './connection-status.ts';
import { runCacheTransaction } from './event-cache.ts';
import { openProvider } from './open-provider.ts';
import { ProviderError } from './provider-error.ts';
import { loadCalendarRange, syncCalendar } from './sync-calendar.ts';

// Outlook allows four concurrent requests for a mailbox; one is left for the user's edits.
const MAX_CONCURRENT_CALENDARS = 3;

function listConnectionRows(database: AccountDatabase): Promise<ConnectionRow[]> {
  return database.selectFrom('calendarConnections').selectAll().execute();
}

/** Replaces the connection's calendars. Those that remain keep their id, visibility and events. */
function storeCalendars(
  database: AccountDatabase,
  connectionId: string,
  calendars: ProviderCalendar[],
): Promise<CalendarRow[]> {
  return runCacheTransaction(database, async (transaction) => {
    const isConnected = (await listConnectionRows(transaction)).some(({ id }) => id === connectionId);
    const rows = [];
    for (const calendar of isConnected ? calendars : []) {
      const row = await transaction
        .insertInto('calendars')
        .values({ ...calendar, connectionId })
        .onConflict((conflict) => conflict.columns(['connectionId', 'externalId']).doUpdateSet(calendar))
        .returningAll()
        .executeTakeFirstOrThrow();
      rows.push(row);
    }
    const ids = rows.map(({ id }) => id);
    await transaction
      .deleteFrom('calendars')
      .where('connectionId', '=', connectionId)
      .$if(ids.length > 0, (query) => query.where('id', 'not in', ids))
      .execute();
    return rows;
  });
}

/** Runs `work` for each calendar and returns the errors. Only a Retry-After stops the remaining ones. */
async function runForCalendars(
  calendars: CalendarRow[],
  work: (calendar: CalendarRow) => Promise<void>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const batch of splitIntoBatches(calendars, MAX_CONCURRENT_CALENDARS)) {
    await Promise.all(batch.map((calendar) => work(calendar).catch((error) => errors.push(error))));
    if (errors.some((error) => error instanceof ProviderError && error.retryAfterMs !== null)) {
      break;
    }
  }
  return errors;
}

async function syncConnection(
  context: ServerContext,
  accountId: string,
  connection: ConnectionRow,
): Promise<unknown[]> {
  const range = getRefreshRange(context.clock.getNow(), await getCalendarTimeZone(context, accountId));
  const provider = openProvider(context, accountId, connection);
  const providerCalendars = await provider.listCalendars();
  const calendars = await context.accountDatabases.withDatabase(accountId, (database) =>
    storeCalendars(database, connection.id, providerCalendars),
  );
  return runForCalendars(calendars, (calendar) =>
    syncCalendar(context, { accountId, provider, calendar, range }),
  );
}

/** Updates one connection's calendars and events. A provider's failure becomes the connection's status. */
export async function refreshConnection(
  context: ServerContext,
  accountId: string,
  connection: ConnectionRow,
): Promise<void> {
  const errors = await syncConnection(context, accountId, connection).catch((error: unknown) => [error]);
  if (errors.length > 0) {
    await recordConnectionErrors(context, accountId, connection, errors);
  } else {
    const lastSyncAt = context.clock.getNow().toISOString();
    await updateConnectionState(context, accountId, connection, { status: 'ok', lastSyncAt });
  }
  await context.signals.publish(accountId, CALENDARS_TOPIC);
}

export async function refreshCalendars(context: ServerContext, accountId: string): Promise<void> {
  const connections = await context.accountDatabases.withDatabase(accountId, listConnectionRows);
  await Promise.all(connections.map((connection) => refreshConnection(context, accountId, connection)));
}

/** Returns false when a calendar failed to load. */
async function loadConnectionRange(
  context: ServerContext,
  accountId: string,
  connection: ConnectionRow,
  range: DateRange,
): Promise<boolean> {
  const calendars = await context.accountDatabases.withDatabase(accountId, (database) =>
    database.selectFrom('calendars').selectAll().where('connectionId', '=', connection.id).execute(),
  );
  const unsyncedCalendars = calendars.filter(
    ({ syncRange }) =>
      syncRange === null || range.startDate < syncRange.startDate || range.endDate > syncRange.endDate,
  );
  const errors = await runForCalendars(unsyncedCalendars, async (calendar) => {
    const provider = openProvider(context, accountId, connection);
    await loadCalendarRange(context, { accountId, provider, calendar, range });
  });
  if (errors.length > 0) {
    await recordConnectionErrors(context, accountId, connection, errors);
  }
  return errors.length === 0;
}

/** Caches `month` (`YYYY-MM`) for the calendars whose background refresh does not cover it. */
export async function loadMonth(
  context: ServerContext,
  accountId: string,
  month: string,
): Promise<{ isComplete: boolean }> {
  const startDate = `${month}-01`;
  const range = {
    startDate,
    endDate: getMonthStart(startDate, 1),
    timeZone: await getCalendarTimeZone(context, accountId),
  };
  const connections = await context.accountDatabases.withDatabase(accountId, listConnectionRows);
  const results = await Promise.all(
    connections.map((connection) => loadConnectionRange(context, accountId, connection, range)),
  );
  return { isComplete: results.every(Boolean) };
}
