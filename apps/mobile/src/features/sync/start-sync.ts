import { startLiveSync } from '@planner/core/sync/start-live-sync';
import type { AccountProcess } from '../../account/account-process';
import { reportUnexpectedError } from '../../store/describe-failure';
import { receiveSignal, subscribeToRefresh } from './sync-events';
import { syncSlice } from './sync-slice';

export const startSync: AccountProcess = (account, store) => {
  const { services, session } = account;
  const liveSync = startLiveSync(account, {
    openSocket: services.openSocket,
    apiUrl: services.apiUrl,
    token: session.token,
    onSignal: (topic) => store.dispatch(receiveSignal(topic)),
    onStatus: (status) => store.dispatch(syncSlice.actions.setStatus(status)),
    onError: (error) => reportUnexpectedError(services, error),
  });
  const stopFunctions = [
    liveSync.stop,
    subscribeToRefresh(store, liveSync.syncNow),
    services.device.subscribeToForeground(liveSync.resume),
    services.device.subscribeToReconnection(liveSync.resume),
    // Timers stop in the background, so the last keystrokes cannot wait for the next interval.
    services.device.subscribeToBackground(() => void liveSync.syncNow()),
  ];
  return () => stopFunctions.forEach((stop) => stop());
};
