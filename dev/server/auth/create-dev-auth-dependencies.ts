import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import type { AuthDependencies } from '@planner/server/auth/auth-dependencies';
import { getCallbackPath } from '@planner/server/auth/code-flow';
import { createAppleProvider } from '@planner/server/auth/providers/create-apple-provider';
import { createGoogleProvider } from '@planner/server/auth/providers/create-google-provider';
import type { ProviderMetadata } from '@planner/server/auth/providers/oidc-client';
import { parseInput } from '@planner/server/http/parse-input';
import { type } from 'arktype';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import type { DevEnvironment } from '../dev-environment.ts';
import { addAuthorizationRoutes } from './add-authorization-routes.ts';
import { addTokenRoutes, type ClientSecretCheck } from './add-token-routes.ts';
import { createFakeIssuer, type FakeIssuer } from './fake-issuer.ts';

const APPLE_CLIENT = {
  teamId: 'DEVTEAM',
  bundleId: 'dev.planner.app',
  servicesId: 'dev.planner.web',
  keyId: 'DEVKEY',
};
const GOOGLE_CLIENT = { clientId: 'dev-google-client', clientSecret: 'dev-google-secret' };

const nativeRequestSchema = type({ nonce: 'string', accountName: "string = 'dev'" });

interface DevAuthDependencies extends AuthDependencies {
  fakeIssuers: Record<AuthProvider, FakeIssuer>;
}

function getMetadata({ publicUrl, loopbackUrl }: DevEnvironment, provider: AuthProvider): ProviderMetadata {
  const issuer = `${loopbackUrl}/dev/oidc/${provider}`;
  return {
    issuer,
    authorization_endpoint: `${publicUrl}/dev/oidc/${provider}/authorize`,
    token_endpoint: `${issuer}/token`,
    revocation_endpoint: `${issuer}/revoke`,
    jwks_uri: `${issuer}/keys`,
  };
}

async function addLocalProvider(
  environment: DevEnvironment,
  provider: AuthProvider,
  isClientSecretValid: ClientSecretCheck,
): Promise<FakeIssuer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const issuer = createFakeIssuer(getMetadata(environment, provider).issuer, privateKey);
  const redirectUri = environment.publicUrl + getCallbackPath(provider);
  environment.addRoutes((app) => {
    addAuthorizationRoutes(app, { provider, issuer, redirectUri });
    addTokenRoutes(app, { provider, issuer, publicKey, isClientSecretValid });
  });
  return issuer;
}

async function createLocalApple(environment: DevEnvironment) {
  const metadata = getMetadata(environment, 'apple');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const issuer = await addLocalProvider(environment, 'apple', (clientId, clientSecret) => {
    const expectedClaims = { issuer: APPLE_CLIENT.teamId, subject: clientId, audience: metadata.issuer };
    return jwtVerify(clientSecret, clientKeys.publicKey, expectedClaims).then(
      () => true,
      () => false,
    );
  });
  // Stands in for the Sign in with Apple sheet on iOS.
  environment.addRoutes((app) => {
    app.post('/dev/oidc/apple/native', ({ body }) =>
      issuer.issueCredential({ ...parseInput(nativeRequestSchema, body), clientId: APPLE_CLIENT.bundleId }),
    );
  });
  const privateKey = await exportPKCS8(clientKeys.privateKey);
  return { issuer, adapter: createAppleProvider({ ...APPLE_CLIENT, metadata, privateKey }) };
}

async function createLocalGoogle(environment: DevEnvironment) {
  const metadata = getMetadata(environment, 'google');
  const issuer = await addLocalProvider(
    environment,
    'google',
    (_clientId, clientSecret) => clientSecret === GOOGLE_CLIENT.clientSecret,
  );
  return { issuer, adapter: createGoogleProvider({ ...GOOGLE_CLIENT, metadata }) };
}

/** Points the production adapters at local providers, so that the production verification runs. */
export async function createDevAuthDependencies(environment: DevEnvironment): Promise<DevAuthDependencies> {
  const [apple, google] = await Promise.all([createLocalApple(environment), createLocalGoogle(environment)]);
  return {
    identityProviders: { apple: apple.adapter, google: google.adapter },
    // Tests and benchmarks sign in many accounts from one address.
    maxSignInRequestsPerMinute: 100_000,
    fakeIssuers: { apple: apple.issuer, google: google.issuer },
  };
}
