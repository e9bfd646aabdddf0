import { setCalendarVisibility } from '@planner/core/calendar/calendar-visibility';
import {
  connectDeviceCalendars,
  removeDeviceConnection,
} from '@planner/core/calendar/device/device-connection';
import { listConnections, type ConnectionWithCalendars } from '@planner/core/calendar/list-connections';
import { connectICloud, removeConnection } from '@planner/core/calendar/manage-connections';
import { UserError } from '@planner/core/user-error';
import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';
import { remoteApi } from '../../store/remote-api';
import { pullDeviceCalendars } from '../calendar/sync-calendars';

/** A refusal is a result, because the form shows it beside the password. */
async function connectCalDav(account: Account, credentials: { username: string; password: string }) {
  try {
    await connectICloud(account, account.api, credentials);
  } catch (error) {
    if (error instanceof UserError) {
      return { refusalMessage: error.message };
    }
    throw error;
  }
  await pullDeviceCalendars(account);
  return { refusalMessage: null };
}

async function connectDevice(account: Account) {
  const store = account.services.deviceCalendarStore;
  return store === null ? 'noCalendars' : connectDeviceCalendars(account, store);
}

async function removeAnyConnection(account: Account, { id, isDevice }: ConnectionWithCalendars) {
  await (isDevice ? removeDeviceConnection(account) : removeConnection(account, account.api, id));
  await pullDeviceCalendars(account);
}

export const connectionsApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listConnections: build.query({
      queryFn: createQueryFn(listConnections),
      providesTags: getTableTags('calendarConnections', 'calendars'),
    }),
    setCalendarVisibility: build.mutation({
      queryFn: createQueryFn((account: Account, { id, visible }: { id: string; visible: boolean }) =>
        setCalendarVisibility(account, id, visible),
      ),
    }),
  }),
});

export const remoteConnectionsApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    connectICloud: build.mutation({ queryFn: createQueryFn(connectCalDav) }),
    connectDevice: build.mutation({ queryFn: createQueryFn(connectDevice) }),
    removeConnection: build.mutation({ queryFn: createQueryFn(removeAnyConnection) }),
  }),
});

export const { useListConnectionsQuery, useSetCalendarVisibilityMutation } = connectionsApi;
export const { useConnectICloudMutation, useConnectDeviceMutation, useRemoveConnectionMutation } =
  remoteConnectionsApi;
