import type { ActiveSession } from '../auth/sessions.ts';
import { scheduleBackupAfterPush } from '../backup/backup-jobs.ts';
import { enqueueNotificationJobs } from '../notifications/enqueue-notification-jobs.ts';
import type { ServerContext } from '../server-context.ts';
import type { AppliedPush } from './apply-push.ts';
import { formatCommit } from './format-commit.ts';
import { schedulePurge } from './purge-trash.ts';
import { TRASH_RETENTION_MS } from './trash.ts';

/** Runs after a push has committed. The response waits for it, so slow work belongs in a job. */
export async function announcePush(
  context: ServerContext,
  session: ActiveSession,
  { changes, commit }: AppliedPush,
): Promise<void> {
  await context.signals.publish(session.accountId, 'sync', {
    sessionId: session.id,
    message: formatCommit(commit),
  });
  await enqueueNotificationJobs(context, session, changes);
  await scheduleBackupAfterPush(context, session.accountId, changes);
  if (changes.some(({ fields }) => fields.deleted)) {
    await schedulePurge(context, session.accountId, TRASH_RETENTION_MS);
  }
}
