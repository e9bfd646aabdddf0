import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import type { CalendarEvent } from './calendar-event.ts';
import { setConfirmedEvent } from './confirmed-events.ts';
import { deleteEventRows, writeEventRows } from './event-rows.ts';

/**
 * Caches what the server or the device store reports. An event with queued changes keeps its displayed
 * values; the reported version becomes the one that a rejection restores.
 */
export function storeProviderEvents(
  context: CoreContext,
  { events, deletedEventIds }: { events: CalendarEvent[]; deletedEventIds: string[] },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const changes = await transaction.database.selectFrom('eventChanges').select('eventId').execute();
    const pendingIds = new Set(changes.map((change) => change.eventId));
    await deleteEventRows(
      transaction,
      deletedEventIds.filter((id) => !pendingIds.has(id)),
    );
    await writeEventRows(
      transaction,
      events.filter(({ id }) => !pendingIds.has(id)),
    );
    for (const deletedId of deletedEventIds.filter((id) => pendingIds.has(id))) {
      await setConfirmedEvent(transaction, deletedId, null);
    }
    for (const event of events.filter(({ id }) => pendingIds.has(id))) {
      await setConfirmedEvent(transaction, event.id, event);
    }
  });
}
