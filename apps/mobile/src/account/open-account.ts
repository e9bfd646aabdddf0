import type { Session } from '@planner/core/api/auth-endpoints';
import { createApiClient, type ApiClient } from '@planner/core/api/create-api-client';
import type { CoreContext } from '@planner/core/core-context';
import type { ChangeListener } from '@planner/core/database/create-sqlite-dialect';
import { openLocalDatabase } from '@planner/core/database/open-local-database';
import { applyDeviceTimeZone } from '@planner/core/settings/apply-device-time-zone';
import type { Services } from '../platform/services';

/** A signed-in account with its local database open. Core functions accept it as their context. */
export interface Account extends CoreContext {
  session: Session;
  services: Services;
  api: ApiClient;
  /** Reports each committed write, also those of a background task or another browser tab. */
  subscribeToChanges: (listener: ChangeListener) => () => void;
}

export function getDatabaseFileName(accountId: string): string {
  return `planner-${accountId}.db`;
}

/** Opens and migrates the account's database without using the network. `database.destroy()` closes it. */
export async function openAccount(
  services: Services,
  session: Session,
  onUnauthorized?: () => void,
): Promise<Account> {
  const { apiUrl, changeChannel, clock, createId, databaseStorage, device, fetch } = services;
  const { accountId, token } = session;

  const localDatabase = await openLocalDatabase(
    await databaseStorage.openDatabase(getDatabaseFileName(accountId)),
  );
  localDatabase.subscribeToChanges((tables) => changeChannel.publish({ type: 'tables', accountId, tables }));

  const account: Account = {
    database: localDatabase.database,
    clock,
    createId,
    session,
    services,
    api: createApiClient({ baseUrl: apiUrl, fetch, token, onUnauthorized }),
    subscribeToChanges: (listener) =>
      changeChannel.subscribe((message) => {
        if (message.type === 'tables' && message.accountId === accountId) {
          listener(message.tables);
        }
      }),
  };
  await applyDeviceTimeZone(account, device.getRegion().timeZone);
  return account;
}
