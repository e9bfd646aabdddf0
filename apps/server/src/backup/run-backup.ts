import type { Backup } from '@planner/core/api/backup-endpoints';
import { HOUR_MS, MINUTE_MS } from '@planner/core/time/durations';
import { ProviderError } from '../calendars/provider-error.ts';
import { ReauthRequiredError } from '../oauth/reauth-required-error.ts';
import type { ServerContext } from '../server-context.ts';
import { backUpNotes, REFUSED_NOTE_RETRY_MS } from './back-up-notes.ts';
import { scheduleBackup, scheduleRetry } from './backup-jobs.ts';
import { findBackup } from './backup-queue.ts';
import { STORAGE_FULL_REASON } from './backup-target.ts';

const RETRY_DELAYS_MS: Partial<Record<Backup['status'], number>> = {
  unavailable: 5 * MINUTE_MS,
  storageFull: HOUR_MS,
  notesRefused: REFUSED_NOTE_RETRY_MS,
};

interface RunResult {
  status: Backup['status'];
  retryAfterMs: number | null;
}

function classifyFailure(context: ServerContext, error: unknown): RunResult {
  if (error instanceof ReauthRequiredError) {
    return { status: 'needsReauth', retryAfterMs: null };
  }
  if (!(error instanceof ProviderError)) {
    throw error;
  }
  if (error.reason === STORAGE_FULL_REASON) {
    return { status: 'storageFull', retryAfterMs: null };
  }
  if (error.failure !== 'unavailable') {
    // The drive refused the directory itself, as it does when the operator has disabled its API.
    context.reportError(error, 'backup');
  }
  return { status: 'unavailable', retryAfterMs: error.retryAfterMs };
}

/** Backs up one batch of notes, publishes the status, and schedules the next batch or a retry. */
export async function runBackup(context: ServerContext, accountId: string): Promise<void> {
  const { accountDatabases, clock, signals } = context;
  const backup = await accountDatabases.withDatabase(accountId, findBackup);
  if (backup === undefined || backup.status === 'needsReauth') {
    return;
  }
  const remainingPauseMs = (backup.pausedUntil?.getTime() ?? 0) - clock.getNow().getTime();
  if (remainingPauseMs > 0) {
    await scheduleRetry(context, accountId, backup.status, remainingPauseMs);
    return;
  }

  const { status, retryAfterMs } = await backUpNotes(context, accountId, backup).then(
    (status): RunResult => ({ status, retryAfterMs: null }),
    (error: unknown) => classifyFailure(context, error),
  );
  const now = clock.getNow();
  const changes = {
    status,
    lastSuccessAt: status === 'ok' ? now.toISOString() : backup.lastSuccessAt,
    pausedUntil: retryAfterMs === null ? null : new Date(now.getTime() + retryAfterMs),
  };
  await accountDatabases.withDatabase(accountId, (database) =>
    database.updateTable('backups').set(changes).where('grantId', '=', backup.grantId).execute(),
  );
  await signals.publish(accountId, 'backup');

  const retryDelayMs = retryAfterMs ?? RETRY_DELAYS_MS[status];
  if (status === 'running') {
    await scheduleBackup(context, accountId);
  } else if (retryDelayMs !== undefined) {
    await scheduleRetry(context, accountId, status, retryDelayMs);
  }
}
