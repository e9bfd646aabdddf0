import {
  getNotificationKind,
  type LocalNotification,
  type NotificationResponse,
} from '@planner/core/reminders/local-notification';
import { MAX_DELIVERY_DELAY_MS } from '@planner/core/reminders/plan-reminders';
import { SECOND_MS } from '@planner/core/time/durations';
import { Mutex } from 'async-mutex';
import { createPushTargets } from './create-push-targets';
import type { NotificationPermission, Notifications, ResponseListener } from './notifications';
import { REMINDER_ACTIONS } from './reminder-actions';

// Written by web/service-worker-notifications.js.
const RESPONSE_CACHE_NAME = 'notification-responses';

function getPermission(): NotificationPermission {
  // Safari on iOS has the API only in a web app on the Home Screen.
  if (!('Notification' in window && 'serviceWorker' in navigator)) {
    return 'unsupported';
  }
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function listPresented(tag?: string): Promise<Notification[]> {
  if (getPermission() !== 'granted') {
    return [];
  }
  const registration = await navigator.serviceWorker.getRegistration();
  return (await registration?.getNotifications({ tag })) ?? [];
}

async function closePresented(tag?: string): Promise<void> {
  (await listPresented(tag)).forEach((notification) => notification.close());
}

/** Every tab has the same notifications pending. The first one to take the lock shows it and keeps the lock. */
async function presentOnce({ id, title, body }: LocalNotification): Promise<void> {
  const registration = await navigator.serviceWorker.ready;
  const actions = getNotificationKind(id) === 'reminder' ? REMINDER_ACTIONS : [];
  const options = { tag: id, body, icon: '/favicon.ico', actions, requireInteraction: actions.length > 0 };
  await navigator.locks.request(id, { ifAvailable: true }, async (lock) => {
    if (lock !== null) {
      await registration.showNotification(title, options);
      await new Promise((resolve) => setTimeout(resolve, MAX_DELIVERY_DELAY_MS));
    }
  });
}

async function deliverStoredResponses(listener: ResponseListener): Promise<void> {
  const cache = await caches.open(RESPONSE_CACHE_NAME);
  for (const request of await cache.keys()) {
    const entry = await cache.match(request);
    if (entry !== undefined) {
      await listener((await entry.json()) as NotificationResponse);
      await cache.delete(request);
    }
  }
}

/** A browser cannot schedule a notification, so an open tab keeps the list and shows each one when it is due. */
export function createNotifications(reportError: (error: unknown) => void): Notifications {
  const mutex = new Mutex();
  const pending = new Map<string, LocalNotification>();
  const clearChannel = new BroadcastChannel('clear-notifications');
  clearChannel.onmessage = () => pending.clear();

  // One long timeout would not count the time that the computer is suspended.
  setInterval(() => {
    for (const notification of pending.values()) {
      const delayMs = Date.now() - Date.parse(notification.fireAt);
      if (delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS) {
        pending.delete(notification.id);
        presentOnce(notification).catch(reportError);
      }
    }
  }, SECOND_MS);

  return {
    ...createPushTargets(),
    getPermission: () => Promise.resolve(getPermission()),
    async requestPermission() {
      await Notification.requestPermission();
    },
    openSettings: null,
    listPending: () => Promise.resolve([...pending.values()]),
    scheduleNotification: (notification) => Promise.resolve(void pending.set(notification.id, notification)),
    cancelNotification: (id) => Promise.resolve(void pending.delete(id)),
    listPresentedIds: async () => (await listPresented()).map(({ tag }) => tag),
    dismissNotification: closePresented,
    clearNotifications() {
      pending.clear();
      clearChannel.postMessage(null);
      return closePresented();
    },
    runExclusive: (work) => mutex.runExclusive(work),
    subscribeToResponses(listener) {
      if (getPermission() === 'unsupported') {
        return () => {};
      }
      const deliverResponses = () => void deliverStoredResponses(listener).catch(reportError);
      navigator.serviceWorker.addEventListener('message', deliverResponses);
      deliverResponses();
      return () => navigator.serviceWorker.removeEventListener('message', deliverResponses);
    },
  };
}
