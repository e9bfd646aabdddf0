import { getPaywallConfigEndpoint } from '@planner/core/api/subscription-endpoints';
import { PLANS, type Plan } from '@planner/core/subscriptions/subscription';
import type { Account } from '../../account/open-account';
import type { StoreProduct } from '../../platform/store/purchase-store';
import { getPurchaseStore } from './purchases';

export interface PlanProduct extends StoreProduct {
  plan: Plan;
}

/** Returns the plans that the store sells to this user, in display order. */
export async function listPlanProducts(account: Account): Promise<PlanProduct[]> {
  const { productIds } = await account.api.call(getPaywallConfigEndpoint, {});
  const products = await getPurchaseStore(account).listProducts(Object.values(productIds));
  return PLANS.flatMap((plan) =>
    products.filter(({ id }) => id === productIds[plan]).map((product) => ({ ...product, plan })),
  );
}
