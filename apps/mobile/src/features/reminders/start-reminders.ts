import { createCoalescingRunner } from '@planner/core/concurrency/create-coalescing-runner';
import type { TableName } from '@planner/core/database/local-tables';
import { claimPermissionPrompt } from '@planner/core/reminders/claim-permission-prompt';
import { Platform } from 'react-native';
import type { AccountProcess } from '../../account/account-process';
import type { NotificationPermission } from '../../platform/notifications/notifications';
import { REFRESH_INTERVAL_MS } from './refresh-interval';
import { permissionApi } from './reminders-api';
import { subscribeToPermissionChanges } from './subscribe-to-permission-changes';
import { updateNotifications } from './update-notifications';

const SOURCE_TABLES: TableName[] = [
  'tasks',
  'snoozes',
  'settings',
  'events',
  'calendars',
  'calendarConnections',
];

/** Keeps the pending notifications up to date while the account is open. */
export const startReminders: AccountProcess = (account, store) => {
  const { device, notifications, reportError } = account.services;
  let previousPermission: NotificationPermission | null = null;

  const { requestRun, stopRunner } = createCoalescingRunner(async () => {
    const permission = await notifications.getPermission();
    // Android still lists the alarms that it dropped on a force stop, and never makes an inexact one exact.
    await updateNotifications(account, { reschedulesAll: permission !== previousPermission });
    previousPermission = permission;
    // A second device never sees Onboarding. A browser prompts only after a click.
    if (permission === 'undetermined' && Platform.OS !== 'web' && (await claimPermissionPrompt(account))) {
      void store.dispatch(permissionApi.endpoints.requestNotificationPermission.initiate());
    }
  }, reportError);

  const timer = setInterval(requestRun, REFRESH_INTERVAL_MS);
  const unsubscribeFunctions = [
    subscribeToPermissionChanges(account, store, requestRun),
    device.subscribeToBackground(requestRun),
    account.subscribeToChanges((tables) => {
      if (tables.some((table) => SOURCE_TABLES.includes(table))) {
        requestRun();
      }
    }),
  ];
  requestRun();
  return () => {
    clearInterval(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    return stopRunner();
  };
};
