import { MINUTE_MS } from '@planner/core/time/durations';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import type { AccountProcess } from '../../account/account-process';
import { reportUnexpectedError } from '../../store/describe-failure';
import { connectionsApi, remoteConnectionsApi } from '../calendar-accounts/connections-api';
import { eventsApi } from '../events/events-api';
import { oauthApi } from '../oauth/oauth-api';
import { subscribeToRefresh, subscribeToSignal } from '../sync/sync-events';
import { pullAllCalendars, pushAllCalendars, refreshAllCalendars } from './sync-calendars';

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

  function pushChanges(): Promise<void> {
    return runWithRetry('push', async () => (await pushAllCalendars(account)).retryDelayMs);
  }

  function pullEvents(pullFunction: typeof pullAllCalendars): Promise<void> {
    return runWithRetry('pull', () => pullFunction(account).then(() => null));
  }

  function syncEvents(): Promise<unknown> {
    return Promise.all([pushChanges(), pullEvents(refreshAllCalendars)]);
  }

  void syncEvents();
  const unsubscribeFunctions = [
    services.device.subscribeToForeground(() => void syncEvents()),
    services.device.subscribeToReconnection(() => void syncEvents()),
    subscribeToRefresh(store, syncEvents),
    subscribeToSignal(store, 'calendars', () => void pullEvents(pullAllCalendars)),
    store.dispatch(addListener({ matcher: isPushTrigger, effect: pushChanges })),
  ];
  return () => {
    isStopped = true;
    timers.forEach((timer) => clearTimeout(timer));
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
};
