import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import { localApi } from '../../store/local-api';
import { remoteApi } from '../../store/remote-api';
import { handleResponse } from './handle-response';

export const remindersApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    handleNotificationResponse: build.mutation({ queryFn: createQueryFn(handleResponse) }),
  }),
});

async function requestPermission({ services: { notifications } }: Account): Promise<void> {
  if ((await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission();
  }
}

export const permissionApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query({
      queryFn: createQueryFn(({ services }: Account) => services.notifications.getPermission()),
    }),
    requestNotificationPermission: build.mutation({ queryFn: createQueryFn(requestPermission) }),
  }),
});
