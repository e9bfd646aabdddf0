import type { Checkpoint } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { executeSql } from '../database/execute-sql.ts';
import type { SyncState } from './sync-tables.ts';

export async function getSyncState(context: CoreContext): Promise<SyncState> {
  const [state] = await executeSql<SyncState>(context, 'select * from syncState');
  if (state === undefined) {
    throw new Error('The table syncState has no row');
  }
  return state;
}

/** Records a server response. Responses to two tabs can arrive out of order, so the later checkpoint stays. */
export async function advanceSyncState(
  context: CoreContext,
  state: SyncState,
  cursor: number,
  checkpoint: Checkpoint,
): Promise<void> {
  const storedCheckpoint = { id: state.checkpointId, sequence: state.checkpointSequence };
  const { id, sequence } = checkpoint.sequence > storedCheckpoint.sequence ? checkpoint : storedCheckpoint;
  await executeSql(
    context,
    'update syncState set cursor = ?, revision = ?, checkpointId = ?, checkpointSequence = ?',
    [cursor, state.revision + 1, id, sequence],
  );
}
