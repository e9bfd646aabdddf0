import { type } from 'arktype';
import { storeNameSchema, subscriptionSchema } from '../subscriptions/subscription.ts';
import { defineEndpoint } from './endpoint.ts';

/** The code of the 402 response to a change that was made without a trial or subscription. */
export const SUBSCRIPTION_REQUIRED_CODE = 'subscriptionRequired';
export const INVALID_RECEIPT_CODE = 'invalidReceipt';
export const PURCHASE_CONFLICT_CODE = 'purchaseConflict';

export const getSubscriptionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/subscription',
  input: type({}),
  output: subscriptionSchema,
});

/** Starts the trial of an account in the state `none`, and changes nothing for any other. */
export const startTrialEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/subscription/trial',
  input: type({}),
  output: subscriptionSchema,
});

export const verifyPurchaseEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/subscription/purchases',
  /** `receipt` is the App Store's signed transaction or Google Play's purchase token. */
  input: type({ store: storeNameSchema, receipt: '1 <= string <= 20000' }),
  output: subscriptionSchema,
});

const paywallConfigSchema = type({
  productIds: { monthly: 'string', yearly: 'string' },
  termsUrl: 'string',
  privacyUrl: 'string',
});
export type PaywallConfig = typeof paywallConfigSchema.infer;

export const getPaywallConfigEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/subscription/paywall',
  input: type({}),
  output: paywallConfigSchema,
});
