import { SECOND_MS } from '@planner/core/time/durations';
import { generateRequestDetails, type RequestOptions } from 'web-push';
import type { NotificationSender } from '../notification-sender.ts';
import { DeliveryError } from './delivery-error.ts';

const TIMEOUT_MS = 15 * SECOND_MS;

export function createWebPushSender(
  vapidDetails: RequestOptions['vapidDetails'],
): NotificationSender['sendWebPush'] {
  return async (target, { alert, lifetimeMs }) => {
    const { endpoint, method, headers, body } = generateRequestDetails(target, JSON.stringify(alert), {
      vapidDetails,
      TTL: lifetimeMs / SECOND_MS,
      urgency: 'high',
    });
    const response = await fetch(endpoint, {
      method,
      headers,
      body,
      // A redirect could lead outside the known push services.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.status === 404 || response.status === 410) {
      return { status: 'unregistered' };
    }
    if (!response.ok) {
      throw new DeliveryError(`HTTP_${response.status}`);
    }
    return { status: 'accepted' };
  };
}
