import { type } from 'arktype';
import {
  authProviderSchema,
  createNonceEndpoint,
  exchangeAppleTokenEndpoint,
  exchangeSignInCodeEndpoint,
  startSignInEndpoint,
} from './auth-endpoints.ts';
import { defineEndpoint } from './endpoint.ts';

/** The route to which the browser returns from a link flow. */
export const LINK_RETURN_ROUTE = 'settings/sign-in-methods';

const linkResultSchema = type({ outcome: "'linked' | 'identityInUse' | 'providerAlreadyLinked'" });
export type LinkResult = typeof linkResultSchema.infer;

export const listIdentitiesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/account/identities',
  input: type({}),
  output: type({ identities: type({ provider: authProviderSchema, email: 'string | null' }).array() }),
});

// Linking takes the steps of sign-in, with a code or nonce that only the requesting session can redeem.

export const startLinkEndpoint = defineEndpoint({ ...startSignInEndpoint, path: '/api/account/link/start' });

export const linkWithCodeEndpoint = defineEndpoint({
  ...exchangeSignInCodeEndpoint,
  path: '/api/account/link/exchange',
  output: linkResultSchema,
});

export const createLinkNonceEndpoint = defineEndpoint({
  ...createNonceEndpoint,
  path: '/api/account/link/nonce',
});

export const linkWithAppleTokenEndpoint = defineEndpoint({
  ...exchangeAppleTokenEndpoint,
  path: '/api/account/link/apple',
  output: linkResultSchema,
});

/** `accountId` must be the session's: another browser tab can replace the session cookie. */
export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/account',
  input: type({ accountId: 'string.uuid' }),
  output: type({}),
});

/** Tells a device whose session has ended whether its account still exists. It needs no session. */
export const getAccountStatusEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/account/status',
  input: type({ accountId: 'string.uuid' }),
  output: type({ exists: 'boolean' }),
});
