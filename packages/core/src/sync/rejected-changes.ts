import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { recoverRows } from './recover-rows.ts';

/** Returns the title of each item with a change that the server has rejected. */
export async function listRejectedTitles({ database }: CoreContext): Promise<string[]> {
  const { rows } = await sql<{ title: string }>`
    select coalesce(notes.title, tasks.title, steps.title, taskLists.name, 'Settings') as title
    from (select distinct entityId from syncOps where isRejected)
    left join notes on notes.id = entityId
    left join tasks on tasks.id = entityId
    left join steps on steps.id = entityId
    left join taskLists on taskLists.id = entityId
  `.execute(database);
  return rows.map(({ title }) => title || 'Untitled');
}

/** Replaces the rejected ops with their rows' current versions, which the user may have corrected. */
export function retryRejectedChanges(context: CoreContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const ops = await transaction.database
      .deleteFrom('syncOps')
      .where('isRejected', '=', true)
      .returning('entityId')
      .execute();
    await recoverRows(transaction, ops);
  });
}
