import { SECOND_MS } from '@planner/core/time/durations';
import { LruMap } from 'toad-cache';
import type { AccountSignals } from './account-signals.ts';

const MAX_ENTRY_COUNT = 10_000;
/** Bounds the effect of a signal that was never sent, because its process ended right after the commit. */
export const CONTROL_CACHE_TTL_MS = 10 * SECOND_MS;

export interface ControlCache<Value> {
  /** Returns the cached value of `key` if it passes `isReusable`, and otherwise the result of `loadValue`. */
  getValue: (
    key: string,
    options: { loadValue: () => Promise<Value>; isReusable: (value: Value) => boolean },
  ) => Promise<Value>;
}

/**
 * Caches the control database reads that each push repeats while a user types. A signal of `topic`, for
 * any account, invalidates every value that was loaded or loading before it.
 */
export function createControlCache<Value>(signals: AccountSignals, topic: string): ControlCache<Value> {
  const entries = new LruMap<{ value: Value; revision: number }>(MAX_ENTRY_COUNT, CONTROL_CACHE_TTL_MS);
  let currentRevision = 0;
  signals.subscribeToAllAccounts(topic, () => currentRevision++);

  return {
    async getValue(key, { loadValue, isReusable }) {
      const revision = currentRevision;
      const entry = entries.get(key);
      if (entry?.revision === revision && signals.isListening() && isReusable(entry.value)) {
        return entry.value;
      }
      const value = await loadValue();
      if (isReusable(value)) {
        entries.set(key, { value, revision });
      }
      return value;
    },
  };
}
