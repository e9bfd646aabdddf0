import { setCalendarVisibilityEndpoint } from '../api/calendar-endpoints.ts';
import type { ApiClient } from '../api/create-api-client.ts';
import type { CoreContext } from '../core-context.ts';
import { isDeviceCalendar } from './is-device-calendar.ts';

/** Shows or hides a calendar at once. `pushCalendarChanges` sends the choice to the other devices. */
export async function setCalendarVisibility(
  context: CoreContext,
  calendarId: string,
  visible: boolean,
): Promise<void> {
  const isVisibilityPending = !(await isDeviceCalendar(context, calendarId));
  await context.database
    .updateTable('calendars')
    .set({ visible, isVisibilityPending })
    .where('id', '=', calendarId)
    .execute();
}

export async function pushCalendarVisibility({ database }: CoreContext, api: ApiClient): Promise<void> {
  const calendars = await database
    .selectFrom('calendars')
    .select(['id', 'visible'])
    .where('isVisibilityPending', '=', true)
    .execute();
  for (const { id, visible } of calendars) {
    await api.call(setCalendarVisibilityEndpoint, { calendarId: id, visible });
    await database
      .updateTable('calendars')
      .set({ isVisibilityPending: false })
      .where('id', '=', id)
      // A choice made during the request stays pending.
      .where('visible', '=', visible)
      .execute();
  }
}
