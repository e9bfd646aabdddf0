import { deliverDueNotifications, runBackgroundTask, sendResponse } from './notification-system.ts';

import { updateSettings } from '@planner/core/settings/update-settings';
import { createTask } from '@planner/core/tasks/create-task';
import { startBackgroundWork } from '@planner/mobile/src/features/reminders/start-background-work';
import { registerBackgroundTasks } from '@planner/mobile/src/platform/background-tasks/register-background-tasks';
import { createNotifications } from '@planner/mobile/src/platform/notifications/create-notifications';
import { createTestServices } from '@planner/test/create-test-services';
import { advanceTime, launchApp, renderApp } from '@planner/test/render-app';
import { act } from '@testing-library/react-native';
import Constants from 'expo-constants';

export { PUSH_TOKEN, system } from './notification-system.ts';

export const TODAY = '2027-03-08';

/** Runs `work` and waits until the app has reacted to it. */
export async function runAndSettle(work) {
  const result = await act(async () => work());
  await advanceTime(0);
  return result;
}

/** Moves the clock to a time in UTC. */
export function advanceTo(time, date = TODAY) {
  jest.setSystemTime(new Date(`${date}T${time}:00Z`));
  deliverDueNotifications();
}

export const pressNotification = (buttonTitle = undefined) => runAndSettle(() => sendResponse(buttonTitle));
export const runBackgroundRefresh = () => runAndSettle(() => runBackgroundTask('refresh'));
export const receiveNudge = () =>
  runAndSettle(() => runBackgroundTask('notification', { notification: null, data: {} }));

/** Launches the app with the production notification adapter. The summary is off unless `settings` turns it on. */
export async function startPhone({
  now = `${TODAY}T10:00:00Z`,
  url = '/',
  timeZone = 'UTC',
  tasks = [],
  settings = {},
  hasPush = false,
  session = undefined,
  seedDatabase = undefined,
  ...serviceOverrides
} = {}) {
  Constants.expoConfig.extra = hasPush ? { eas: { projectId: 'test' } } : {};
  const services = createTestServices({ registerBackgroundTasks, ...serviceOverrides });
  services.notifications = createNotifications(services.reportError);
  services.device.setRegion({ timeZone });
  startBackgroundWork(services);
  const taskIds = [];
  const { context, view } = await renderApp({
    url,
    now,
    services,
    session,
    async seedDatabase(account) {
      await updateSettings(account, { isMorningSummaryEnabled: false, ...settings });
      for (const task of tasks) {
        taskIds.push((await createTask(account, { title: 'Pay rent', dueDate: TODAY, ...task })).id);
      }
      await seedDatabase?.(account);
    },
  });
  return {
    context,
    services,
    taskIds,
    terminateApp: async () => {
      await view.unmount();
      await advanceTime(0);
    },
    relaunchApp: () => launchApp(services),
    emitForeground: () => runAndSettle(services.device.emitForeground),
  };
}
