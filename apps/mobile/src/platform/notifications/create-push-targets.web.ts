import { NetworkError } from '@planner/core/api/api-errors';
import { pushTargetSchema } from '@planner/core/api/notification-endpoints';
import type { Notifications } from './notifications';

export function createPushTargets(): Pick<Notifications, 'getPushTarget' | 'deletePushTarget'> {
  return {
    async getPushTarget(getWebPushKey) {
      const applicationServerKey = await getWebPushKey();
      if (applicationServerKey === null) {
        return null;
      }
      const { pushManager } = await navigator.serviceWorker.ready;
      const subscription = await pushManager
        .subscribe({ userVisibleOnly: true, applicationServerKey })
        .catch((cause: unknown) => {
          throw new NetworkError('The push service issued no subscription', { cause });
        });
      const { endpoint, keys } = subscription.toJSON();
      return pushTargetSchema.assert({ platform: 'web', endpoint, keys });
    },
    async deletePushTarget() {
      const { pushManager } = await navigator.serviceWorker.ready;
      await (await pushManager.getSubscription())?.unsubscribe();
    },
  };
}
