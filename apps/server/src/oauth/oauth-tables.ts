import type { OAuthService } from '@planner/core/api/oauth-endpoints';
import type { Generated } from 'kysely';

export interface OAuthTables {
  oauthGrants: {
    id: Generated<string>;
    service: OAuthService;
    /** The vendor account's lowercase email address, when the feature that uses the grant knows it. */
    email: string | null;
    encryptedTokens: string;
    /** True while the grant waits for its revocation job. */
    isReleased: Generated<boolean>;
  };
}
