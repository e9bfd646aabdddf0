import { type } from 'arktype';
import { defineEndpoint } from './endpoint.ts';

export const authProviderSchema = type("'apple' | 'google'");
export type AuthProvider = typeof authProviderSchema.infer;

export const sessionSchema = type({
  accountId: 'string.uuid',
  /** Null on the web, where the token is in an HttpOnly cookie. */
  token: 'string | null',
});
export type Session = typeof sessionSchema.infer;

/** Starts a code flow. The browser returns to `returnUrl` with a `code` or an `error` query parameter. */
export const startSignInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/start',
  input: type({ provider: authProviderSchema, codeChallenge: /^[\w-]{43}$/, returnUrl: 'string <= 500' }),
  output: type({ authorizationUrl: 'string' }),
});

export const exchangeSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/exchange',
  input: type({ code: 'string <= 200', codeVerifier: '43 <= string <= 128' }),
  output: sessionSchema,
});

/** Issues the single-use nonce for native Sign in with Apple. */
export const createNonceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/nonce',
  input: type({}),
  output: type({ nonce: 'string' }),
});

export const exchangeAppleTokenEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/apple',
  input: type({
    identityToken: 'string <= 10000',
    authorizationCode: 'string <= 1000',
    nonce: 'string <= 200',
  }),
  output: sessionSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/auth/session',
  input: type({}),
  output: type({}),
});
