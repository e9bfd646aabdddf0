import type { LocalDatabase } from '../database/open-local-database.ts';
import { connectSignals, type SignalOptions } from './connect-signals.ts';
import { createSyncScheduler, type SyncListeners } from './create-sync-scheduler.ts';
import type { SyncContext } from './sync-context.ts';

/** Syncs now, and then after each local write and server signal, until `stop`. */
export function startLiveSync(context: SyncContext & LocalDatabase, options: SignalOptions & SyncListeners) {
  const scheduler = createSyncScheduler(context, options);
  const signals = connectSignals({
    ...options,
    onSignal: (topic, commit) =>
      topic === 'sync' ? scheduler.handleSignal(commit) : options.onSignal(topic),
  });
  const unsubscribe = context.subscribeToChanges((tables) => {
    // A purchase releases the ops that were queued after an expiry.
    if (tables.includes('syncOps') || tables.includes('subscription')) {
      scheduler.handleLocalWrite();
    }
  });
  void scheduler.syncNow();
  return {
    syncNow: scheduler.syncNow,
    /** Call when the app returns to the foreground or the network changes. */
    resume: () => {
      signals.reconnect();
      void scheduler.syncNow();
    },
    stop: () => {
      unsubscribe();
      signals.disconnect();
      scheduler.stop();
    },
  };
}
