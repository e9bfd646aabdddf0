import { pullEndpoint, type PullPage } from '../api/sync-endpoints.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { callWithCheckpoint } from './call-with-checkpoint.ts';
import { storePulledRows } from './store-pulled-rows.ts';
import type { SyncContext } from './sync-context.ts';
import { advanceSyncState, getSyncState } from './sync-state.ts';
import type { SyncState } from './sync-tables.ts';

const PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Receives a fraction below 1 after each page that is not the last. */
export type ProgressListener = (fraction: number) => void;

/** Returns false, and stores nothing, when another tab has synced since the request: `page` may be older. */
function storePage(context: SyncContext, state: SyncState, page: PullPage): Promise<boolean> {
  return runTransaction(context, async (transaction) => {
    if ((await getSyncState(transaction)).revision !== state.revision) {
      return false;
    }
    await storePulledRows(transaction, page.rows);
    await advanceSyncState(transaction, state, page.cursor, page.checkpoint);
    return true;
  });
}

/** Downloads the rows that changed after the cursor, in one transaction per page. */
export async function pullChanges(context: SyncContext, onProgress?: ProgressListener): Promise<void> {
  for (;;) {
    const state = await getSyncState(context);
    const page = await callWithCheckpoint(context, state, (input) =>
      context.api.call(
        pullEndpoint,
        { ...input, cursor: String(state.cursor) },
        { timeoutMs: PAGE_TIMEOUT_MS },
      ),
    );
    const isStored = page.cursor === state.cursor || (await storePage(context, state, page));
    if (page.cursor < page.checkpoint.sequence) {
      onProgress?.(page.cursor / page.checkpoint.sequence);
    } else if (isStored) {
      return;
    }
  }
}
