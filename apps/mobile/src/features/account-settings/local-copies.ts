import { getAccountStatusEndpoint } from '@planner/core/api/account-endpoints';
import { type } from 'arktype';
import { getDatabaseFileName, openAccount } from '../../account/open-account';
import { loadSession } from '../../account/stored-session';
import type { Services } from '../../platform/services';
import { saveExport } from '../export/export-api';
import { stopNotifications } from '../reminders/stop-notifications';
import { createPublicApi } from '../sign-in/sign-in-flow';

const LOCAL_COPIES_KEY = 'localCopies';

/** The database of an account whose session has ended. It is discarded only by the user's decision. */
const localCopySchema = type({ accountId: 'string', isDiscarded: 'boolean' });
type LocalCopy = typeof localCopySchema.infer;

async function listCopiesExcept({ secureStore }: Services, accountId?: string): Promise<LocalCopy[]> {
  const text = await secureStore.getValue(LOCAL_COPIES_KEY);
  const copies = text === null ? [] : localCopySchema.array().assert(JSON.parse(text));
  return copies.filter((copy) => copy.accountId !== accountId);
}

async function listUnusedCopies(services: Services): Promise<LocalCopy[]> {
  return listCopiesExcept(services, (await loadSession(services))?.accountId);
}

export async function trackLocalCopy(services: Services, copy: LocalCopy): Promise<void> {
  const otherCopies = await listCopiesExcept(services, copy.accountId);
  await services.secureStore.setValue(LOCAL_COPIES_KEY, JSON.stringify([...otherCopies, copy]));
}

/** Removes an account's data from this device. Its database must be closed. */
export async function deleteLocalCopy(services: Services, accountId: string): Promise<void> {
  // With a stored session, the notifications and the last export belong to that session's account.
  if ((await loadSession(services)) === null) {
    await stopNotifications(services);
    services.archiveSaver.deleteArchive();
  }
  await services.databaseStorage.deleteDatabase(getDatabaseFileName(accountId));
  const otherCopies = await listCopiesExcept(services, accountId);
  await services.secureStore.setValue(LOCAL_COPIES_KEY, JSON.stringify(otherCopies));
}

/** Completes the removals that a termination, or a background task's open connection, has interrupted. */
export async function deleteDiscardedCopies(services: Services): Promise<void> {
  for (const { accountId, isDiscarded } of await listUnusedCopies(services)) {
    if (isDiscarded) {
      await deleteLocalCopy(services, accountId);
    }
  }
}

/**
 * Returns the accounts that have a copy here and that the server does not know. A server restored from an
 * older backup gives the same answer as a deletion, so such a copy can be the only one.
 */
export async function listOrphanedAccountIds(services: Services): Promise<string[]> {
  const accountIds = [];
  for (const { accountId } of await listUnusedCopies(services)) {
    const { exists } = await createPublicApi(services).call(getAccountStatusEndpoint, { accountId });
    if (!exists) {
      accountIds.push(accountId);
    }
  }
  return accountIds;
}

export async function exportLocalCopy(services: Services, accountId: string): Promise<void> {
  const account = await openAccount(services, { accountId, token: null });
  await saveExport(account).finally(() => account.database.destroy());
}
