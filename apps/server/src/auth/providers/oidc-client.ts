import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import * as openid from 'openid-client';
import { hasErrorCode } from '../../error-code.ts';
import { createOpenidConfiguration } from '../../http/create-openid-configuration.ts';
import { SignInRefusedError, type IdentityProvider, type VerifiedIdentity } from '../identity-provider.ts';
import { createTokenVerifier, type TokenVerifier } from './token-verifier.ts';

export type ProviderMetadata = openid.ServerMetadata & { jwks_uri: string };

interface OidcClientOptions {
  provider: AuthProvider;
  metadata: ProviderMetadata;
  clientId: string;
  getClientSecret: () => string | Promise<string>;
  authorizationParameters: Record<string, string>;
}

/** One OAuth client registered with an OpenID Connect provider. */
export interface OidcClient extends IdentityProvider {
  verifyToken: TokenVerifier;
  /** Redeems a code that a native SDK obtained, without a redirect. */
  exchangeNativeCode: (code: string) => Promise<{ subject: string | null; refreshToken: string | null }>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

/** Separates a refused code or token from a provider outage or wrong client credentials. */
function rethrowGrantError(error: unknown): never {
  if (error instanceof openid.ResponseBodyError && error.error === 'invalid_grant') {
    throw new SignInRefusedError('The provider refused the authorization code');
  }
  if (hasErrorCode(error, 'OAUTH_JWT_CLAIM_COMPARISON_FAILED', 'OAUTH_JWT_TIMESTAMP_CHECK_FAILED')) {
    throw new SignInRefusedError('The identity token has an invalid claim');
  }
  throw error;
}

export function createOidcClient(options: OidcClientOptions): OidcClient {
  const { provider, metadata, clientId, getClientSecret, authorizationParameters } = options;
  const verifyToken = createTokenVerifier({ issuer: metadata.issuer, jwksUrl: metadata.jwks_uri, clientId });

  return {
    verifyToken,
    getAuthorizationUrl({ redirectUri, state, nonce }) {
      const parameters = { ...authorizationParameters, redirect_uri: redirectUri, state, nonce };
      return openid.buildAuthorizationUrl(createOpenidConfiguration(options), parameters).href;
    },
    async exchangeCode({ redirectUri, state, nonce }, callbackParameters): Promise<VerifiedIdentity> {
      const configuration = createOpenidConfiguration(options, await getClientSecret());
      const callbackUrl = new URL(`${redirectUri}?${callbackParameters.toString()}`);
      const tokens = await openid
        .authorizationCodeGrant(configuration, callbackUrl, { expectedState: state, expectedNonce: nonce })
        .catch(rethrowGrantError);
      // openid-client checks the claims but not the signature.
      const claims = await verifyToken(tokens.id_token ?? '', nonce);
      return { provider, ...claims, clientId, refreshToken: tokens.refresh_token ?? null };
    },
    async exchangeNativeCode(code) {
      const configuration = createOpenidConfiguration(options, await getClientSecret());
      const tokens = await openid
        .genericGrantRequest(configuration, 'authorization_code', { code })
        .catch(rethrowGrantError);
      return { subject: tokens.claims()?.sub ?? null, refreshToken: tokens.refresh_token ?? null };
    },
    async revokeRefreshToken(refreshToken) {
      const configuration = createOpenidConfiguration(options, await getClientSecret());
      await openid.tokenRevocation(configuration, refreshToken, { token_type_hint: 'refresh_token' });
    },
  };
}
