import { applyDeviceTimeZone } from '@planner/core/settings/apply-device-time-zone';
import { getSettings } from '@planner/core/settings/get-settings';
import { MINUTE_MS } from '@planner/core/time/durations';
import type { AccountProcess } from '../../account/account-process';
import type { Account } from '../../account/open-account';
import { timeSlice, type TimeState } from './time-slice';

export async function readTimeState(account: Account): Promise<TimeState> {
  const { timeZone } = await getSettings(account);
  const nowMs = account.clock.getNow().getTime();
  return { nowMs: nowMs - (nowMs % MINUTE_MS), region: { ...account.services.device.getRegion(), timeZone } };
}

/** Updates the time and region at the start of each minute, on foreground and when the settings change. */
export const startTimeUpdates: AccountProcess = (account, store) => {
  const { device, reportError } = account.services;
  let timer: ReturnType<typeof setTimeout>;
  let pendingUpdate = Promise.resolve();

  function scheduleUpdate(): void {
    clearTimeout(timer);
    timer = setTimeout(updateTime, MINUTE_MS - (account.clock.getNow().getTime() % MINUTE_MS));
  }

  async function dispatchTime(): Promise<void> {
    await applyDeviceTimeZone(account, device.getRegion().timeZone);
    store.dispatch(timeSlice.actions.setTime(await readTimeState(account)));
  }

  function updateTime(): void {
    scheduleUpdate();
    pendingUpdate = pendingUpdate.then(dispatchTime).catch(reportError);
  }

  scheduleUpdate();
  const unsubscribeFromForeground = device.subscribeToForeground(updateTime);
  const unsubscribeFromChanges = account.subscribeToChanges((tables) => {
    if (tables.includes('settings')) {
      updateTime();
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribeFromForeground();
    unsubscribeFromChanges();
    return pendingUpdate;
  };
};
