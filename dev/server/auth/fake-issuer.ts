import { createRandomToken } from '@planner/server/crypto/tokens';
import { SignJWT, type CryptoKey, type JWTPayload } from 'jose';

const TOKEN_LIFETIME_SECONDS = 600;

/** A user's approval of one sign-in. */
export interface Authorization {
  accountName: string;
  clientId: string;
  nonce: string;
}

/** Makes an identity token differ from a valid one. */
export interface TokenOverrides {
  claims?: JWTPayload;
  signingKey?: CryptoKey;
}

export type FakeIssuer = ReturnType<typeof createFakeIssuer>;

/** The codes and tokens of a local OpenID Connect provider. An account's name is its subject. */
export function createFakeIssuer(issuerUrl: string, signingKey: CryptoKey) {
  const grantsByCode = new Map<string, { clientId: string; identityToken: string }>();
  const revokedTokens: string[] = [];
  let nextOverrides: TokenOverrides = {};

  function signIdentityToken({ accountName, clientId, nonce }: Authorization): Promise<string> {
    const overrides = nextOverrides;
    nextOverrides = {};
    const subject = encodeURIComponent(accountName.trim().toLowerCase());
    const nowSeconds = Math.floor(Date.now() / 1000);
    return new SignJWT({
      iss: issuerUrl,
      aud: clientId,
      sub: subject,
      iat: nowSeconds,
      exp: nowSeconds + TOKEN_LIFETIME_SECONDS,
      nonce,
      email: `${subject}@example.com`,
      email_verified: true,
      ...overrides.claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(overrides.signingKey ?? signingKey);
  }

  return {
    revokedTokens,
    overrideNextToken(overrides: TokenOverrides): void {
      nextOverrides = overrides;
    },
    async issueCredential(authorization: Authorization) {
      const authorizationCode = createRandomToken();
      const identityToken = await signIdentityToken(authorization);
      grantsByCode.set(authorizationCode, { clientId: authorization.clientId, identityToken });
      return { authorizationCode, identityToken };
    },
    /** Returns the identity token, or null when the code is unknown, used or another client's. */
    redeemCode(code: string, clientId: string): string | null {
      const grant = grantsByCode.get(code);
      grantsByCode.delete(code);
      return grant?.clientId === clientId ? grant.identityToken : null;
    },
  };
}
