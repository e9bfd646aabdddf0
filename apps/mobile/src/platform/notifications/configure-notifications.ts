import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER_ACTIONS } from './reminder-actions';

/** Declares the foreground behavior, the Android channels and the reminder's buttons. */
export async function configureNotifications(): Promise<void> {
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  if (Platform.OS === 'android') {
    await Expo.setNotificationChannelAsync('reminder', {
      name: 'Task reminders',
      importance: Expo.AndroidImportance.HIGH,
    });
    await Expo.setNotificationChannelAsync('summary', {
      name: 'Morning summary',
      importance: Expo.AndroidImportance.DEFAULT,
    });
  }
  await Expo.setNotificationCategoryAsync(
    'reminder',
    REMINDER_ACTIONS.map(({ action, title }) => ({
      identifier: action,
      buttonTitle: title,
      // A terminated iOS app receives an action only when the action opens it. Android runs a background task.
      options: { opensAppToForeground: Platform.OS === 'ios' },
    })),
  );
}
