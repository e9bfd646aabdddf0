import { scrubError } from '@planner/core/monitoring/scrub-error';
import type { Monitoring } from './create-monitoring.ts';

/** Replaces Node's handler, which prints the error's message. It also receives unhandled rejections. */
export function exitOnUncaughtError(monitoring: Monitoring | null): void {
  async function reportAndExit(error: unknown, origin: string): Promise<void> {
    try {
      console.error(scrubError(error).stack);
      monitoring?.reportError(error, origin);
      await monitoring?.flushReports();
    } finally {
      process.exit(1);
    }
  }
  process.on('uncaughtException', (error, origin) => void reportAndExit(error, origin));
}
