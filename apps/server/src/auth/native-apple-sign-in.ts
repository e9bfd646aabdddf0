import { MINUTE_MS } from '@planner/core/time/durations';
import { createRandomToken, hashToken } from '../crypto/tokens.ts';
import type { ServerContext } from '../server-context.ts';
import { getExpiry, isExpired } from './expiry.ts';
import {
  SignInRefusedError,
  type NativeAppleCredential,
  type VerifiedIdentity,
} from './identity-provider.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

export async function createNonce(
  { controlDatabase, clock }: ServerContext,
  sessionId: string | null,
): Promise<string> {
  const nonce = createRandomToken();
  await controlDatabase
    .insertInto('signInNonces')
    .values({ nonceHash: hashToken(nonce), sessionId, expiresAt: getExpiry(clock, NONCE_LIFETIME_MS) })
    .execute();
  return nonce;
}

/** Consumes the nonce, so that an identity token cannot be replayed, and verifies the credential. */
export async function redeemAppleCredential(
  { controlDatabase, clock, identityProviders }: ServerContext,
  credential: NativeAppleCredential,
  sessionId: string | null,
): Promise<VerifiedIdentity> {
  const row = await controlDatabase
    .deleteFrom('signInNonces')
    .where('nonceHash', '=', hashToken(credential.nonce))
    .returning(['sessionId', 'expiresAt'])
    .executeTakeFirst();
  if (row === undefined || isExpired(clock, row)) {
    throw new SignInRefusedError('nonce is unknown, expired or already used');
  }
  if (row.sessionId !== sessionId) {
    throw new SignInRefusedError('nonce was not issued to this session');
  }
  return identityProviders.apple.exchangeNativeCredential(credential);
}
