import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { type } from 'arktype';
import { gaxios, type OAuth2Client } from 'google-auth-library';
import { parseInput } from '../../http/parse-input.ts';
import {
  InvalidNotificationError,
  InvalidReceiptError,
  type PurchaseStatus,
  type ReceiptVerifier,
} from '../receipt-verifier.ts';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
// The token becomes a path segment and a primary key.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
// Google answers 400 for a malformed token and 410 for one that expired long ago.
const NOT_FOUND_STATUSES: unknown[] = [400, 404, 410];

/** The pending states are absent: nothing has been paid in them. */
const PURCHASE_STATES: Record<string, PurchaseStatus['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // A canceled subscription lasts until its expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

const pushBodySchema = type({ message: { data: 'string' } });
const notificationSchema = type('string.json.parse').to({
  packageName: 'string',
  'subscriptionNotification?': { purchaseToken: 'string' },
  'voidedPurchaseNotification?': { purchaseToken: 'string' },
});

interface GooglePlayOptions {
  packageName: string;
  publisher: androidpublisher_v3.Androidpublisher;
  /** Verifies the identity token of a Pub/Sub push, which must name `pushAudience` and `pushEmail`. */
  tokenClient: OAuth2Client;
  pushAudience: string;
  pushEmail: string;
}

async function assertPushIsAuthentic(
  { tokenClient, pushAudience, pushEmail }: GooglePlayOptions,
  authorizationHeader = '',
): Promise<void> {
  const token = authorizationHeader.replace(/^Bearer /, '');
  const { certs } = await tokenClient.getFederatedSignonCertsAsync();
  const ticket = await tokenClient
    .verifySignedJwtWithCertsAsync(token, certs, pushAudience, GOOGLE_ISSUERS)
    .catch(() => {
      throw new InvalidNotificationError();
    });
  // Any Google customer can obtain a token for any audience, so the email identifies the sender.
  const claims = ticket.getPayload();
  if (claims?.email !== pushEmail || claims.email_verified !== true) {
    throw new InvalidNotificationError();
  }
}

async function fetchSubscription({ publisher, packageName }: GooglePlayOptions, token: string) {
  try {
    return (await publisher.purchases.subscriptionsv2.get({ packageName, token })).data;
  } catch (error) {
    if (error instanceof gaxios.GaxiosError && NOT_FOUND_STATUSES.includes(error.status)) {
      return null;
    }
    throw error;
  }
}

/** A purchase id is the purchase token. It is not signed, so only Google's answer proves it. */
export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { packageName, publisher } = options;
  return {
    verifyReceipt: (receipt) =>
      PURCHASE_TOKEN_PATTERN.test(receipt)
        ? Promise.resolve(receipt)
        : Promise.reject(new InvalidReceiptError()),

    async verifyNotification({ body, authorizationHeader }) {
      await assertPushIsAuthentic(options, authorizationHeader);
      const { message } = parseInput(pushBodySchema, body);
      const notification = parseInput(notificationSchema, Buffer.from(message.data, 'base64').toString());
      const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      return event !== undefined && notification.packageName === packageName ? event.purchaseToken : null;
    },

    async fetchPurchase(token) {
      const subscription = await fetchSubscription(options, token);
      const state = PURCHASE_STATES[subscription?.subscriptionState ?? ''];
      if (subscription === null || state === undefined) {
        return null;
      }
      const { productId, expiryTime, autoRenewingPlan } = subscription.lineItems?.[0] ?? {};
      if (!productId || !expiryTime) {
        throw new Error('The Google Play subscription has no productId or expiryTime');
      }
      const resubscription = subscription.outOfAppPurchaseContext;
      const identifiers =
        subscription.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
      const acknowledgePurchase = async () => {
        await publisher.purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId: productId,
          token,
        });
      };
      return {
        status: {
          productId,
          state,
          expiresAt: new Date(expiryTime),
          isAutoRenewing: autoRenewingPlan?.autoRenewEnabled === true,
        },
        accountId: identifiers?.obfuscatedExternalAccountId ?? null,
        previousPurchaseId:
          subscription.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken ?? undefined,
        acknowledgePurchase:
          subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
            ? acknowledgePurchase
            : undefined,
      };
    },
  };
}
