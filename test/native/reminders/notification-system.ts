import { Platform } from 'react-native';

// Simulates the native modules of expo-notifications, so the library's JavaScript and the production adapter
// both run. Import it before them.

const MAX_IOS_PENDING_COUNT = 64;
export const PUSH_TOKEN = 'ExponentPushToken[test]';

const mockTasks = new Map();
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockTasks.set(name, task) }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: {} }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  // The real function calls Expo's server.
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[test]' }),
}));

function createState() {
  return {
    permissionStatus: 'granted',
    hasExactAlarms: true,
    isRegisteredForPush: true,
    promptCount: 0,
    scheduleCount: 0,
    lastResponse: null,
    responseListeners: new Set(),
    categories: new Map(),
    channels: new Map(),
    pending: new Map(),
    presented: new Map(),
    /** Every notification shown so far, as "HH:mm title" in UTC. */
    deliveries: [],
  };
}

export const system = createState();
beforeEach(() => void Object.assign(system, createState()));

function getPermissions() {
  const status = system.permissionStatus;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

Object.assign(globalThis.expo.modules, {
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, { data, ...content }, trigger) {
      const isFull = system.pending.size >= MAX_IOS_PENDING_COUNT && !system.pending.has(identifier);
      if (trigger.timestamp <= Date.now() || (Platform.OS === 'ios' && isFull)) {
        throw new Error(`The system would drop notification ${identifier}`);
      }
      const dataFields = Platform.OS === 'ios' ? { data } : { dataString: JSON.stringify(data) };
      const request = { identifier, content: { ...content, ...dataFields }, trigger };
      system.pending.set(identifier, { ...request, isExact: system.hasExactAlarms });
      system.scheduleCount++;
    },
    getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => system.pending.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () =>
      [...system.presented.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (identifier) => system.presented.delete(identifier),
    dismissAllNotificationsAsync: async () => system.presented.clear(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => getPermissions(),
    async requestPermissionsAsync() {
      system.promptCount++;
      system.permissionStatus = 'granted';
      return getPermissions();
    },
    getExactAlarmPermissionsAsync: async () => ({ granted: system.hasExactAlarms }),
    async requestExactAlarmPermissionsAsync() {
      system.hasExactAlarms = true;
    },
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (identifier, actions) => system.categories.set(identifier, actions),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (identifier, channel) => system.channels.set(identifier, channel),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: { addListener: () => ({ remove() {} }) },
  ExpoNotificationsEmitter: {
    addListener(_eventName, listener) {
      system.responseListeners.add(listener);
      return { remove: () => system.responseListeners.delete(listener) };
    },
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse() {
      system.lastResponse = null;
    },
  },
  ExpoPushTokenManager: {
    async unregisterForNotificationsAsync() {
      system.isRegisteredForPush = false;
    },
  },
});

/** Shows the pending notifications whose time has come. */
export function deliverDueNotifications() {
  const dueRequests = [...system.pending.values()]
    .filter(({ trigger }) => trigger.timestamp <= Date.now())
    .sort((left, right) => left.trigger.timestamp - right.trigger.timestamp);
  for (const request of dueRequests) {
    system.pending.delete(request.identifier);
    system.presented.set(request.identifier, request);
    const time = new Date(request.trigger.timestamp).toISOString().slice(11, 16);
    system.deliveries.push(`${time} ${request.content.title}`);
  }
}

export function runBackgroundTask(name, data = {}) {
  return mockTasks.get(name)({ data });
}

/** Presses a button of the newest notification, or the notification itself. Returns the response. */
export async function sendResponse(buttonTitle) {
  const request = [...system.presented.values()].at(-1);
  const actions = system.categories.get(request.content.categoryIdentifier);
  const action = buttonTitle && actions.find((candidate) => candidate.buttonTitle === buttonTitle);
  const actionIdentifier = buttonTitle ? action.identifier : 'expo.modules.notifications.actions.DEFAULT';
  const response = { actionIdentifier, notification: { request } };
  const isTerminated = system.responseListeners.size === 0;
  if (!isTerminated || !buttonTitle || action.options.opensAppToForeground) {
    system.lastResponse = response;
    system.responseListeners.forEach((listener) => listener(response));
  } else if (Platform.OS === 'android') {
    await runBackgroundTask('notification', response);
  }
  return response;
}
