import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { DAY_MS } from '../time/durations.ts';
import type { LocalDate } from '../time/local-date.ts';
import { SUMMARY_ID_PREFIX, type LocalNotification } from './local-notification.ts';

// Longer than the largest reminderMinutes, 28 days.
const RETENTION_MS = 30 * DAY_MS;

function selectDeliveredIds({ database, clock }: CoreContext) {
  return database
    .selectFrom('scheduledNotifications')
    .select('id')
    .where('fireAt', '<=', clock.getNow().toISOString());
}

export async function listDeliveredIds(context: CoreContext): Promise<Set<string>> {
  return new Set((await selectDeliveredIds(context).execute()).map(({ id }) => id));
}

export async function getLocalSummaryDate(context: CoreContext): Promise<LocalDate | null> {
  const summary = await selectDeliveredIds(context)
    .where('id', 'like', `${SUMMARY_ID_PREFIX}%`)
    .orderBy('fireAt', 'desc')
    .executeTakeFirst();
  return summary?.id.slice(SUMMARY_ID_PREFIX.length) ?? null;
}

/**
 * Records changes to the system's pending notifications, and deletes records older than RETENTION_MS.
 * It must not write a table whose changes start a reconciliation.
 */
export function recordScheduleChanges(
  context: CoreContext,
  { scheduled, canceledIds }: { scheduled: LocalNotification[]; canceledIds: string[] },
): Promise<void> {
  const cutoff = new Date(context.clock.getNow().getTime() - RETENTION_MS).toISOString();
  return runTransaction(context, async ({ database }) => {
    await database
      .deleteFrom('scheduledNotifications')
      .where((eb) => eb('id', 'in', canceledIds).or('fireAt', '<', cutoff))
      .execute();
    await database.deleteFrom('handledNotifications').where('handledAt', '<', cutoff).execute();
    if (scheduled.length > 0) {
      const rows = scheduled.map(({ id, fireAt }) => ({ id, fireAt }));
      await database.replaceInto('scheduledNotifications').values(rows).execute();
    }
  });
}
