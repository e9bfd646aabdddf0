import { SECOND_MS } from '../time/durations.ts';

/** Doubles from 1 second up to `maxDelayMs`. Jitter of up to half keeps devices from retrying in step. */
export function getBackoffMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(SECOND_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 2);
}
