import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { convertResponse } from '../notifications/convert-response';
import type { RegisterBackgroundTasks } from './background-tasks';

const REFRESH_TASK_NAME = 'refresh';
const NOTIFICATION_TASK_NAME = 'notification';
const MIN_REFRESH_INTERVAL_MINUTES = 60;

export const registerBackgroundTasks: RegisterBackgroundTasks = async ({ onRefresh, onResponse }) => {
  defineTask(REFRESH_TASK_NAME, async () => {
    await onRefresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  defineTask<Notifications.NotificationTaskPayload>(NOTIFICATION_TASK_NAME, async ({ data }) => {
    await ('actionIdentifier' in data ? onResponse(convertResponse(data)) : onRefresh());
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  await Promise.all([
    BackgroundTask.registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: MIN_REFRESH_INTERVAL_MINUTES }),
    Notifications.registerTaskAsync(NOTIFICATION_TASK_NAME),
  ]);
};
