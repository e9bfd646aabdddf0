import type { ReportError } from './monitoring';
import { startSentry } from './start-sentry';

/** Without a DSN at build time, Sentry never starts and errors go to the console. */
export function createErrorReporter(): ReportError {
  const dsn: unknown = process.env.EXPO_PUBLIC_SENTRY_DSN;
  return typeof dsn === 'string' && dsn !== '' ? startSentry(dsn) : (error) => console.error(error);
}
