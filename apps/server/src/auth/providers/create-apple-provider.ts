import { SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { SignInRefusedError, type AppleIdentityProvider } from '../identity-provider.ts';
import { createOidcClient, type OidcClient, type ProviderMetadata } from './oidc-client.ts';

export const APPLE_METADATA: ProviderMetadata = {
  issuer: 'https://appleid.apple.com',
  authorization_endpoint: 'https://appleid.apple.com/auth/authorize',
  token_endpoint: 'https://appleid.apple.com/auth/token',
  revocation_endpoint: 'https://appleid.apple.com/auth/revoke',
  jwks_uri: 'https://appleid.apple.com/auth/keys',
};

interface AppleProviderOptions {
  metadata: ProviderMetadata;
  teamId: string;
  /** The client id of native sign-in on iOS. */
  bundleId: string;
  /** The client id of the code flow. */
  servicesId: string;
  keyId: string;
  /** The PEM contents of the .p8 file. */
  privateKey: string;
}

function signClientSecret(options: AppleProviderOptions, clientId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(clientId)
    .setAudience(options.metadata.issuer)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(options.privateKey));
}

function createAppleClient(options: AppleProviderOptions, clientId: string): OidcClient {
  return createOidcClient({
    provider: 'apple',
    metadata: options.metadata,
    clientId,
    getClientSecret: () => signClientSecret(options, clientId),
    // Apple requires form_post when a scope is requested.
    authorizationParameters: { scope: 'email', response_mode: 'form_post' },
  });
}

export function createAppleProvider(options: AppleProviderOptions): AppleIdentityProvider {
  const webClient = createAppleClient(options, options.servicesId);
  const nativeClient = createAppleClient(options, options.bundleId);
  return {
    getAuthorizationUrl: webClient.getAuthorizationUrl,
    exchangeCode: webClient.exchangeCode,
    async exchangeNativeCredential({ identityToken, authorizationCode, nonce }) {
      const claims = await nativeClient.verifyToken(identityToken, nonce);
      // Account deletion must revoke a refresh token, and only the code yields one.
      const { subject, refreshToken } = await nativeClient.exchangeNativeCode(authorizationCode);
      if (subject !== claims.subject) {
        throw new SignInRefusedError('authorizationCode and identityToken have different subjects');
      }
      return { provider: 'apple', ...claims, clientId: options.bundleId, refreshToken };
    },
    revokeRefreshToken: (clientId, refreshToken) =>
      createAppleClient(options, clientId).revokeRefreshToken(refreshToken),
  };
}
