import { scrubError } from '@planner/core/monitoring/scrub-error';
import { defaultStackParser, exceptionFromError } from '@sentry/browser';
import * as Sentry from '@sentry/react-native';
import { createSentryOptions, type ReportError } from './monitoring';

/**
 * The SDK's global handlers capture unscrubbed errors. Its stack parser can take a line of the message for a
 * frame, so the whole exception is rebuilt, before the other integrations process it.
 */
function scrubException(event: Sentry.Event, hint?: { originalException?: unknown }): void {
  const mechanism = event.exception?.values?.[0]?.mechanism;
  const exception = exceptionFromError(defaultStackParser, scrubError(hint?.originalException));
  event.exception = { values: [{ ...exception, mechanism }] };
  // These hold a thrown value that is not an Error.
  delete event.message;
  delete event.extra;
}

export function startSentry(
  dsn: string,
  options: Pick<Sentry.ReactNativeOptions, 'transport'> = {},
): ReportError {
  Sentry.init({
    ...createSentryOptions(dsn),
    ...options,
    // The native SDKs report crashes, with their messages, without passing through JavaScript.
    enableNative: false,
    enableAutoSessionTracking: false,
    integrations: [
      { name: 'ScrubException', preprocessEvent: scrubException },
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.sdkInfoIntegration(),
      Sentry.dedupeIntegration(),
    ],
  });
  return (error) => void Sentry.captureException(error);
}
