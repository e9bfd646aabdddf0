import { ApiError } from '../api/api-errors.ts';
import { isCheckpointUnknown } from './call-with-checkpoint.ts';
import { pullChanges, type ProgressListener } from './pull-changes.ts';
import { pushChanges } from './push-changes.ts';
import type { SyncContext } from './sync-context.ts';

async function pushAndPull(context: SyncContext, onProgress?: ProgressListener): Promise<void> {
  try {
    if ((await pushChanges(context)).isUpToDate) {
      return;
    }
  } catch (error) {
    // A fault that only this device's ops cause must not also hide other devices' changes.
    if (error instanceof ApiError && error.status === 500) {
      await pullChanges(context, onProgress);
    }
    throw error;
  }
  await pullChanges(context, onProgress);
}

/**
 * Uploads the queue, then downloads what the device lacks. Several tabs and background tasks may call it at
 * once on one database. Throws ApiError or NetworkError, with the queue intact.
 */
export async function syncChanges(context: SyncContext, onProgress?: ProgressListener): Promise<void> {
  try {
    await pushAndPull(context, onProgress);
  } catch (error) {
    if (!isCheckpointUnknown(error)) {
      throw error;
    }
    await pushAndPull(context, onProgress);
  }
}
