import type { AccountProcess } from '../account/account-process';
import { getTableTags, localApi } from './local-api';

/** Refetches the queries that read a table whenever a write to that table is committed. */
export const startQueryInvalidation: AccountProcess = (account, store) =>
  account.subscribeToChanges((tables) =>
    store.dispatch(localApi.util.invalidateTags(getTableTags(...tables))),
  );
