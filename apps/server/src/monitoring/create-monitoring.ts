import { scrubError } from '@planner/core/monitoring/scrub-error';
import { ERRORS_ONLY_SENTRY_OPTIONS } from '@planner/core/monitoring/sentry-options';
import { SECOND_MS } from '@planner/core/time/durations';
import type { NodeOptions } from '@sentry/node';
import { type } from 'arktype';
import { sentryDsnSchema } from '../config/config-schemas.ts';
import type { ReportError } from '../logging/report-error.ts';

const FLUSH_TIMEOUT_MS = 2 * SECOND_MS;

export const monitoringConfigSchema = type({ 'SENTRY_DSN?': sentryDsnSchema });

export interface Monitoring {
  reportError: ReportError;
  /** Waits up to FLUSH_TIMEOUT_MS for the reports that are being sent. */
  flushReports: () => Promise<unknown>;
}

/** Returns null, and does not load the SDK, without SENTRY_DSN. */
export async function createMonitoring(
  { SENTRY_DSN: dsn }: typeof monitoringConfigSchema.infer,
  options: Pick<NodeOptions, 'transport'> = {},
): Promise<Monitoring | null> {
  if (dsn === undefined) {
    return null;
  }
  const Sentry = await import('@sentry/node');
  Sentry.init({ ...ERRORS_ONLY_SENTRY_OPTIONS, ...options, dsn, dataCollection: { userInfo: false } });
  return {
    reportError: (error, source) => void Sentry.captureException(scrubError(error), { tags: { source } }),
    flushReports: () => Sentry.flush(FLUSH_TIMEOUT_MS),
  };
}
