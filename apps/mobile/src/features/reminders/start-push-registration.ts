import { createCoalescingRunner } from '@planner/core/concurrency/create-coalescing-runner';
import { hasVisibleDeviceCalendar, setSummarySource } from '@planner/core/reminders/summary-source';
import type { AccountProcess } from '../../account/account-process';
import { REFRESH_INTERVAL_MS } from './refresh-interval';
import { registerPushDevice } from './register-push-device';
import { subscribeToPermissionChanges } from './subscribe-to-permission-changes';
import { updateNotifications } from './update-notifications';

/** Keeps the push registration current. Each attempt also tells whether the server can deliver the summary. */
export const startPushRegistration: AccountProcess = (account, store) => {
  const { device, reportError } = account.services;
  let isStopped = false;
  let hadDeviceCalendar = false;

  const registration = createCoalescingRunner(async () => {
    const summarySource = await registerPushDevice(account);
    if (!isStopped) {
      await setSummarySource(account, summarySource);
      await updateNotifications(account);
    }
  }, reportError);

  const calendarCheck = createCoalescingRunner(async () => {
    const hasDeviceCalendar = await hasVisibleDeviceCalendar(account);
    if (hasDeviceCalendar !== hadDeviceCalendar) {
      hadDeviceCalendar = hasDeviceCalendar;
      registration.requestRun();
    }
  }, reportError);

  const timer = setInterval(registration.requestRun, REFRESH_INTERVAL_MS);
  const unsubscribeFunctions = [
    subscribeToPermissionChanges(account, store, registration.requestRun),
    device.subscribeToBackground(registration.requestRun),
    device.subscribeToReconnection(registration.requestRun),
    account.subscribeToChanges((tables) => {
      if (tables.includes('calendars') || tables.includes('calendarConnections')) {
        calendarCheck.requestRun();
      }
    }),
  ];
  registration.requestRun();
  calendarCheck.requestRun();
  return () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    // Signing out must not wait for the network.
    void registration.stopRunner();
    return calendarCheck.stopRunner();
  };
};
