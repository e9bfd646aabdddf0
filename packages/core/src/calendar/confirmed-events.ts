import type { CoreContext } from '../core-context.ts';
import type { CalendarEvent } from './calendar-event.ts';

/** Returns the provider's version of a pending event, or null when the provider does not have it. */
export async function getConfirmedEvent(
  { database }: CoreContext,
  id: string,
): Promise<CalendarEvent | null> {
  const row = await database
    .selectFrom('confirmedEvents')
    .select('payload')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.payload ?? null;
}

export async function setConfirmedEvent(
  { database }: CoreContext,
  id: string,
  event: CalendarEvent | null,
): Promise<void> {
  await database.deleteFrom('confirmedEvents').where('id', '=', id).execute();
  if (event !== null) {
    await database.insertInto('confirmedEvents').values({ id, payload: event }).execute();
  }
}
