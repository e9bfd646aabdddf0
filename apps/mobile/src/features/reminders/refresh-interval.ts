import { MINUTE_MS } from '@planner/core/time/durations';

/** How often an open app refills its reminders and confirms its push registration. */
export const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
