import { ApiError, NetworkError } from '../api/api-errors.ts';
import type { Commit } from '../api/sync-endpoints.ts';
import { MINUTE_MS, SECOND_MS } from '../time/durations.ts';
import { getBackoffMs } from './get-backoff-ms.ts';
import { pullChanges } from './pull-changes.ts';
import { listPushableOps } from './push-batch.ts';
import { getAttemptCount } from './push-changes.ts';
import { storeCommit } from './store-commit.ts';
import { syncChanges } from './sync-changes.ts';
import type { SyncContext } from './sync-context.ts';

export const PUSH_INTERVAL_MS = SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_SILENT_ATTEMPTS = 10;

export interface SyncStatus {
  /** `failed` follows MAX_SILENT_ATTEMPTS errors. Retries continue in every phase. */
  phase: 'starting' | 'synced' | 'offline' | 'retrying' | 'failed';
  /** The fraction of a download of several pages, or null. */
  progress: number | null;
}

export interface SyncListeners {
  onStatus: (status: SyncStatus) => void;
  /** Receives the first error of a series. */
  onError: (error: unknown) => void;
}

/** Decides when to push and pull. One sync runs at a time, and no returned promise rejects. */
export function createSyncScheduler(context: SyncContext, { onStatus, onError }: SyncListeners) {
  const waitingRuns = new Map<() => Promise<void>, Promise<void>>();
  let lastRun = Promise.resolve();
  /** Set during the interval after a push and during a backoff. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let phase: SyncStatus['phase'] = 'starting';
  let failureCount = 0;
  /** Unlike `failureCount`, this excludes requests that got no response. */
  let attemptCount = 0;
  let isStopped = false;

  const reportProgress = (progress: number | null) => onStatus({ phase, progress });

  /** Runs `work` after the current run. Requests for work that is already waiting share its run. */
  function enqueueWork(work: () => Promise<void>): Promise<void> {
    const waitingRun = waitingRuns.get(work);
    if (waitingRun !== undefined) {
      return waitingRun;
    }
    lastRun = lastRun.then(() => {
      waitingRuns.delete(work);
      return isStopped ? undefined : work().catch(handleFailure);
    });
    waitingRuns.set(work, lastRun);
    return lastRun;
  }

  function scheduleWork(work: () => Promise<void>, delayMs: number): void {
    if (isStopped) {
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      void enqueueWork(work);
    }, delayMs);
  }

  function handleFailure(error: unknown): void {
    if (isStopped) {
      // The database was closed during a request.
      return;
    }
    if (error instanceof NetworkError) {
      phase = 'offline';
    } else {
      if (phase !== 'retrying' && phase !== 'failed') {
        onError(error);
      }
      attemptCount++;
      phase = attemptCount < MAX_SILENT_ATTEMPTS ? 'retrying' : 'failed';
    }
    failureCount++;
    reportProgress(null);
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    scheduleWork(runSync, Math.max(getBackoffMs(failureCount, MAX_BACKOFF_MS), retryAfterMs ?? 0));
  }

  async function runSync(): Promise<void> {
    if (phase === 'starting') {
      attemptCount = await getAttemptCount(context);
    }
    await syncChanges(context, reportProgress);
    phase = 'synced';
    failureCount = 0;
    attemptCount = 0;
    reportProgress(null);
    scheduleWork(runSyncIfQueued, PUSH_INTERVAL_MS);
  }

  async function runSyncIfIdle(): Promise<void> {
    if (timer === undefined) {
      await runSync();
    }
  }

  async function runSyncIfQueued(): Promise<void> {
    if ((await listPushableOps(context, 1)).length > 0) {
      await runSyncIfIdle();
    }
  }

  async function runPull(): Promise<void> {
    await pullChanges(context, reportProgress);
    reportProgress(null);
  }

  function handleSignal(commit?: Commit): void {
    if (phase === 'offline') {
      // A signal also proves that the server is reachable again.
      void enqueueWork(runSync);
    } else if (commit === undefined) {
      void enqueueWork(runPull);
    } else {
      void enqueueWork(async () => {
        if (!(await storeCommit(context, commit))) {
          void enqueueWork(runPull);
        }
      });
    }
  }

  return {
    /** Pushes and pulls without waiting for a backoff. */
    syncNow: () => enqueueWork(runSync),
    /** Pushes at once after a pause, and once per PUSH_INTERVAL_MS during continuous typing. */
    handleLocalWrite: () => void enqueueWork(runSyncIfIdle),
    handleSignal,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
