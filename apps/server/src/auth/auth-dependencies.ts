import { type } from 'arktype';
import { privateKeySchema } from '../config/config-schemas.ts';
import type { AppleIdentityProvider, IdentityProvider } from './identity-provider.ts';
import { APPLE_METADATA, createAppleProvider } from './providers/create-apple-provider.ts';
import { createGoogleProvider, GOOGLE_METADATA } from './providers/create-google-provider.ts';

export const authConfigSchema = type({
  APPLE_TEAM_ID: 'string',
  APPLE_BUNDLE_ID: 'string',
  APPLE_SERVICES_ID: 'string',
  APPLE_SIGN_IN_KEY_ID: 'string',
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema,
  GOOGLE_CLIENT_ID: 'string',
  GOOGLE_CLIENT_SECRET: 'string',
});

export interface AuthDependencies {
  identityProviders: { apple: AppleIdentityProvider; google: IdentityProvider };
  /** For each sign-in route, client address and server process. */
  maxSignInRequestsPerMinute: number;
}

export function createAuthDependencies(config: typeof authConfigSchema.infer): AuthDependencies {
  return {
    identityProviders: {
      apple: createAppleProvider({
        metadata: APPLE_METADATA,
        teamId: config.APPLE_TEAM_ID,
        bundleId: config.APPLE_BUNDLE_ID,
        servicesId: config.APPLE_SERVICES_ID,
        keyId: config.APPLE_SIGN_IN_KEY_ID,
        privateKey: config.APPLE_SIGN_IN_PRIVATE_KEY,
      }),
      google: createGoogleProvider({
        metadata: GOOGLE_METADATA,
        clientId: config.GOOGLE_CLIENT_ID,
        clientSecret: config.GOOGLE_CLIENT_SECRET,
      }),
    },
    maxSignInRequestsPerMinute: 60,
  };
}
