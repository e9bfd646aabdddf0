import { parseInput } from '@planner/server/http/parse-input';
import type { SubscriptionDependencies } from '@planner/server/subscriptions/subscription-dependencies';
import { type } from 'arktype';
import type { DevEnvironment } from '../dev-environment.ts';
import { createFakeReceiptVerifier, DEV_PRODUCT_IDS } from './create-fake-receipt-verifier.ts';

const purchaseRequestSchema = type({ accountId: 'string', productId: 'string' });

export function createDevSubscriptionDependencies({
  clock,
  publicUrl,
  addRoutes,
}: DevEnvironment): SubscriptionDependencies {
  const verifier = createFakeReceiptVerifier(clock);
  addRoutes((app) => {
    // The app's fake store buys here.
    app.post('/dev/store/purchases', (request) => {
      const { accountId, productId } = parseInput(purchaseRequestSchema, request.body);
      return verifier.createPurchase(accountId, productId);
    });
    app.get('/dev/terms', () => 'In production, this link opens TERMS_URL.');
    app.get('/dev/privacy', () => 'In production, this link opens PRIVACY_URL.');
  });
  return {
    receiptVerifiers: { appStore: verifier, googlePlay: verifier },
    paywallConfig: {
      productIds: DEV_PRODUCT_IDS,
      termsUrl: `${publicUrl}/dev/terms`,
      privacyUrl: `${publicUrl}/dev/privacy`,
    },
  };
}
