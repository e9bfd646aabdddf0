import type { CoreContext } from '../core-context.ts';

export async function isDeviceCalendar({ database }: CoreContext, calendarId: string): Promise<boolean> {
  const connection = await database
    .selectFrom('calendars')
    .innerJoin('calendarConnections', 'calendarConnections.id', 'connectionId')
    .select('isDevice')
    .where('calendars.id', '=', calendarId)
    .executeTakeFirst();
  return connection?.isDevice ?? false;
}
