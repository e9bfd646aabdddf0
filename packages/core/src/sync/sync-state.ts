import type { Checkpoint } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import type { SyncState } from './sync-tables.ts';

export function getSyncState({ database }: CoreContext): Promise<SyncState> {
  return database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

/** Records a server response. Responses to two tabs can arrive out of order, so the later checkpoint stays. */
export async function advanceSyncState(
  { database }: CoreContext,
  state: SyncState,
  cursor: number,
  checkpoint: Checkpoint,
): Promise<void> {
  const isLater = checkpoint.sequence > state.checkpointSequence;
  await database
    .updateTable('syncState')
    .set({
      cursor,
      revision: state.revision + 1,
      ...(isLater && { checkpointId: checkpoint.id, checkpointSequence: checkpoint.sequence }),
    })
    .execute();
}
