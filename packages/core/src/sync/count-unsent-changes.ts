import type { CoreContext } from '../core-context.ts';

/** Returns the number of tasks, notes and other items with changes that only this device has. */
export async function countUnsentChanges({ database }: CoreContext): Promise<number> {
  const rows = await database
    .selectFrom('syncOps')
    .select('entityId')
    .where('entity', '!=', 'settings')
    .union(database.selectFrom('eventChanges').select('eventId as entityId'))
    .execute();
  return rows.length;
}
