import { SECOND_MS } from '@planner/core/time/durations';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

/** On SIGINT or SIGTERM, lets running requests and jobs finish and closes every connection. */
export function closeOnSignal(app: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: under npm, Ctrl-C arrives twice, from the terminal and forwarded by npm.
    process.on(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
      void app.close();
    });
  }
}
