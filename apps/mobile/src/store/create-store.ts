import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Account } from '../account/open-account';
import { syncSlice } from '../features/sync/sync-slice';
import { timeSlice, type TimeState } from '../features/time/time-slice';
import { localApi } from './local-api';
import { remoteApi } from './remote-api';

const reducer = combineSlices(localApi, remoteApi, syncSlice, timeSlice);

export function createStore(account: Account, time: TimeState) {
  return configureStore({
    reducer,
    preloadedState: { time },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse every cached row on each action.
      getDefaultMiddleware({
        thunk: { extraArgument: account },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(localApi.middleware, remoteApi.middleware),
  });
}

export type AppState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
