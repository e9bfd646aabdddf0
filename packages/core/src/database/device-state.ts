import type { CoreContext } from '../core-context.ts';

/** Returns a value that is stored on this device and never synced, or null when `key` is not set. */
export async function getDeviceState({ database }: CoreContext, key: string): Promise<string | null> {
  const row = await database
    .selectFrom('deviceState')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.value ?? null;
}

/** Stores `value` under `key`; null removes the key. */
export async function setDeviceState(
  { database }: CoreContext,
  key: string,
  value: string | null,
): Promise<void> {
  if (value === null) {
    await database.deleteFrom('deviceState').where('key', '=', key).execute();
  } else {
    await database.replaceInto('deviceState').values({ key, value }).execute();
  }
}
