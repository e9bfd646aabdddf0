import type { IdentityProvider } from '../identity-provider.ts';
import { createOidcClient, type ProviderMetadata } from './oidc-client.ts';

export const GOOGLE_METADATA: ProviderMetadata = {
  issuer: 'https://accounts.google.com',
  authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  token_endpoint: 'https://oauth2.googleapis.com/token',
  jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
};

interface GoogleProviderOptions {
  metadata: ProviderMetadata;
  clientId: string;
  clientSecret: string;
}

export function createGoogleProvider(options: GoogleProviderOptions): IdentityProvider {
  return createOidcClient({
    provider: 'google',
    metadata: options.metadata,
    clientId: options.clientId,
    getClientSecret: () => options.clientSecret,
    authorizationParameters: { scope: 'openid email', prompt: 'select_account' },
  });
}
