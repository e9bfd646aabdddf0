import { unregisterPushDeviceEndpoint } from '@planner/core/api/notification-endpoints';
import { createApiClient } from '@planner/core/api/create-api-client';
import { loadSession } from '../../account/stored-session';
import type { Services } from '../../platform/services';
import { reportUnexpectedError } from '../../store/describe-failure';
import { PUSH_DEVICE_ID_KEY } from './register-push-device';

/** Stops pushes to a device that has no session. Until the server confirms, each call tries again. */
export async function unregisterSignedOutDevice(services: Services): Promise<void> {
  const { apiUrl, fetch, notifications, secureStore } = services;
  const reportError = (error: unknown) => reportUnexpectedError(services, error);
  try {
    const deviceId = await secureStore.getValue(PUSH_DEVICE_ID_KEY);
    if (deviceId === null || (await loadSession(services)) !== null) {
      return;
    }
    // This takes effect offline on iOS and in browsers. Android needs a connection.
    notifications.deletePushTarget().catch(reportError);
    const api = createApiClient({ baseUrl: apiUrl, fetch, token: null });
    await api.call(unregisterPushDeviceEndpoint, { deviceId });
    await secureStore.deleteValue(PUSH_DEVICE_ID_KEY);
  } catch (error) {
    reportError(error);
  }
}

/** Removes the account's notifications at sign-out. It does not wait for the network. */
export async function stopNotifications(services: Services): Promise<void> {
  const { notifications, reportError } = services;
  await notifications.runExclusive(notifications.clearNotifications).catch(reportError);
  void unregisterSignedOutDevice(services);
}
