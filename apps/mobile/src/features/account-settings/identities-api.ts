import { listIdentitiesEndpoint } from '@planner/core/api/account-endpoints';
import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import { remoteApi } from '../../store/remote-api';
import { finishBrowserLink, linkWithNativeApple, startBrowserLink } from './link-flow';

async function listIdentities({ api }: Account) {
  return (await api.call(listIdentitiesEndpoint, {})).identities;
}

const identitiesApi = remoteApi.enhanceEndpoints({ addTagTypes: ['identities'] }).injectEndpoints({
  endpoints: (build) => ({
    listIdentities: build.query({ queryFn: createQueryFn(listIdentities), providesTags: ['identities'] }),
    startBrowserLink: build.mutation({ queryFn: createQueryFn(startBrowserLink) }),
    finishBrowserLink: build.mutation({
      queryFn: createQueryFn(finishBrowserLink),
      invalidatesTags: ['identities'],
    }),
    linkWithNativeApple: build.mutation({
      queryFn: createQueryFn(linkWithNativeApple),
      invalidatesTags: ['identities'],
    }),
  }),
});

export const {
  useListIdentitiesQuery,
  useStartBrowserLinkMutation,
  useFinishBrowserLinkMutation,
  useLinkWithNativeAppleMutation,
} = identitiesApi;
