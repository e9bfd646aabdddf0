import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export type RequestAppleCredential = typeof requestAppleCredential;

/** Shows the native Sign in with Apple sheet. Returns null when the user cancels. */
export async function requestAppleCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    });
    if (identityToken === null || authorizationCode === null) {
      throw new Error('Sign in with Apple returned no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}
