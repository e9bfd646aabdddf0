import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import type { CalendarTables } from './calendar-tables.ts';
import type { EventDraft } from './event-draft.ts';

export type RejectedChange = Omit<CalendarTables['rejectedEventChanges'], 'payload'> & { draft: EventDraft };

/** Returns the reverted changes, oldest first. Each stays until `dismissRejectedChange` removes it. */
export async function listRejectedChanges({ database }: CoreContext): Promise<RejectedChange[]> {
  const rows = await database
    .selectFrom('rejectedEventChanges')
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
  return rows.map(({ payload, ...row }) => ({ ...row, draft: payload }));
}

export async function dismissRejectedChange({ database }: CoreContext, id: string): Promise<void> {
  await database.deleteFrom('rejectedEventChanges').where('id', '=', id).execute();
}
