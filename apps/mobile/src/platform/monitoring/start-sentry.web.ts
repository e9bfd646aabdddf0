import { scrubError } from '@planner/core/monitoring/scrub-error';
import { createSentryOptions, type ReportError } from './monitoring';

/** The SDK is a separate chunk, which loads at the first error. */
export function startSentry(dsn: string): ReportError {
  async function sendError(error: unknown): Promise<void> {
    const Sentry = await import('@sentry/browser');
    if (!Sentry.isInitialized()) {
      Sentry.init({ ...createSentryOptions(dsn), integrations: [Sentry.dedupeIntegration()] });
    }
    Sentry.captureException(scrubError(error));
  }

  function reportError(error: unknown): void {
    // The chunk can fail to load offline. An unhandled rejection would call reportError again.
    sendError(error).catch(console.error);
  }

  window.addEventListener('error', (event) => reportError(event.error));
  window.addEventListener('unhandledrejection', (event) => reportError(event.reason));
  return reportError;
}
