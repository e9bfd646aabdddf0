import { getNotificationKind, type LocalNotification } from '@planner/core/reminders/local-notification';
import { Mutex } from 'async-mutex';
import { PermissionStatus } from 'expo';
import * as Expo from 'expo-notifications';
import { Linking } from 'react-native';
import { configureNotifications } from './configure-notifications';
import { convertResponse } from './convert-response';
import { createPushTargets } from './create-push-targets';
import type { NotificationPermission, Notifications } from './notifications';

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Expo.getPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) {
    // On Android, `granted` stays true when the permission is held and notifications are turned off.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  }
  return (await Expo.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'inexact';
}

async function openSettings(): Promise<void> {
  if ((await getPermission()) === 'inexact') {
    await Expo.requestExactAlarmPermissionsAsync();
  } else {
    await Linking.openSettings();
  }
}

async function listPending(): Promise<LocalNotification[]> {
  return (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    // iOS reports a date trigger as an interval without its start, so the time is stored with the content.
    fireAt: String(content.data?.fireAt),
  }));
}

export function createNotifications(reportError: (error: unknown) => void): Notifications {
  const mutex = new Mutex();
  const configuration = configureNotifications().catch(reportError);
  return {
    ...createPushTargets(),
    getPermission,
    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await configuration;
      await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSettings,
    listPending,
    async scheduleNotification({ id, title, body, fireAt }) {
      const kind = getNotificationKind(id);
      await configuration;
      await Expo.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { fireAt },
          ...(kind === 'reminder' && { categoryIdentifier: kind }),
        },
        trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: new Date(fireAt), channelId: kind },
      });
    },
    cancelNotification: Expo.cancelScheduledNotificationAsync,
    listPresentedIds: async () =>
      (await Expo.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    dismissNotification: Expo.dismissNotificationAsync,
    async clearNotifications() {
      await Expo.cancelAllScheduledNotificationsAsync();
      await Expo.dismissAllNotificationsAsync();
    },
    runExclusive: (work) => mutex.runExclusive(work),
    subscribeToResponses(listener) {
      function deliverResponse(response: Expo.NotificationResponse | null): void {
        if (response !== null) {
          Expo.clearLastNotificationResponse();
          listener(convertResponse(response)).catch(reportError);
        }
      }
      const subscription = Expo.addNotificationResponseReceivedListener(deliverResponse);
      deliverResponse(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
