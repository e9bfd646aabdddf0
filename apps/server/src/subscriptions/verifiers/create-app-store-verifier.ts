import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { type } from 'arktype';
import { setTimeout } from 'node:timers/promises';
import { parseInput } from '../../http/parse-input.ts';
import {
  InvalidNotificationError,
  InvalidReceiptError,
  STORE_TIMEOUT_MS,
  type PurchaseStatus,
  type ReceiptVerifier,
} from '../receipt-verifier.ts';

// App Review buys in the sandbox against the production server. The library's other environments skip
// signature verification and must never be listed here.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const NOT_FOUND_ERRORS: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.ACCOUNT_NOT_FOUND,
];

const notificationBodySchema = type({ signedPayload: 'string' });

interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Whether to ask Apple's OCSP responder about each certificate. */
  isRevocationChecked: boolean;
  createClient: (environment: Environment) => AppStoreServerAPIClient;
}

function toPurchaseStatus(
  status: Status | undefined,
  { productId, expiresDate, revocationDate }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate = 0 }: JWSRenewalInfoDecodedPayload,
): PurchaseStatus {
  if (productId === undefined || expiresDate === undefined) {
    throw new Error('The App Store transaction has no productId or expiresDate');
  }
  const entitledState = status === Status.BILLING_GRACE_PERIOD ? 'grace' : 'active';
  const isEntitled = status === Status.ACTIVE || status === Status.BILLING_GRACE_PERIOD;
  return {
    productId,
    state: isEntitled ? entitledState : 'expired',
    expiresAt: new Date(revocationDate ?? Math.max(expiresDate, gracePeriodExpiresDate)),
    isAutoRenewing: autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** The library's client has no timeout option. */
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(STORE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The App Store did not respond within ${STORE_TIMEOUT_MS} ms`);
}

async function fetchLastTransaction(
  client: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data = [] } = await Promise.race([
      client.getAllSubscriptionStatuses(originalTransactionId),
      rejectAfterTimeout(),
    ]);
    return data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && NOT_FOUND_ERRORS.includes(error.apiError)) {
      return undefined;
    }
    throw error;
  }
}

export function isSandboxPurchaseId(purchaseId: string): boolean {
  return purchaseId.startsWith(`${Environment.SANDBOX}:`);
}

/** A purchase id has the form `environment:originalTransactionId`. */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const { bundleId, appAppleId, rootCertificates, isRevocationChecked, createClient } = options;
  const environments = ENVIRONMENTS.map((name) => ({
    idPrefix: `${name}:`,
    client: createClient(name),
    verifier: new SignedDataVerifier(rootCertificates, isRevocationChecked, name, bundleId, appAppleId),
  }));

  /** Returns null when every environment refuses the signed data. */
  async function decodeInAnyEnvironment<Payload>(decode: (verifier: SignedDataVerifier) => Promise<Payload>) {
    for (const { idPrefix, verifier } of environments) {
      try {
        return { idPrefix, payload: await decode(verifier) };
      } catch (error) {
        if (
          !(error instanceof VerificationException) ||
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw error;
        }
      }
    }
    return null;
  }

  return {
    async verifyReceipt(receipt) {
      const decoded = await decodeInAnyEnvironment((verifier) =>
        verifier.verifyAndDecodeTransaction(receipt),
      );
      if (decoded?.payload.originalTransactionId === undefined) {
        throw new InvalidReceiptError();
      }
      return decoded.idPrefix + decoded.payload.originalTransactionId;
    },

    async verifyNotification({ body }) {
      const { signedPayload } = parseInput(notificationBodySchema, body);
      const decoded = await decodeInAnyEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (decoded === null) {
        throw new InvalidNotificationError();
      }
      const signedTransaction = decoded.payload.data?.signedTransactionInfo;
      return signedTransaction === undefined ? null : this.verifyReceipt(signedTransaction);
    },

    async fetchPurchase(purchaseId) {
      const environment = environments.find(({ idPrefix }) => purchaseId.startsWith(idPrefix));
      if (environment === undefined) {
        throw new Error(`purchaseId must start with an environment name, received ${purchaseId}`);
      }
      const { idPrefix, client, verifier } = environment;
      const item = await fetchLastTransaction(client, purchaseId.slice(idPrefix.length));
      if (item?.signedTransactionInfo === undefined || item.signedRenewalInfo === undefined) {
        return null;
      }
      const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
      return {
        status: toPurchaseStatus(item.status, transaction, renewal),
        accountId: transaction.appAccountToken ?? null,
      };
    },
  };
}
