import {
  connectICloudEndpoint,
  connectOAuthCalendarEndpoint,
  loadMonthEndpoint,
  pullCalendarsEndpoint,
  pushEventChangeEndpoint,
  refreshCalendarsEndpoint,
  removeConnectionEndpoint,
  setCalendarVisibilityEndpoint,
} from '@planner/core/api/calendar-endpoints';
import type { FastifyInstance } from 'fastify';
import { limitRate } from '../http/limit-rate.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { assertChangesAllowed } from '../subscriptions/assert-changes-allowed.ts';
import { applyEventChange } from './apply-event-change.ts';
import {
  enqueueCalendarRefreshes,
  enqueueCalendarRefreshesJob,
  refreshCalendarsJob,
} from './calendar-schedules.ts';
import { listCalendarChanges } from './list-calendar-changes.ts';
import {
  connectICloud,
  connectOAuthCalendar,
  removeConnection,
  setCalendarVisibility,
} from './manage-connections.ts';
import { loadMonth, refreshCalendars } from './refresh-calendars.ts';

/** Routes that call a provider are limited for each account, since all accounts share the vendor quota. */
export function registerCalendars(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    app,
    connectOAuthCalendarEndpoint,
    ({ session, input }) => connectOAuthCalendar(context, session, input),
    limitRate(10),
  );

  registerEndpoint(
    app,
    connectICloudEndpoint,
    ({ session, input }) => connectICloud(context, session.accountId, input),
    limitRate(10),
  );

  registerEndpoint(app, removeConnectionEndpoint, async ({ session, input }) => {
    await removeConnection(context, session.accountId, input.connectionId);
    return {};
  });

  registerEndpoint(app, setCalendarVisibilityEndpoint, async ({ session, input }) => {
    await setCalendarVisibility(context, session.accountId, input);
    return {};
  });

  registerEndpoint(
    app,
    refreshCalendarsEndpoint,
    async ({ session }) => {
      await refreshCalendars(context, session.accountId);
      return {};
    },
    limitRate(30),
  );

  registerEndpoint(
    app,
    loadMonthEndpoint,
    ({ session, input }) => loadMonth(context, session.accountId, input.month),
    limitRate(120),
  );

  registerEndpoint(app, pullCalendarsEndpoint, ({ session, input }) =>
    listCalendarChanges(context, session.accountId, input),
  );

  registerEndpoint(
    app,
    pushEventChangeEndpoint,
    async ({ session, input }) => {
      const createdAt = input.createdAt ?? context.clock.getNow().toISOString();
      await assertChangesAllowed(context, session.accountId, [createdAt]);
      return { event: await applyEventChange(context, session.accountId, input) };
    },
    limitRate(120),
  );

  context.jobs.register(enqueueCalendarRefreshesJob, () => enqueueCalendarRefreshes(context));
  context.jobs.register(refreshCalendarsJob, ({ accountId }) => refreshCalendars(context, accountId));
}
