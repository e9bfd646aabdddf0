import { SNOOZE_MINUTES } from '@planner/core/reminders/apply-notification-response';
import { getReminderTaskId, type NotificationResponse } from '@planner/core/reminders/local-notification';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../platform/use-services';
import { useToast } from '../../ui/toast-provider';
import { remindersApi } from './reminders-api';

const CONFIRMATIONS = { snooze: `Snoozed for ${SNOOZE_MINUTES} minutes`, done: 'Task completed' };

/** Handles taps on notifications and their buttons while the screens are mounted. */
export function useNotificationResponses(): void {
  const { notifications } = useServices();
  const [handleResponse] = remindersApi.useHandleNotificationResponseMutation();
  const showToast = useToast();

  const receiveResponse = useEffectEvent(async (response: NotificationResponse) => {
    const { data: outcome } = await handleResponse(response);
    const taskId = getReminderTaskId(response.notificationId);
    if (response.action !== 'open') {
      if (outcome === 'applied') {
        showToast({ message: CONFIRMATIONS[response.action] });
      }
    } else if (outcome === 'applied') {
      router.navigate(`/task/${taskId}`);
    } else if (outcome === 'obsolete') {
      router.navigate('/');
    }
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => receiveResponse(response)),
    [notifications],
  );
}
