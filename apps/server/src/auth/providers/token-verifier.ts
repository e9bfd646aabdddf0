import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { SignInRefusedError } from '../identity-provider.ts';

const CLOCK_TOLERANCE_SECONDS = 30;
// These mean that the provider's keys could not be loaded, which says nothing about the token.
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** Checks signature, issuer, audience, expiry and nonce. Throws SignInRefusedError when one fails. */
export type TokenVerifier = (
  identityToken: string,
  expectedNonce: string,
) => Promise<{ subject: string; email: string | null }>;

interface TokenVerifierOptions {
  issuer: string;
  jwksUrl: string;
  clientId: string;
}

function rethrowVerificationError(error: unknown): never {
  if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
    throw new SignInRefusedError(`The identity token is invalid (${error.code})`);
  }
  throw error;
}

export function createTokenVerifier({ issuer, jwksUrl, clientId }: TokenVerifierOptions): TokenVerifier {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));
  return async (identityToken, expectedNonce) => {
    const { payload } = await jwtVerify(identityToken, keySet, {
      algorithms: ['RS256'],
      issuer,
      audience: clientId,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch(rethrowVerificationError);
    if (payload.nonce !== expectedNonce) {
      throw new SignInRefusedError('The identity token has another nonce');
    }
    if (!payload.sub) {
      throw new SignInRefusedError('The identity token has no subject');
    }
    // Apple sends email_verified as a boolean or a string.
    const isEmailVerified = payload.email_verified === true || payload.email_verified === 'true';
    const email = isEmailVerified && typeof payload.email === 'string' ? payload.email : null;
    return { subject: payload.sub, email };
  };
}
