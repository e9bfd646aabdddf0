import { ERRORS_ONLY_SENTRY_OPTIONS } from '@planner/core/monitoring/sentry-options';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export type ReportError = (error: unknown) => void;

export function createSentryOptions(dsn: string) {
  return {
    ...ERRORS_ONLY_SENTRY_OPTIONS,
    dsn,
    release: Constants.expoConfig?.version,
    initialScope: { tags: { platform: Platform.OS } },
  };
}
