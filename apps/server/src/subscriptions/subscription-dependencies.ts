import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher } from '@googleapis/androidpublisher';
import type { PaywallConfig } from '@planner/core/api/subscription-endpoints';
import type { StoreName } from '@planner/core/subscriptions/subscription';
import { type } from 'arktype';
import { JWT, OAuth2Client } from 'google-auth-library';
import { readFileSync } from 'node:fs';
import { positiveIntegerSchema, privateKeySchema } from '../config/config-schemas.ts';
import { NOTIFICATION_PATHS } from './notification-paths.ts';
import { STORE_TIMEOUT_MS, type ReceiptVerifier } from './receipt-verifier.ts';
import { createAppStoreVerifier } from './verifiers/create-app-store-verifier.ts';
import { createGooglePlayVerifier } from './verifiers/create-google-play-verifier.ts';

export const subscriptionConfigSchema = type({
  MONTHLY_PRODUCT_ID: 'string',
  YEARLY_PRODUCT_ID: 'string',
  TERMS_URL: 'string.url',
  PRIVACY_URL: 'string.url',
  APP_STORE_APP_ID: positiveIntegerSchema,
  APP_STORE_ISSUER_ID: 'string',
  APP_STORE_KEY_ID: 'string',
  APP_STORE_PRIVATE_KEY: privateKeySchema,
  GOOGLE_PLAY_PACKAGE_NAME: 'string',
  GOOGLE_PLAY_CLIENT_EMAIL: 'string',
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
});

type Config = typeof subscriptionConfigSchema.infer & { APPLE_BUNDLE_ID: string; PUBLIC_URL: string };

export interface SubscriptionDependencies {
  receiptVerifiers: Record<StoreName, ReceiptVerifier>;
  paywallConfig: PaywallConfig;
}

export function createSubscriptionDependencies(config: Config): SubscriptionDependencies {
  const appStore = createAppStoreVerifier({
    bundleId: config.APPLE_BUNDLE_ID,
    appAppleId: config.APP_STORE_APP_ID,
    rootCertificates: [readFileSync(new URL('verifiers/apple-root-ca-g3.crt', import.meta.url))],
    isRevocationChecked: true,
    createClient: (environment) =>
      new AppStoreServerAPIClient(
        config.APP_STORE_PRIVATE_KEY,
        config.APP_STORE_KEY_ID,
        config.APP_STORE_ISSUER_ID,
        config.APPLE_BUNDLE_ID,
        environment,
      ),
  });
  const serviceAccount = new JWT({
    email: config.GOOGLE_PLAY_CLIENT_EMAIL,
    key: config.GOOGLE_PLAY_PRIVATE_KEY,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  const googlePlay = createGooglePlayVerifier({
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    publisher: androidpublisher({ version: 'v3', auth: serviceAccount, timeout: STORE_TIMEOUT_MS }),
    tokenClient: new OAuth2Client(),
    pushAudience: config.PUBLIC_URL + NOTIFICATION_PATHS.googlePlay,
    pushEmail: config.GOOGLE_PLAY_CLIENT_EMAIL,
  });
  return {
    receiptVerifiers: { appStore, googlePlay },
    paywallConfig: {
      productIds: { monthly: config.MONTHLY_PRODUCT_ID, yearly: config.YEARLY_PRODUCT_ID },
      termsUrl: config.TERMS_URL,
      privacyUrl: config.PRIVACY_URL,
    },
  };
}
