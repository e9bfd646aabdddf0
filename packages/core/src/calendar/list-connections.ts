import type { Selectable } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import type { CalendarTables } from './calendar-tables.ts';

export type ConnectionWithCalendars = Selectable<CalendarTables['calendarConnections']> & {
  calendars: Selectable<CalendarTables['calendars']>[];
};

/** Returns the connected accounts, each with its primary calendar first. */
export async function listConnections({ database }: CoreContext): Promise<ConnectionWithCalendars[]> {
  const connections = await database
    .selectFrom('calendarConnections')
    .selectAll()
    .orderBy('provider')
    .orderBy('accountLabel')
    .execute();
  const calendars = await database
    .selectFrom('calendars')
    .selectAll()
    .orderBy('isPrimary', 'desc')
    .orderBy('name')
    .execute();
  return connections.map((connection) => ({
    ...connection,
    calendars: calendars.filter((calendar) => calendar.connectionId === connection.id),
  }));
}
