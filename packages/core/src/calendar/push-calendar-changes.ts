import { ApiError, NetworkError } from '../api/api-errors.ts';
import { CALENDAR_REJECTION_CODE, pushEventChangeEndpoint } from '../api/calendar-endpoints.ts';
import type { ApiClient } from '../api/create-api-client.ts';
import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations.ts';
import { UserError } from '../user-error.ts';
import type { CalendarEvent } from './calendar-event.ts';
import { pushCalendarVisibility } from './calendar-visibility.ts';
import { getConfirmedEvent } from './confirmed-events.ts';
import type { EventChange } from './event-change.ts';
import { isDeviceCalendar } from './is-device-calendar.ts';
import { getCalendarCursor, PROVIDER_TIMEOUT_MS, setCalendarCursor } from './pull-calendars.ts';
import { acceptEventChange, rejectEventChange, type QueuedChange } from './settle-event-change.ts';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const OFFLINE_RETRY_DELAY_MS = 30 * SECOND_MS;

export interface PushTargets {
  api: ApiClient;
  /**
   * Writes a change of a device calendar to the device store. `event` is the stored version, null for a
   * creation. Returns the result, null for a deletion. A UserError rejects the change; others retry it.
   */
  applyDeviceChange?: (change: EventChange, event: CalendarEvent | null) => Promise<CalendarEvent | null>;
}

/** Returns each event's oldest change, unless it waits for a prerequisite. */
function listUnblockedChanges({ database }: CoreContext): Promise<QueuedChange[]> {
  const changes = database.selectFrom('eventChanges');
  return changes
    .selectAll()
    .where('sequence', 'in', changes.select((eb) => eb.fn.min('sequence').as('sequence')).groupBy('eventId'))
    .where((eb) => eb('prerequisiteId', 'is', null).or('prerequisiteId', 'not in', changes.select('id')))
    .orderBy('sequence')
    .execute();
}

function getRemainingDelayMs({ clock }: CoreContext, { retryAt }: QueuedChange): number {
  const delayMs = retryAt === null ? 0 : Date.parse(retryAt) - clock.getNow().getTime();
  // A delay above the maximum means that the device clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(delayMs, 0);
}

async function deferChange(
  context: CoreContext,
  id: string,
  delayMs: number,
  attemptCount: number,
): Promise<void> {
  const retryAt = new Date(
    context.clock.getNow().getTime() + Math.min(delayMs, MAX_RETRY_DELAY_MS),
  ).toISOString();
  await context.database
    .updateTable('eventChanges')
    .set({ retryAt, attemptCount })
    .where('id', '=', id)
    .execute();
}

/** Leases the next due change, so that a concurrent call or another browser tab does not send it too. */
function leaseNextChange(context: CoreContext, attemptedIds: Set<string>): Promise<QueuedChange | undefined> {
  return runTransaction(context, async (transaction) => {
    const changes = await listUnblockedChanges(transaction);
    const queued = changes.find(
      (change) => !attemptedIds.has(change.id) && getRemainingDelayMs(context, change) === 0,
    );
    if (queued !== undefined) {
      await deferChange(transaction, queued.id, PROVIDER_TIMEOUT_MS, queued.attemptCount);
    }
    return queued;
  });
}

async function sendChange(context: CoreContext, targets: PushTargets, queued: QueuedChange): Promise<void> {
  const { change } = queued.payload;
  if (targets.applyDeviceChange && (await isDeviceCalendar(context, change.calendarId))) {
    const event = await targets.applyDeviceChange(change, await getConfirmedEvent(context, queued.eventId));
    await runTransaction(context, (transaction) => acceptEventChange(transaction, queued, event));
    return;
  }
  const cursor = await getCalendarCursor(context);
  const { event } = await targets.api.call(pushEventChangeEndpoint, change, {
    timeoutMs: PROVIDER_TIMEOUT_MS,
  });
  await runTransaction(context, async (transaction) => {
    await acceptEventChange(transaction, queued, event);
    // A pull during the request may have seen a version newer than `event`, so the next pull repeats it.
    await setCalendarCursor(transaction, cursor);
  });
}

function getRejectionReason(error: unknown): string | null {
  if (error instanceof UserError || (error instanceof ApiError && error.code === CALENDAR_REJECTION_CODE)) {
    return error.message;
  }
  const isInvalid = error instanceof ApiError && [400, 413].includes(error.status);
  return isInvalid ? 'The calendar didn’t accept this change.' : null;
}

async function handleFailure(context: CoreContext, queued: QueuedChange, error: unknown): Promise<void> {
  const reason = getRejectionReason(error);
  if (reason !== null) {
    await runTransaction(context, (transaction) => rejectEventChange(transaction, queued, reason));
    return;
  }
  if (error instanceof NetworkError) {
    // The change is due as soon as the connection returns.
    await deferChange(context, queued.id, 0, queued.attemptCount);
    return;
  }
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** queued.attemptCount, MAX_BACKOFF_MS);
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
  await deferChange(context, queued.id, Math.max(backoffMs, retryAfterMs ?? 0), queued.attemptCount + 1);
  if (!(error instanceof ApiError)) {
    throw error;
  }
}

/**
 * Sends the queued event changes that are due, in order for each event, and the visibility choices.
 * Returns the delay after which to call it again, or null when nothing is queued. An ApiError or
 * NetworkError is never thrown: the change is retried or reverted. Concurrent calls are safe.
 */
export async function pushCalendarChanges(
  context: CoreContext,
  targets: PushTargets,
): Promise<{ retryDelayMs: number | null }> {
  const attemptedIds = new Set<string>();
  let queued = await leaseNextChange(context, attemptedIds);
  while (queued !== undefined) {
    attemptedIds.add(queued.id);
    try {
      await sendChange(context, targets, queued);
    } catch (error) {
      await handleFailure(context, queued, error);
    }
    queued = await leaseNextChange(context, attemptedIds);
  }

  const remainingChanges = await listUnblockedChanges(context);
  const delaysMs = remainingChanges.map(
    (change) => getRemainingDelayMs(context, change) || OFFLINE_RETRY_DELAY_MS,
  );
  try {
    await pushCalendarVisibility(context, targets.api);
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof NetworkError)) {
      throw error;
    }
    delaysMs.push(OFFLINE_RETRY_DELAY_MS);
  }
  return { retryDelayMs: delaysMs.length === 0 ? null : Math.min(...delaysMs) };
}
