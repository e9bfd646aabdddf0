import { MINUTE_MS } from '@planner/core/time/durations';

/** Returns the route options that limit each account or, on a public route, each client address. */
export function limitRate(requestsPerMinute: number) {
  return { config: { rateLimit: { max: requestsPerMinute, timeWindow: MINUTE_MS } } };
}
