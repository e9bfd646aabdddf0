import { getEventId, type CalendarEvent } from '@planner/core/calendar/calendar-event';
import type { EventChange } from '@planner/core/calendar/event-change';
import { DAY_MS } from '@planner/core/time/durations';
import { UserError } from '@planner/core/user-error';
import type { AccountDatabase } from '../database/account-tables.ts';
import { HttpError } from '../http/http-error.ts';
import { ReauthRequiredError } from '../oauth/reauth-required-error.ts';
import type { ServerContext } from '../server-context.ts';
import type { ProviderEvent } from './calendar-provider.ts';
import { getCalendarTimeZone } from './calendar-schedules.ts';
import type { CalendarRow, ConnectionRow } from './calendar-tables.ts';
import { CALENDARS_TOPIC, recordConnectionErrors } from './connection-status.ts';
import { createRejection } from './create-rejection.ts';
import { runCacheTransaction, toCalendarEvent, writeEvents } from './event-cache.ts';
import { IcsSyntaxError } from './icalendar/parse-calendars.ts';
import { openProvider } from './open-provider.ts';
import { ProviderError, type ProviderFailure } from './provider-error.ts';

const APPLIED_CHANGE_RETENTION_MS = 90 * DAY_MS;

/** The other failures are transient, so the client retries them. */
const REJECTION_MESSAGES: Partial<Record<ProviderFailure, string>> = {
  forbidden: 'You don’t have permission to change this event.',
  invalid: 'The calendar didn’t accept this change.',
  notFound: 'This event or its calendar no longer exists.',
};

interface ChangeTarget {
  connection: ConnectionRow;
  calendar: CalendarRow;
  event: CalendarEvent | null;
  isApplied: boolean;
}

async function findTarget(database: AccountDatabase, change: EventChange): Promise<ChangeTarget> {
  const createError = () => createRejection('This calendar is no longer connected.');
  const calendar = await database
    .selectFrom('calendars')
    .selectAll()
    .where('id', '=', change.calendarId)
    .executeTakeFirstOrThrow(createError);
  const connection = await database
    .selectFrom('calendarConnections')
    .selectAll()
    .where('id', '=', calendar.connectionId)
    .executeTakeFirstOrThrow(createError);
  const event = await database
    .selectFrom('events')
    .select('payload')
    .where('id', '=', getEventId(calendar.id, change.eventKey))
    .executeTakeFirst();
  const appliedChange = await database
    .selectFrom('appliedEventChanges')
    .select('id')
    .where('id', '=', change.id)
    .executeTakeFirst();
  return { connection, calendar, event: event?.payload ?? null, isApplied: appliedChange !== undefined };
}

async function writeToProvider(
  context: ServerContext,
  accountId: string,
  { connection, calendar, event }: ChangeTarget,
  change: EventChange,
): Promise<ProviderEvent | null> {
  if (!calendar.writable) {
    throw new UserError('This calendar is read-only.');
  }
  const timeZone = await getCalendarTimeZone(context, accountId);
  const provider = openProvider(context, accountId, connection);
  if (change.kind === 'create') {
    return provider.createEvent(calendar.externalId, change.eventKey, change.fields, timeZone);
  }
  if (change.kind === 'update') {
    if (event === null) {
      throw new ProviderError('notFound', 'notCached');
    }
    return provider.updateEvent(calendar.externalId, event, change.fields, timeZone);
  }
  if (event !== null) {
    await provider.deleteEvent(calendar.externalId, event, timeZone);
  }
  return null;
}

function toHttpError(error: unknown): unknown {
  if (error instanceof UserError) {
    return createRejection(error.message);
  }
  if (error instanceof IcsSyntaxError) {
    return createRejection('This event is in a format that the app can’t edit.');
  }
  if (error instanceof ReauthRequiredError) {
    return new HttpError(409, 'needsReauth', 'The calendar connection must be authorized again');
  }
  if (!(error instanceof ProviderError)) {
    return error;
  }
  if (error.reason === 'ErrorOccurrenceCrossingBoundary') {
    return createRejection('Outlook can’t move a repeating event onto or past another one in its series.');
  }
  const message = REJECTION_MESSAGES[error.failure];
  return message === undefined
    ? new HttpError(503, 'providerUnavailable', error.message, {
        retryAfterMs: error.retryAfterMs ?? undefined,
      })
    : createRejection(message);
}

function storeResult(
  database: AccountDatabase,
  change: EventChange,
  event: CalendarEvent | null,
  now: Date,
): Promise<void> {
  const { id, calendarId, eventKey } = change;
  return runCacheTransaction(database, async (transaction) => {
    await writeEvents(transaction, [
      { id: event?.id ?? getEventId(calendarId, eventKey), calendarId, payload: event },
    ]);
    await transaction
      .insertInto('appliedEventChanges')
      .values({ id, appliedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction
      .deleteFrom('appliedEventChanges')
      .where('appliedAt', '<', new Date(now.getTime() - APPLIED_CHANGE_RETENTION_MS))
      .execute();
  });
}

/** Writes `change` to its provider and to the cache. Returns the resulting event, or null when it is deleted. */
export async function applyEventChange(
  context: ServerContext,
  accountId: string,
  change: EventChange,
): Promise<CalendarEvent | null> {
  const { accountDatabases, signals, clock } = context;
  const target = await accountDatabases.withDatabase(accountId, (database) => findTarget(database, change));
  if (target.isApplied) {
    return target.event;
  }
  const result = await writeToProvider(context, accountId, target, change).catch(async (error: unknown) => {
    const isNewlyRevoked = error instanceof ReauthRequiredError && target.connection.status !== 'needsReauth';
    if (isNewlyRevoked || (error instanceof ProviderError && error.retryAfterMs !== null)) {
      await recordConnectionErrors(context, accountId, target.connection, [error]);
      await signals.publish(accountId, CALENDARS_TOPIC);
    }
    throw toHttpError(error);
  });
  const event = result && toCalendarEvent(target.calendar.id, result);
  await accountDatabases.withDatabase(accountId, (database) =>
    storeResult(database, change, event, clock.getNow()),
  );
  await signals.publish(accountId, CALENDARS_TOPIC);
  return event;
}
