import type { CoreContext } from '../../core-context.ts';
import type { DeviceEvent } from './device-calendar-store.ts';

/**
 * Returns true when the account's CalDAV connection has the device calendar named `name`. The two share
 * no identifier, and two Apple Accounts often have equal calendar names, so they must also share an event.
 */
export async function hasCalDavCopy(
  { database }: CoreContext,
  name: string,
  deviceEvents: DeviceEvent[],
): Promise<boolean> {
  const rows = await database
    .selectFrom('calendars')
    .innerJoin('calendarConnections', 'calendarConnections.id', 'connectionId')
    .leftJoin('events', 'events.calendarId', 'calendars.id')
    .select(['start', 'title'])
    .where('provider', '=', 'icloud')
    .where('isDevice', '=', false)
    .where('name', '=', name)
    .execute();
  if (deviceEvents.length === 0) {
    return rows.length > 0;
  }
  const serverKeys = new Set(rows.map(({ start, title }) => `${start}/${title}`));
  return deviceEvents.some(({ start, title }) => serverKeys.has(`${start}/${title}`));
}
