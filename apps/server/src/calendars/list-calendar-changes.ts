import type { pullCalendarsEndpoint } from '@planner/core/api/calendar-endpoints';
import type { AccountDatabase } from '../database/account-tables.ts';
import type { ServerContext } from '../server-context.ts';
import { recordCalendarActivity } from './calendar-schedules.ts';

const PAGE_SIZE = 500;

type ChangePage = typeof pullCalendarsEndpoint.output.infer;

async function readPage(transaction: AccountDatabase, cursor: string): Promise<ChangePage> {
  const connections = await transaction
    .selectFrom('calendarConnections')
    .select(['id', 'provider', 'accountLabel', 'status', 'lastSyncAt'])
    .execute();
  const calendars = await transaction
    .selectFrom('calendars')
    .select(['id', 'connectionId', 'externalId', 'name', 'color', 'visible', 'writable', 'isPrimary'])
    .execute();
  const rows = await transaction
    .selectFrom('events')
    .select(['id', 'sequence', 'payload'])
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .limit(PAGE_SIZE)
    .execute();
  return {
    connections,
    calendars,
    events: rows.flatMap((row) => row.payload ?? []),
    deletedEventIds: rows.filter((row) => row.payload === null).map((row) => row.id),
    cursor: rows.at(-1)?.sequence ?? cursor,
    hasMore: rows.length === PAGE_SIZE,
  };
}

export async function listCalendarChanges(
  context: ServerContext,
  accountId: string,
  { cursor, timeZone }: { cursor: string; timeZone: string },
): Promise<ChangePage> {
  const { hasSchedule } = await recordCalendarActivity(context, accountId, timeZone);
  if (!hasSchedule) {
    return { connections: [], calendars: [], events: [], deletedEventIds: [], cursor, hasMore: false };
  }
  return context.accountDatabases.withDatabase(accountId, (database) =>
    database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((transaction) => readPage(transaction, cursor)),
  );
}
