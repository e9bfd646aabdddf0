import type { exchangeSignInCodeEndpoint } from '@planner/core/api/auth-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import { createRandomToken, hashToken } from '../crypto/tokens.ts';
import type { ServerContext } from '../server-context.ts';
import { getExpiry, isExpired } from './expiry.ts';
import { SignInRefusedError, verifiedIdentitySchema, type VerifiedIdentity } from './identity-provider.ts';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;

/** A code stands for an identity, not an account: redeeming it creates nothing. */
interface SignInGrant {
  identity: VerifiedIdentity;
  isWeb: boolean;
}

export async function createSignInCode(
  { controlDatabase, credentialCipher, clock }: ServerContext,
  { identity, isWeb }: SignInGrant,
  { codeChallenge, sessionId }: { codeChallenge: string; sessionId: string | null },
): Promise<string> {
  const code = createRandomToken();
  await controlDatabase
    .insertInto('signInCodes')
    .values({
      codeHash: hashToken(code),
      codeChallenge,
      sessionId,
      isWeb,
      encryptedIdentity: credentialCipher.encrypt(JSON.stringify(identity)),
      expiresAt: getExpiry(clock, CODE_LIFETIME_MS),
    })
    .execute();
  return code;
}

/** Any attempt consumes the code, also one with the wrong `codeVerifier` or `sessionId`. */
export async function redeemSignInCode(
  { controlDatabase, credentialCipher, clock }: ServerContext,
  { code, codeVerifier }: typeof exchangeSignInCodeEndpoint.input.infer,
  sessionId: string | null,
): Promise<SignInGrant> {
  const row = await controlDatabase
    .deleteFrom('signInCodes')
    .where('codeHash', '=', hashToken(code))
    .returningAll()
    .executeTakeFirst();
  if (row === undefined || isExpired(clock, row)) {
    throw new SignInRefusedError('code is unknown, expired or already used');
  }
  if (row.sessionId !== sessionId) {
    throw new SignInRefusedError('code was not issued to this session');
  }
  if (hashToken(codeVerifier) !== row.codeChallenge) {
    throw new SignInRefusedError('codeVerifier does not match codeChallenge');
  }
  const identity = verifiedIdentitySchema.assert(JSON.parse(credentialCipher.decrypt(row.encryptedIdentity)));
  return { identity, isWeb: row.isWeb };
}
