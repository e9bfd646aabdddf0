import { reconcileNotifications } from '@planner/core/reminders/reconcile-notifications';
import type { Account } from '../../account/open-account';
import { loadSession } from '../../account/stored-session';
import { canNotify } from '../../platform/notifications/notifications';

/** Brings the system's pending notifications in line with the account's tasks and settings. */
export function updateNotifications(account: Account, { reschedulesAll = false } = {}): Promise<void> {
  const { notifications, device } = account.services;
  return notifications.runExclusive(async () => {
    // A background task can outlast a sign-out.
    if ((await loadSession(account.services))?.accountId !== account.session.accountId) {
      return;
    }
    await reconcileNotifications(account, {
      scheduler: notifications,
      clockFormat: device.getRegion(),
      isPermitted: canNotify(await notifications.getPermission()),
      reschedulesAll,
    });
  });
}
