import type { LinkResult } from '@planner/core/api/account-endpoints';
import type { VerifiedIdentity } from '../auth/identity-provider.ts';
import { UNIQUE_VIOLATION } from '../database/database-errors.ts';
import { hasErrorCode } from '../error-code.ts';
import type { ServerContext } from '../server-context.ts';
import { lockIdentity } from './lock-identity.ts';
import { saveIdentity } from './save-identity.ts';

/** An identity never moves between accounts, and an account has at most one identity of each provider. */
export async function linkIdentity(
  context: ServerContext,
  accountId: string,
  identity: VerifiedIdentity,
): Promise<LinkResult> {
  try {
    const ownerId = await context.controlDatabase.transaction().execute(async (transaction) => {
      await lockIdentity(transaction, identity);
      return saveIdentity({ ...context, controlDatabase: transaction }, accountId, identity);
    });
    return { outcome: ownerId === accountId ? 'linked' : 'identityInUse' };
  } catch (error) {
    if (hasErrorCode(error, UNIQUE_VIOLATION)) {
      return { outcome: 'providerAlreadyLinked' };
    }
    throw error;
  }
}
