import type { CoreContext } from '../core-context.ts';
import { toLocalDateTime, type LocalDateTime } from '../time/time-zone.ts';
import type { Settings } from './settings.ts';

/** `applyDeviceTimeZone` creates the row when the account is first opened on a device. */
export function getSettings({ database }: CoreContext): Promise<Settings> {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

/** Returns the device clock's date and time in the account's time zone. */
export async function getLocalNow(context: CoreContext): Promise<LocalDateTime> {
  const { timeZone } = await getSettings(context);
  return toLocalDateTime(context.clock.getNow(), timeZone);
}
