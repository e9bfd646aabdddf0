import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import type { Calendar, CalendarConnection } from './calendar.ts';
import { filterChangedRows, listRemovedIds } from './diff-rows.ts';
import { deleteEventRows } from './event-rows.ts';
import { listConnections } from './list-connections.ts';

export interface ConnectionSnapshot {
  /** Selects the connections to replace: those of the device store, or those of the server. */
  isDevice: boolean;
  connections: CalendarConnection[];
  calendars: Calendar[];
}

async function deleteCalendar(transaction: CoreContext, calendarId: string): Promise<void> {
  const { database } = transaction;
  const events = await database
    .selectFrom('events')
    .select('id')
    .where('calendarId', '=', calendarId)
    .execute();
  await deleteEventRows(
    transaction,
    events.map(({ id }) => id),
  );
  await database.deleteFrom('calendars').where('id', '=', calendarId).execute();
}

/**
 * Replaces the cached connections and calendars of one source, and deletes the events of calendars that
 * are gone. A visibility that only this device knows is preserved.
 */
export function storeConnections(context: CoreContext, snapshot: ConnectionSnapshot): Promise<void> {
  const { isDevice, connections } = snapshot;
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const storedConnections = (await listConnections(transaction)).filter((row) => row.isDevice === isDevice);
    const storedCalendars = storedConnections.flatMap((connection) => connection.calendars);
    const calendars = snapshot.calendars.map((calendar) => {
      const stored = storedCalendars.find(({ id }) => id === calendar.id);
      const hasLocalVisibility = stored !== undefined && (isDevice || stored.isVisibilityPending);
      return hasLocalVisibility ? { ...calendar, visible: stored.visible } : calendar;
    });

    for (const id of listRemovedIds(calendars, storedCalendars)) {
      await deleteCalendar(transaction, id);
    }
    for (const id of listRemovedIds(connections, storedConnections)) {
      await database.deleteFrom('calendarConnections').where('id', '=', id).execute();
    }
    for (const connection of filterChangedRows(connections, storedConnections)) {
      await database
        .insertInto('calendarConnections')
        .values({ ...connection, isDevice })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(connection))
        .execute();
    }
    for (const calendar of filterChangedRows(calendars, storedCalendars)) {
      await database
        .insertInto('calendars')
        .values(calendar)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(calendar))
        .execute();
    }
  });
}
