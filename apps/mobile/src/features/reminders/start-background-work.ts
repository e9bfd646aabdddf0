import type { NotificationResponse } from '@planner/core/reminders/local-notification';
import { setSummarySource } from '@planner/core/reminders/summary-source';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { SECOND_MS } from '@planner/core/time/durations';
import { UserError } from '@planner/core/user-error';
import { openAccount, type Account } from '../../account/open-account';
import { loadSession } from '../../account/stored-session';
import type { Services } from '../../platform/services';
import { describeFailure, reportUnexpectedError } from '../../store/describe-failure';
import { pullAllCalendars } from '../calendar/sync-calendars';
import { handleResponse } from './handle-response';
import { registerPushDevice } from './register-push-device';
import { unregisterSignedOutDevice } from './stop-notifications';
import { updateNotifications } from './update-notifications';

/** Runs `work` on its own database connection. Returns false when there is no session. */
async function runWithAccount(
  services: Services,
  work: (account: Account) => Promise<unknown>,
): Promise<boolean> {
  const session = await loadSession(services);
  if (session === null) {
    return false;
  }
  const account = await openAccount(services, session);
  try {
    await work(account);
    return true;
  } finally {
    await account.database.destroy();
  }
}

async function refreshAccount(account: Account): Promise<void> {
  const reportError = (error: unknown) => reportUnexpectedError(account.services, error);
  // The system can end the task while it waits for the network, so each step's result is scheduled at once.
  await updateNotifications(account, { reschedulesAll: true });
  await syncChanges(account).catch(reportError);
  await updateNotifications(account);
  await pullAllCalendars(account).catch(reportError);
  await setSummarySource(account, await registerPushDevice(account));
  await updateNotifications(account);
}

async function runRefresh(services: Services): Promise<void> {
  await runWithAccount(services, refreshAccount);
  await unregisterSignedOutDevice(services);
}

/** No screen is open, so a failure is shown as a notification. */
async function runResponse(services: Services, response: NotificationResponse): Promise<void> {
  try {
    if (!(await runWithAccount(services, (account) => handleResponse(account, response)))) {
      throw new UserError('Open the app and sign in again.');
    }
  } catch (error) {
    return services.notifications.scheduleNotification({
      id: `failure:${response.notificationId}`,
      title: response.action === 'done' ? 'The task wasn’t completed' : 'The reminder wasn’t snoozed',
      body: describeFailure(services, error).message,
      fireAt: new Date(services.clock.getNow().getTime() + SECOND_MS).toISOString(),
    });
  }
  await runRefresh(services);
}

/** Sets up the work that needs no screens. Call it while the entry point loads. */
export function startBackgroundWork(services: Services): void {
  const { device, registerBackgroundTasks, reportError } = services;
  registerBackgroundTasks({
    onRefresh: () => runRefresh(services).catch(reportError),
    onResponse: (response) => runResponse(services, response).catch(reportError),
  }).catch(reportError);
  device.subscribeToReconnection(() => void unregisterSignedOutDevice(services));
  void unregisterSignedOutDevice(services);
}
