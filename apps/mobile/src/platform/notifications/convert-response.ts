import type { NotificationResponse } from '@planner/core/reminders/local-notification';
import type { NotificationResponse as ExpoResponse } from 'expo-notifications';
import { REMINDER_ACTIONS } from './reminder-actions';

export function convertResponse({ actionIdentifier, notification }: ExpoResponse): NotificationResponse {
  return {
    notificationId: notification.request.identifier,
    action: REMINDER_ACTIONS.find(({ action }) => action === actionIdentifier)?.action ?? 'open',
  };
}
