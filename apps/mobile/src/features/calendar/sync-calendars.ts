import { getMonthStart } from '@planner/core/calendar/date-range';
import { applyDeviceChange } from '@planner/core/calendar/device/apply-device-change';
import { loadDeviceEvents, refreshDeviceCalendars } from '@planner/core/calendar/device/device-connection';
import { listConnections } from '@planner/core/calendar/list-connections';
import { loadMonth, pullCalendars, refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { getSettings } from '@planner/core/settings/get-settings';
import type { LocalDate } from '@planner/core/time/local-date';
import type { Account } from '../../account/open-account';

async function hasServerConnection(account: Account): Promise<boolean> {
  return (await listConnections(account)).some(({ isDevice }) => !isDevice);
}

export async function pullDeviceCalendars(account: Account): Promise<void> {
  const store = account.services.deviceCalendarStore;
  if (store !== null) {
    await refreshDeviceCalendars(account, store);
  }
}

/** Writes the queued changes to the server and the device store. */
export async function pushAllCalendars(account: Account): Promise<{ retryDelayMs: number | null }> {
  const store = account.services.deviceCalendarStore;
  if (store === null) {
    return pushCalendarChanges(account, { api: account.api });
  }
  let hasDeviceChanges = false;
  const result = await pushCalendarChanges(account, {
    api: account.api,
    applyDeviceChange(change, event) {
      hasDeviceChanges = true;
      return applyDeviceChange(account, store, change, event);
    },
  });
  // A refresh that overlapped the write can have cached the previous version.
  if (hasDeviceChanges) {
    await refreshDeviceCalendars(account, store);
  }
  return result;
}

/** The device store is read last, because the server's calendars determine which of its own are shown. */
export async function pullAllCalendars(account: Account): Promise<void> {
  await pullCalendars(account, account.api);
  await pullDeviceCalendars(account);
}

/** Updates the cache from every source, fastest first: the device, the server's cache, the providers. */
export async function refreshAllCalendars(account: Account): Promise<void> {
  await pullDeviceCalendars(account).catch(account.services.reportError);
  await pullAllCalendars(account);
  if (await hasServerConnection(account)) {
    await refreshCalendars(account, account.api);
  }
}

/** Caches the month that starts on `startDate` from every source. Returns false when a calendar failed. */
export async function loadMonthEvents(account: Account, startDate: LocalDate): Promise<boolean> {
  const store = account.services.deviceCalendarStore;
  if (store !== null) {
    const { timeZone } = await getSettings(account);
    await loadDeviceEvents(account, store, { startDate, endDate: getMonthStart(startDate, 1), timeZone });
  }
  if (!(await hasServerConnection(account))) {
    return true;
  }
  return (await loadMonth(account, account.api, startDate)).isComplete;
}
