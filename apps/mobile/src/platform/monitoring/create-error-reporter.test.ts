import { getClient } from '@sentry/react-native';
import { createErrorReporter } from './create-error-reporter';

test('an empty DSN does not start Sentry', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = '';

  createErrorReporter();

  expect(getClient()).toBeUndefined();
});
