import type { SignalTopic } from '@planner/core/api/sync-endpoints';
import { addListener, createAction } from '@reduxjs/toolkit';
import type { AppStore } from '../../store/create-store';

export const receiveSignal = createAction<SignalTopic>('sync/receiveSignal');

const requestRefresh = createAction<{ waitUntil: (work: Promise<unknown>) => void }>('sync/requestRefresh');

/**
 * Calls `listener` when the server signals `topic`, and each time the WebSocket connects, since signals may
 * have been missed. Returns the unsubscribe function.
 */
export function subscribeToSignal(store: AppStore, topic: SignalTopic, listener: () => void): () => void {
  return store.dispatch(
    addListener({
      predicate: (action) => receiveSignal.match(action) && action.payload === topic,
      effect: () => listener(),
    }),
  );
}

/** Adds `refresh`, which handles its own errors, to pull to refresh. Returns the unsubscribe function. */
export function subscribeToRefresh(store: AppStore, refresh: () => Promise<unknown>): () => void {
  return store.dispatch(
    addListener({ actionCreator: requestRefresh, effect: ({ payload }) => payload.waitUntil(refresh()) }),
  );
}

/** Runs every function given to `subscribeToRefresh`, and resolves when all have finished. */
export async function refreshAccount(dispatch: AppStore['dispatch']): Promise<void> {
  const refreshes: Promise<unknown>[] = [];
  dispatch(requestRefresh({ waitUntil: (work) => refreshes.push(work) }));
  await Promise.allSettled(refreshes);
}
