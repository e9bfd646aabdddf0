import { MINUTE_MS } from '@planner/core/time/durations';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import type { AccountProcess } from '../../account/account-process';
import { reportUnexpectedError } from '../../store/describe-failure';
import { connectionsApi, remoteConnectionsApi } from '../calendar-accounts/connections-api';
import { eventsApi } from '../events/events-api';
import { oauthApi } from '../oauth/oauth-api';
import { pullAllCalendars, pushAllCalendars, syncCalendars } from './sync-calendars';

const FAILURE_RETRY_DELAY_MS = MINUTE_MS;

/** Matches the operations that queue a change, or reconnect the account that a change waits for. */
const isPushTrigger = isAnyOf(
  eventsApi.endpoints.saveEventForm.matchFulfilled,
  eventsApi.endpoints.setEventTime.matchFulfilled,
  eventsApi.endpoints.deleteEvent.matchFulfilled,
  connectionsApi.endpoints.setCalendarVisibility.matchFulfilled,
  remoteConnectionsApi.endpoints.connectICloud.matchFulfilled,
  oauthApi.endpoints.finishOAuthFlow.matchFulfilled,
);

/** Keeps the calendar cache current and sends queued changes. Pushes and pulls may overlap. */
export const startCalendarSync: AccountProcess = (account, store) => {
  const { services } = account;
  const timers = new Map<'push' | 'pull', ReturnType<typeof setTimeout>>();
  let isStopped = false;

  /** Runs `work`, and again after the delay that it returns or after a failure. */
  async function runWithRetry(name: 'push' | 'pull', work: () => Promise<number | null>): Promise<void> {
    const delayMs = await work().catch((error: unknown) => {
      // Stopping does not wait for a request, which then finds the database closed.
      if (!isStopped) {
        reportUnexpectedError(services, error);
      }
      return FAILURE_RETRY_DELAY_MS;
    });
    clearTimeout(timers.get(name));
    if (delayMs !== null && !isStopped) {
      timers.set(
        name,
        setTimeout(() => void runWithRetry(name, work), delayMs),
      );
    }
  }

  function startPush(): void {
    void runWithRetry('push', async () => (await pushAllCalendars(account)).retryDelayMs);
  }

  function startPull(pullEvents: typeof pullAllCalendars): void {
    void runWithRetry('pull', () => pullEvents(account).then(() => null));
  }

  function startSync(): void {
    startPush();
    startPull(syncCalendars);
  }

  startSync();
  const unsubscribeFunctions = [
    services.device.subscribeToForeground(startSync),
    services.device.subscribeToReconnection(startSync),
    store.dispatch(addListener({ matcher: isPushTrigger, effect: startPush })),
  ];
  return () => {
    isStopped = true;
    timers.forEach((timer) => clearTimeout(timer));
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
};
