import type { CoreContext } from '../core-context.ts';
import { getDeviceState, setDeviceState } from '../database/device-state.ts';

const SUMMARY_SOURCE_KEY = 'summarySource';

/** Whether the server pushes this device's morning summary or the device schedules it. */
export type SummarySource = 'push' | 'local';

export async function getSummarySource(context: CoreContext): Promise<SummarySource> {
  return (await getDeviceState(context, SUMMARY_SOURCE_KEY)) === 'push' ? 'push' : 'local';
}

export async function setSummarySource(context: CoreContext, source: SummarySource): Promise<void> {
  if (source !== (await getSummarySource(context))) {
    await setDeviceState(context, SUMMARY_SOURCE_KEY, source);
  }
}

/** Returns true when the schedule includes a device calendar, whose events the server cannot count. */
export async function hasVisibleDeviceCalendar({ database }: CoreContext): Promise<boolean> {
  const calendar = await database
    .selectFrom('calendars')
    .innerJoin('calendarConnections', 'calendarConnections.id', 'connectionId')
    .select('calendars.id')
    .where('isDevice', '=', true)
    .where('visible', '=', true)
    .executeTakeFirst();
  return calendar !== undefined;
}
