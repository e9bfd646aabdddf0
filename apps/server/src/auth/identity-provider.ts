import { authProviderSchema, type exchangeAppleTokenEndpoint } from '@planner/core/api/auth-endpoints';
import { type } from 'arktype';
import { HttpError } from '../http/http-error.ts';

export const verifiedIdentitySchema = type({
  provider: authProviderSchema,
  subject: 'string',
  email: 'string | null',
  /** The OAuth client that the tokens were issued to. */
  clientId: 'string',
  refreshToken: 'string | null',
});
export type VerifiedIdentity = typeof verifiedIdentitySchema.infer;

export type NativeAppleCredential = typeof exchangeAppleTokenEndpoint.input.infer;

/** The status is 400 because 401 tells a signed-in app that its session has ended. */
export class SignInRefusedError extends HttpError {
  constructor(message: string) {
    super(400, 'signInRefused', message);
  }
}

export interface AuthorizationRequest {
  redirectUri: string;
  state: string;
  nonce: string;
}

export interface IdentityProvider {
  getAuthorizationUrl: (request: AuthorizationRequest) => string;
  /** Redeems the code in the provider's callback. Throws SignInRefusedError when a check fails. */
  exchangeCode: (
    request: AuthorizationRequest,
    callbackParameters: URLSearchParams,
  ) => Promise<VerifiedIdentity>;
}

export interface AppleIdentityProvider extends IdentityProvider {
  /** Throws SignInRefusedError when a check fails. */
  exchangeNativeCredential: (credential: NativeAppleCredential) => Promise<VerifiedIdentity>;
  revokeRefreshToken: (clientId: string, refreshToken: string) => Promise<void>;
}
