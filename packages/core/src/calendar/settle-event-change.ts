import type { Selectable } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { updateEntities } from '../database/write-entities.ts';
import { SubscriptionRequiredError } from '../subscriptions/read-only.ts';
import type { CalendarEvent } from './calendar-event.ts';
import type { CalendarTables } from './calendar-tables.ts';
import { setConfirmedEvent } from './confirmed-events.ts';
import { rebuildEvent } from './rebuild-event.ts';

export type QueuedChange = Selectable<CalendarTables['eventChanges']>;

/** Returns the deletion of the original, when `changeId` creates the copy in a move between calendars. */
export function findDependentDeletion(
  { database }: CoreContext,
  changeId: string,
): Promise<QueuedChange | undefined> {
  return database
    .selectFrom('eventChanges')
    .selectAll()
    .where('prerequisiteId', '=', changeId)
    .executeTakeFirst();
}

async function relinkNotes(
  transaction: CoreContext,
  previousKeys: string[],
  event: CalendarEvent,
): Promise<void> {
  const notes = await transaction.database
    .selectFrom('notes')
    .select('id')
    .where('eventKey', 'in', previousKeys)
    .where('deleted', '=', false)
    .execute();
  const fields = { eventKey: event.eventKey, eventTitle: event.title, eventStart: event.start };
  try {
    await updateEntities(
      transaction,
      'notes',
      notes.map(({ id }) => ({ id, fields })),
    );
  } catch (error) {
    // The provider has applied the change, so it is accepted even when the account has become read-only.
    if (!(error instanceof SubscriptionRequiredError)) {
      throw error;
    }
  }
}

/** Dequeues a change that the provider applied. `event` is the result, or null after a deletion. */
export async function acceptEventChange(
  transaction: CoreContext,
  queued: QueuedChange,
  event: CalendarEvent | null,
): Promise<void> {
  await transaction.database.deleteFrom('eventChanges').where('id', '=', queued.id).execute();
  await setConfirmedEvent(transaction, queued.eventId, event && { ...event, id: queued.eventId });
  await rebuildEvent(transaction, queued.eventId);
  if (event !== null) {
    // The key changes in a move, and when the device store assigns its own identifier.
    const original = (await findDependentDeletion(transaction, queued.id)) ?? queued;
    const previousKeys = [queued, original].map(({ payload }) => payload.change.eventKey);
    await relinkNotes(transaction, previousKeys, event);
  }
}

/** Reverts a change that the provider refused, with the changes that depend on it, and keeps the draft. */
export async function rejectEventChange(
  transaction: CoreContext,
  queued: QueuedChange,
  reason: string,
): Promise<void> {
  const { database } = transaction;
  const { kind } = queued.payload.change;
  const discardedChanges = await database
    .deleteFrom('eventChanges')
    .where((eb) => (kind === 'create' ? eb('eventId', '=', queued.eventId) : eb('id', '=', queued.id)))
    .returningAll()
    .execute();
  await rebuildEvent(transaction, queued.eventId);

  const deletion = await findDependentDeletion(transaction, queued.id);
  if (deletion !== undefined) {
    await database.deleteFrom('eventChanges').where('id', '=', deletion.id).execute();
    await rebuildEvent(transaction, deletion.eventId);
  }

  const [latestChange = queued] = discardedChanges.sort((left, right) => right.sequence - left.sequence);
  await database
    .replaceInto('rejectedEventChanges')
    .values({
      id: queued.id,
      eventId: (deletion ?? queued).eventId,
      kind: deletion === undefined ? kind : 'update',
      reason,
      payload: latestChange.payload.draft,
    })
    .execute();
}
