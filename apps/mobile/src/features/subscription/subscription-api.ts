import { getPaywallConfigEndpoint } from '@planner/core/api/subscription-endpoints';
import { getCachedSubscription, startTrial } from '@planner/core/subscriptions/cached-subscription';
import type { StoreName } from '@planner/core/subscriptions/subscription';
import { Linking } from 'react-native';
import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import { getTableTags, localApi } from '../../store/local-api';
import { remoteApi } from '../../store/remote-api';
import { listPlanProducts } from './list-plan-products';
import { buyProduct, restorePurchases } from './purchases';

// Each opens the store's app on its own platform, and a web page on the others.
const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

async function openManagementPage(_account: Account, store: StoreName): Promise<void> {
  await Linking.openURL(MANAGEMENT_URLS[store]);
}

async function openLegalPage({ api }: Account, urlKey: 'termsUrl' | 'privacyUrl'): Promise<void> {
  const config = await api.call(getPaywallConfigEndpoint, {});
  await Linking.openURL(config[urlKey]);
}

export const { useGetCachedSubscriptionQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getCachedSubscription: build.query({
      queryFn: createQueryFn(getCachedSubscription),
      providesTags: getTableTags('subscription'),
    }),
  }),
});

export const {
  useBuyProductMutation,
  useListPlanProductsQuery,
  useOpenLegalPageMutation,
  useOpenManagementPageMutation,
  useRestorePurchasesMutation,
  useStartTrialMutation,
} = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    buyProduct: build.mutation({ queryFn: createQueryFn(buyProduct) }),
    listPlanProducts: build.query({ queryFn: createQueryFn(listPlanProducts) }),
    openLegalPage: build.mutation({ queryFn: createQueryFn(openLegalPage) }),
    openManagementPage: build.mutation({ queryFn: createQueryFn(openManagementPage) }),
    restorePurchases: build.mutation({ queryFn: createQueryFn(restorePurchases) }),
    startTrial: build.mutation({ queryFn: createQueryFn((account) => startTrial(account, account.api)) }),
  }),
});
