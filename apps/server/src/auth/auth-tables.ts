import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import type { Generated } from 'kysely';

export interface AuthTables {
  sessions: { id: Generated<string>; tokenHash: string; accountId: string; expiresAt: Date };
  /** Code flows that wait for the provider's callback. */
  signInFlows: {
    stateHash: string;
    provider: AuthProvider;
    nonce: string;
    codeChallenge: string;
    returnUrl: string;
    expiresAt: Date;
  };
  /** Verified identities that wait for the app to present its PKCE verifier. */
  signInCodes: {
    codeHash: string;
    codeChallenge: string;
    isWeb: boolean;
    encryptedIdentity: string;
    expiresAt: Date;
  };
  signInNonces: { nonceHash: string; expiresAt: Date };
}
