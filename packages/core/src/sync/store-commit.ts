import type { Commit } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { storePulledRows } from './store-pulled-rows.ts';
import { storeResponse } from './store-response.ts';
import { advanceSyncState, getSyncState } from './sync-state.ts';

/**
 * Stores a commit from the WebSocket. Returns false, and stores nothing, when the device lacks an earlier
 * change or already knows of a later one.
 */
export function storeCommit(
  context: CoreContext,
  { previousCheckpoint, checkpoint, rows }: Commit,
): Promise<boolean> {
  return storeResponse(context, async (transaction) => {
    const state = await getSyncState(transaction);
    if (state.checkpointId !== previousCheckpoint.id || state.cursor !== previousCheckpoint.sequence) {
      return false;
    }
    await storePulledRows(transaction, rows);
    await advanceSyncState(transaction, state, checkpoint.sequence, checkpoint);
    return true;
  });
}
