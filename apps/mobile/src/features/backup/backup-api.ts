import { disconnectBackupEndpoint, getBackupEndpoint } from '@planner/core/api/backup-endpoints';
import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import type { AppStore } from '../../store/create-store';
import { reportUnexpectedError } from '../../store/describe-failure';
import { remoteApi } from '../../store/remote-api';

/** Returns null on failure, because a failed query would show a toast whenever Settings opens offline. */
async function fetchBackupState({ api, services }: Account) {
  try {
    return await api.call(getBackupEndpoint, {});
  } catch (error) {
    reportUnexpectedError(services, error);
    return null;
  }
}

const backupApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    disconnectBackup: build.mutation({
      queryFn: createQueryFn(({ api }) => api.call(disconnectBackupEndpoint, {})),
    }),
    getBackupState: build.query({ queryFn: createQueryFn(fetchBackupState) }),
  }),
});

export const { useDisconnectBackupMutation, useGetBackupStateQuery } = backupApi;

export async function refreshBackupState({ dispatch }: AppStore): Promise<void> {
  // A refetch joins a request in progress, whose response may predate the change.
  await dispatch(backupApi.util.getRunningQueryThunk('getBackupState', undefined));
  await dispatch(
    backupApi.endpoints.getBackupState.initiate(undefined, { forceRefetch: true, subscribe: false }),
  );
}
