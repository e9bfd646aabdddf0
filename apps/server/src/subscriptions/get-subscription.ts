import { isPaid, PLANS, type Subscription } from '@planner/core/subscriptions/subscription';
import { DAY_MS } from '@planner/core/time/durations';
import type { ServerContext } from '../server-context.ts';
import type { SubscriptionTables } from './subscription-tables.ts';
import { isSandboxPurchaseId } from './verifiers/create-app-store-verifier.ts';

/** How long past its renewal date a purchase stays valid while the store has not reported the outcome. */
const UNCONFIRMED_RENEWAL_ALLOWANCE_MS = 3 * DAY_MS;
const STATES_BY_PRECEDENCE = ['active', 'grace', 'trial', 'expired'];
const NO_SUBSCRIPTION: Subscription = {
  state: 'none',
  expiresAt: null,
  isAutoRenewing: false,
  store: null,
  plan: null,
};

type Entitlement = Subscription & { expiresAt: string };

function convertTrial({ clock }: ServerContext, { expiresAt }: SubscriptionTables['trials']): Entitlement {
  const state = clock.getNow() < expiresAt ? 'trial' : 'expired';
  return { ...NO_SUBSCRIPTION, state, expiresAt: expiresAt.toISOString() };
}

function convertPurchase(
  { clock, paywallConfig }: ServerContext,
  purchase: SubscriptionTables['purchases'],
): Entitlement {
  const allowanceMs =
    purchase.state === 'active' && purchase.isAutoRenewing ? UNCONFIRMED_RENEWAL_ALLOWANCE_MS : 0;
  const state =
    clock.getNow().getTime() < purchase.expiresAt.getTime() + allowanceMs ? purchase.state : 'expired';
  return {
    state,
    expiresAt: purchase.expiresAt.toISOString(),
    isAutoRenewing: purchase.isAutoRenewing && state !== 'expired',
    store: purchase.store,
    plan: PLANS.find((plan) => paywallConfig.productIds[plan] === purchase.productId) ?? null,
  };
}

/** A sandbox purchase costs nothing, so it counts only while no real purchase is valid. */
function convertPurchases(
  context: ServerContext,
  purchases: SubscriptionTables['purchases'][],
): Entitlement[] {
  const realEntitlements = purchases
    .filter(({ purchaseId }) => !isSandboxPurchaseId(purchaseId))
    .map((purchase) => convertPurchase(context, purchase));
  return realEntitlements.some(isPaid)
    ? realEntitlements
    : purchases.map((purchase) => convertPurchase(context, purchase));
}

function compareEntitlements(left: Entitlement, right: Entitlement): number {
  const stateOrder = STATES_BY_PRECEDENCE.indexOf(left.state) - STATES_BY_PRECEDENCE.indexOf(right.state);
  return stateOrder || Date.parse(right.expiresAt) - Date.parse(left.expiresAt);
}

/** Returns the best of the account's trial and purchases. It does not call a store. */
export async function getSubscription(context: ServerContext, accountId: string): Promise<Subscription> {
  const { controlDatabase } = context;
  const [trials, purchases] = await Promise.all([
    controlDatabase.selectFrom('trials').selectAll().where('accountId', '=', accountId).execute(),
    controlDatabase.selectFrom('purchases').selectAll().where('accountId', '=', accountId).execute(),
  ]);
  const entitlements = [
    ...trials.map((trial) => convertTrial(context, trial)),
    ...convertPurchases(context, purchases),
  ];
  return entitlements.sort(compareEntitlements)[0] ?? NO_SUBSCRIPTION;
}
