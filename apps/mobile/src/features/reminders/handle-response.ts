import {
  applyNotificationResponse,
  type ResponseOutcome,
} from '@planner/core/reminders/apply-notification-response';
import type { NotificationResponse } from '@planner/core/reminders/local-notification';
import type { Account } from '../../account/open-account';
import { updateNotifications } from './update-notifications';

/** Applies a response, and schedules the snooze or the successor's reminder before it returns. */
export async function handleResponse(
  account: Account,
  response: NotificationResponse,
): Promise<ResponseOutcome> {
  const { notifications } = account.services;
  const outcome = await notifications.runExclusive(() => applyNotificationResponse(account, response));
  // Android keeps a notification on screen after one of its buttons is pressed.
  await notifications.dismissNotification(response.notificationId);
  await updateNotifications(account);
  return outcome;
}
