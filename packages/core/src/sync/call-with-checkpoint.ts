import { ApiError } from '../api/api-errors.ts';
import { CHECKPOINT_UNKNOWN } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { recoverAllRows } from './recover-rows.ts';
import type { SyncState } from './sync-tables.ts';

export function isCheckpointUnknown(error: unknown): boolean {
  return error instanceof ApiError && error.code === CHECKPOINT_UNKNOWN;
}

/** Sends a request with the device's checkpoint. When the server has lost it, queues a recovery and rethrows. */
export async function callWithCheckpoint<Output>(
  context: CoreContext,
  { checkpointId }: Pick<SyncState, 'checkpointId'>,
  sendRequest: (input: { checkpointId?: string }) => Promise<Output>,
): Promise<Output> {
  if (checkpointId === null) {
    return sendRequest({});
  }
  try {
    return await sendRequest({ checkpointId });
  } catch (error) {
    if (isCheckpointUnknown(error)) {
      await recoverAllRows(context, checkpointId);
    }
    throw error;
  }
}
