import { pullEndpoint, type PullPage } from '../api/sync-endpoints.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { callWithCheckpoint } from './call-with-checkpoint.ts';
import { storePulledRows } from './store-pulled-rows.ts';
import { runNonDurableTransaction } from './run-non-durable-transaction.ts';
import type { SyncContext } from './sync-context.ts';
import { advanceSyncState, getSyncState } from './sync-state.ts';
import type { SyncState } from './sync-tables.ts';

const PAGE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Receives a fraction below 1 after each page that is not the last. */
export type ProgressListener = (fraction: number) => void;

/** The state that a page continues from. */
type PageStart = Pick<SyncState, 'cursor' | 'checkpointId' | 'revision'>;

function requestPage(context: SyncContext, start: PageStart): Promise<PullPage> {
  return callWithCheckpoint(context, start, (input) =>
    context.api.call(
      pullEndpoint,
      { ...input, cursor: String(start.cursor) },
      { timeoutMs: PAGE_TIMEOUT_MS },
    ),
  );
}

/** Returns false, and stores nothing, when another tab has synced since the request: `page` may be older. */
function storePage(context: SyncContext, start: PageStart, page: PullPage): Promise<boolean> {
  return runNonDurableTransaction(context, async (transaction) => {
    const state = await getSyncState(transaction);
    if (state.revision !== start.revision) {
      return false;
    }
    await storePulledRows(transaction, page.rows);
    await advanceSyncState(transaction, state, page.cursor, page.checkpoint);
    return true;
  });
}

/** Downloads the rows that changed after the cursor. Each page is stored while the next one downloads. */
export async function pullChanges(context: SyncContext, onProgress?: ProgressListener): Promise<void> {
  let start: PageStart = await getSyncState(context);
  let page = await requestPage(context, start);
  while (page.cursor < page.checkpoint.sequence) {
    const nextStart = { cursor: page.cursor, checkpointId: page.checkpoint.id, revision: start.revision + 1 };
    onProgress?.(page.cursor / page.checkpoint.sequence);
    const [nextPage, isStored] = await Promise.all([
      requestPage(context, nextStart),
      storePage(context, start, page),
    ]);
    if (!isStored) {
      return pullChanges(context, onProgress);
    }
    start = nextStart;
    page = nextPage;
  }
  if (page.cursor !== start.cursor && !(await storePage(context, start, page))) {
    return pullChanges(context, onProgress);
  }
}
