import { NetworkError } from '@planner/core/api/api-errors';
import {
  getWebPushKeyEndpoint,
  registerPushDeviceEndpoint,
  type PushTarget,
} from '@planner/core/api/notification-endpoints';
import { getLocalSummaryDate } from '@planner/core/reminders/notification-history';
import { hasVisibleDeviceCalendar, type SummarySource } from '@planner/core/reminders/summary-source';
import { SECOND_MS } from '@planner/core/time/durations';
import type { Account } from '../../account/open-account';
import { canNotify } from '../../platform/notifications/notifications';
import { reportUnexpectedError } from '../../store/describe-failure';

// iOS gives a background task about 30 seconds.
const TIMEOUT_MS = 8 * SECOND_MS;

/** Kept in the secure store, because it is needed after a sign-out has deleted the database. */
export const PUSH_DEVICE_ID_KEY = 'pushDeviceId';

/** Without a connection, iOS neither issues a token nor reports a failure. */
function getPushTarget({ services, api }: Account): Promise<PushTarget | null> {
  const getWebPushKey = async () => (await api.call(getWebPushKeyEndpoint, {})).publicKey;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new NetworkError(`No push target within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    services.notifications
      .getPushTarget(getWebPushKey)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Registers the device for pushes, and returns who delivers its morning summary as a result. */
export async function registerPushDevice(account: Account): Promise<SummarySource> {
  const { services, api } = account;
  if (!canNotify(await services.notifications.getPermission())) {
    return 'local';
  }
  const { locale, uses24HourClock } = services.device.getRegion();
  const hasLocalSummary = await hasVisibleDeviceCalendar(account);
  const localSummaryDate = await getLocalSummaryDate(account);
  try {
    const target = await getPushTarget(account);
    if (target === null) {
      return 'local';
    }
    const input = { target, locale, uses24HourClock, hasLocalSummary, localSummaryDate };
    const { deviceId } = await api.call(registerPushDeviceEndpoint, input, { timeoutMs: TIMEOUT_MS });
    await services.secureStore.setValue(PUSH_DEVICE_ID_KEY, deviceId);
    return hasLocalSummary ? 'local' : 'push';
  } catch (error) {
    reportUnexpectedError(services, error);
    return 'local';
  }
}
