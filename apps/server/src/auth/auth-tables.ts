import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import type { Generated } from 'kysely';

interface SignInStep {
  /** The session that is linking a provider, or null for a sign-in. A redemption must have the same value. */
  sessionId: string | null;
  expiresAt: Date;
}

export interface AuthTables {
  sessions: { id: Generated<string>; tokenHash: string; accountId: string; expiresAt: Date };
  /** Code flows that wait for the provider's callback. */
  signInFlows: SignInStep & {
    stateHash: string;
    provider: AuthProvider;
    nonce: string;
    codeChallenge: string;
    returnUrl: string;
  };
  /** Verified identities that wait for the app to present its PKCE verifier. */
  signInCodes: SignInStep & {
    codeHash: string;
    codeChallenge: string;
    isWeb: boolean;
    encryptedIdentity: string;
  };
  signInNonces: SignInStep & { nonceHash: string };
}
