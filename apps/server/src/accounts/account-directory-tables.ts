import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import type { Generated } from 'kysely';

export interface AccountDirectoryTables {
  accounts: { id: Generated<string>; clusterId: string; createdAt: Date };
  identities: {
    provider: AuthProvider;
    subject: string;
    accountId: string;
    /** A verified address for mail. It never identifies an account. */
    email: string | null;
    /** The OAuth client that the refresh token was issued to. */
    clientId: string;
    encryptedRefreshToken: string | null;
  };
  /** Deleted accounts whose database or jobs may still exist. */
  pendingDeletions: { accountId: string; clusterId: string };
  /** Vendor tokens of deleted accounts. A row does not name its account. */
  pendingRevocations: { id: Generated<string>; encryptedCredential: string; expiresAt: Date };
}
