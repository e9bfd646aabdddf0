import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { matchValues } from '../database/match-values.ts';

/**
 * Returns those of `ids` that the account already has as a note or task, Trash included. An imported
 * item's id comes from its importKey, or from this app's export, so an equal id is the same item.
 */
export async function findDuplicateIds({ database }: CoreContext, ids: string[]): Promise<Set<string>> {
  const isMatch = sql<boolean>`${matchValues('id', ids)} and (not deleted or deletedAt is not null)`;
  const rows = await database
    .selectFrom('notes')
    .select('id')
    .where(isMatch)
    .unionAll(database.selectFrom('tasks').select('id').where(isMatch))
    .execute();
  return new Set(rows.map(({ id }) => id));
}
