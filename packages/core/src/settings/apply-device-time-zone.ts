import type { CoreContext } from '../core-context.ts';
import { getDeviceState, setDeviceState } from '../database/device-state.ts';
import { storeEntityRows } from '../database/entity-rows.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { queueSyncOps } from '../sync/queue-sync-ops.ts';
import { isTimeZone } from '../time/time-zone.ts';
import { getSettings } from './get-settings.ts';
import { DEFAULT_SETTINGS, SETTINGS_ID } from './settings.ts';
import { updateSettings } from './update-settings.ts';

const DEVICE_TIME_ZONE_KEY = 'deviceTimeZone';

async function createSettings(transaction: CoreContext, timeZone: string): Promise<void> {
  // The epoch loses every last-write-wins comparison, so a new device never overwrites existing settings.
  const row = { ...DEFAULT_SETTINGS, timeZone, id: SETTINGS_ID, updatedAt: new Date(0).toISOString() };
  await storeEntityRows(transaction, 'settings', [row]);
  await queueSyncOps(transaction, 'settings', [
    { previousRow: null, row, fields: { ...DEFAULT_SETTINGS, timeZone } },
  ]);
}

/**
 * Makes the account's time zone follow this device when the device's zone has changed since the last call.
 * Comparing with the last call, not with the account, stops two devices in different zones from alternating.
 */
export function applyDeviceTimeZone(context: CoreContext, timeZone: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const previousTimeZone = await getDeviceState(transaction, DEVICE_TIME_ZONE_KEY);
    if (previousTimeZone === timeZone) {
      return;
    }
    await setDeviceState(transaction, DEVICE_TIME_ZONE_KEY, timeZone);
    // A device can report a name that Intl refuses, such as Chromium's Etc/Unknown.
    const isKnown = isTimeZone(timeZone);
    if (previousTimeZone === null) {
      await createSettings(transaction, isKnown ? timeZone : DEFAULT_SETTINGS.timeZone);
    } else if (isKnown && !(await getSettings(transaction)).isTimeZoneFixed) {
      await updateSettings(transaction, { timeZone });
    }
  });
}
