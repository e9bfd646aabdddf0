import * as openid from 'openid-client';
import { createOpenidConfiguration } from '../http/create-openid-configuration.ts';
import type { OAuthClient, OAuthTokens } from './oauth-client.ts';
import { ReauthRequiredError } from './reauth-required-error.ts';

export interface OAuthClientOptions {
  metadata: openid.ServerMetadata;
  clientId: string;
  clientSecret: string;
  scopes: string[];
  /** True when the consent page lets the user withhold single scopes. */
  hasGranularConsent?: boolean;
  /** By default, revocation sends the refresh token, with the client secret in the body. */
  revocation?: { tokenName: 'accessToken' | 'refreshToken'; clientAuthentication: openid.ClientAuth };
  authorizationParameters?: Record<string, string>;
}

function hasOAuthErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof openid.ResponseBodyError && codes.includes(error.error);
}

/** Separates a refused grant from a vendor outage or wrong client credentials. */
function rethrowGrantError(error: unknown): never {
  const isRefused = hasOAuthErrorCode(error, 'invalid_grant', 'interaction_required');
  throw isRefused ? new ReauthRequiredError('The token endpoint refused the grant') : error;
}

function parseTokens(response: openid.TokenEndpointResponse): OAuthTokens {
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token ?? null,
    expiresInSeconds: response.expires_in ?? null,
  };
}

export function createOAuthClient(options: OAuthClientOptions): OAuthClient {
  const { metadata, clientSecret, scopes } = options;

  function createConfiguration(clientAuthentication?: openid.ClientAuth): openid.Configuration {
    return createOpenidConfiguration(options, clientSecret, clientAuthentication);
  }

  return {
    issuer: metadata.issuer,

    getAuthorizationUrl({ redirectUri, state, codeChallenge }) {
      return openid.buildAuthorizationUrl(createConfiguration(), {
        ...options.authorizationParameters,
        scope: scopes.join(' '),
        redirect_uri: redirectUri,
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      }).href;
    },

    async exchangeCode({ redirectUri, code, codeVerifier }) {
      const parameters = { redirect_uri: redirectUri, code, code_verifier: codeVerifier };
      const response = await openid
        .genericGrantRequest(createConfiguration(), 'authorization_code', parameters)
        .catch(rethrowGrantError);
      const grantedScopes = response.scope?.split(' ') ?? scopes;
      const missingScope = scopes.find((scope) => !grantedScopes.includes(scope));
      if (options.hasGranularConsent && missingScope !== undefined) {
        throw new ReauthRequiredError(`The user did not grant the scope ${missingScope}`);
      }
      return parseTokens(response);
    },

    async refreshTokens(refreshToken) {
      return parseTokens(
        await openid.refreshTokenGrant(createConfiguration(), refreshToken).catch(rethrowGrantError),
      );
    },

    async revokeTokens(tokens) {
      if (metadata.revocation_endpoint === undefined) {
        return;
      }
      const { tokenName = 'refreshToken', clientAuthentication } = options.revocation ?? {};
      try {
        await openid.tokenRevocation(
          createConfiguration(clientAuthentication),
          tokens[tokenName] ?? tokens.accessToken,
        );
      } catch (error) {
        if (!hasOAuthErrorCode(error, 'invalid_token')) {
          throw error;
        }
      }
    },
  };
}
