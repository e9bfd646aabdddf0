import { getAccountStatusEndpoint } from '@planner/core/api/account-endpoints';
import { countUnsentChanges } from '@planner/core/sync/count-unsent-changes';
import { formatCount } from '@planner/core/text/format-count';
import { getDatabaseFileName, openAccount } from '../../account/open-account';
import { loadSession } from '../../account/stored-session';
import type { Services } from '../../platform/services';
import { confirmAction } from '../../ui/confirm-action';
import { stopNotifications } from '../reminders/stop-notifications';
import { createPublicApi } from '../sign-in/sign-in-flow';

// The ids of the accounts whose session has ended while their database is still on this device.
const LOCAL_COPIES_KEY = 'localCopies';

async function listLocalCopies({ secureStore }: Services): Promise<string[]> {
  return (await secureStore.getValue(LOCAL_COPIES_KEY))?.split(',') ?? [];
}

export async function trackLocalCopy(services: Services, accountId: string): Promise<void> {
  const accountIds = new Set(await listLocalCopies(services)).add(accountId);
  await services.secureStore.setValue(LOCAL_COPIES_KEY, Array.from(accountIds).join(','));
}

async function untrackLocalCopy(services: Services, accountId: string): Promise<void> {
  const accountIds = (await listLocalCopies(services)).filter((id) => id !== accountId);
  await (accountIds.length === 0
    ? services.secureStore.deleteValue(LOCAL_COPIES_KEY)
    : services.secureStore.setValue(LOCAL_COPIES_KEY, accountIds.join(',')));
}

/** Removes an account's data from this device. Its database must be closed. */
export async function deleteLocalCopy(services: Services, accountId: string): Promise<void> {
  // With a stored session, the notifications and the last export belong to that session's account.
  if ((await loadSession(services)) === null) {
    await stopNotifications(services);
    services.archiveSaver.deleteArchive();
  }
  await services.databaseStorage.deleteDatabase(getDatabaseFileName(accountId));
  await untrackLocalCopy(services, accountId);
}

/** A server that runs on the wrong database also knows no account, so unsent changes need the user's consent. */
async function confirmUnsentChangeLoss(services: Services, accountId: string): Promise<boolean> {
  const account = await openAccount(services, { accountId, token: null });
  const unsentCount = await countUnsentChanges(account).finally(() => account.database.destroy());
  if (unsentCount === 0) {
    return true;
  }
  return confirmAction({
    title: 'Remove the deleted account’s planner?',
    message: `An account used on this device no longer exists. Its planner here has changes to ${formatCount(unsentCount, 'item')} that never synced.`,
    confirmLabel: 'Remove',
  });
}

/** Deletes each tracked copy whose account the server no longer has. Returns true when it deleted one. */
export async function deleteOrphanedCopies(services: Services): Promise<boolean> {
  const session = await loadSession(services);
  const accountIds = (await listLocalCopies(services)).filter((id) => id !== session?.accountId);
  let hasDeletedCopy = false;
  for (const accountId of accountIds) {
    const { exists } = await createPublicApi(services).call(getAccountStatusEndpoint, { accountId });
    if (!exists && (await confirmUnsentChangeLoss(services, accountId))) {
      await deleteLocalCopy(services, accountId);
      hasDeletedCopy = true;
    }
  }
  return hasDeletedCopy;
}
