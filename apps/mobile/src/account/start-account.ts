import type { Session } from '@planner/core/api/auth-endpoints';
import { startCalendarSync } from '../features/calendar/start-calendar-sync';
import { startPushRegistration } from '../features/reminders/start-push-registration';
import { startReminders } from '../features/reminders/start-reminders';
import { startSubscriptionUpdates } from '../features/subscription/start-subscription-updates';
import { startSync } from '../features/sync/start-sync';
import { readTimeState, startTimeUpdates } from '../features/time/start-time-updates';
import type { Services } from '../platform/services';
import { createStore, type AppStore } from '../store/create-store';
import { startQueryInvalidation } from '../store/start-query-invalidation';
import type { AccountProcess } from './account-process';
import { openAccount, type Account } from './open-account';

const ACCOUNT_PROCESSES: AccountProcess[] = [
  startQueryInvalidation,
  startTimeUpdates,
  startSubscriptionUpdates,
  startSync,
  startCalendarSync,
  startReminders,
  startPushRegistration,
];

export interface RunningAccount {
  account: Account;
  store: AppStore;
  stopAccount: () => Promise<void>;
}

/** Opens the account for the screens. Each account has its own store, so no state outlives a sign-out. */
export async function startAccount(
  services: Services,
  session: Session,
  onUnauthorized: () => void,
): Promise<RunningAccount> {
  const account = await openAccount(services, session, onUnauthorized);
  const store = createStore(account, await readTimeState(account));
  const stopFunctions = ACCOUNT_PROCESSES.map((startProcess) => startProcess(account, store));
  return {
    account,
    store,
    async stopAccount() {
      await Promise.all(stopFunctions.map(async (stopProcess) => stopProcess()));
      // Taking the connection waits for the writes that are still queued.
      await account.database.connection().execute(() => Promise.resolve());
      await account.database.destroy();
    },
  };
}
