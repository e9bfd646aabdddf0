import type { StoreName } from '@planner/core/subscriptions/subscription';

export const NOTIFICATION_PATHS: Record<StoreName, string> = {
  appStore: '/api/subscription/notifications/app-store',
  googlePlay: '/api/subscription/notifications/google-play',
};
