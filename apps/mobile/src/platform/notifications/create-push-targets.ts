import { NetworkError } from '@planner/core/api/api-errors';
import Constants from 'expo-constants';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from './notifications';

/** `eas init` writes the project id to the app config. */
function getProjectId(): string | undefined {
  const extra: { eas?: { projectId?: string } } | undefined = Constants.expoConfig?.extra;
  return extra?.eas?.projectId;
}

export function createPushTargets(): Pick<Notifications, 'getPushTarget' | 'deletePushTarget'> {
  // Each request for a token is a call to Expo's server.
  let token: string | null = null;
  return {
    async getPushTarget() {
      const projectId = getProjectId();
      if (projectId === undefined) {
        return null;
      }
      try {
        token ??= (await Expo.getExpoPushTokenAsync({ projectId })).data;
      } catch (cause) {
        throw new NetworkError('The push service issued no token', { cause });
      }
      return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token };
    },
    async deletePushTarget() {
      token = null;
      try {
        await Expo.unregisterForNotificationsAsync();
      } catch (cause) {
        throw new NetworkError('The push service did not delete the token', { cause });
      }
    },
  };
}
