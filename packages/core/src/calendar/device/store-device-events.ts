import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { getEventId } from '../calendar-event.ts';
import { filterEventsInRange, type DateRange } from '../date-range.ts';
import { filterChangedRows, listRemovedIds } from '../diff-rows.ts';
import { storeProviderEvents } from '../store-provider-events.ts';
import type { DeviceEvent } from './device-calendar-store.ts';

/** Replaces the cached events of one device calendar within `range`. */
export function storeDeviceEvents(
  context: CoreContext,
  calendarId: string,
  range: DateRange,
  deviceEvents: DeviceEvent[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const storedEvents = await transaction.database
      .selectFrom('events')
      .selectAll()
      .where('calendarId', '=', calendarId)
      .execute();
    // An event created in the app keeps the id that it had before the device store assigned its key.
    const idsByKey = new Map(storedEvents.map(({ eventKey, id }) => [eventKey, id]));
    const events = deviceEvents.map((event) => ({
      ...event,
      id: idsByKey.get(event.eventKey) ?? getEventId(calendarId, event.eventKey),
      calendarId,
      etag: null,
    }));
    await storeProviderEvents(transaction, {
      events: filterChangedRows(events, storedEvents),
      deletedEventIds: listRemovedIds(events, filterEventsInRange(storedEvents, range)),
    });
  });
}
