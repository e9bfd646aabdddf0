import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { updateEntity } from '../../database/write-entities.ts';
import { createNote } from '../../notes/create-note.ts';
import { findNote } from '../../notes/get-note.ts';
import type { Note } from '../../notes/note.ts';
import { createDeterministicId } from '../../sync/create-deterministic-id.ts';
import { getOccurrenceKey, type CalendarEvent } from '../calendar-event.ts';
import { DEVICE_KEY_PREFIX } from '../device/device-calendar-store.ts';

export type Occurrence = Pick<CalendarEvent, 'eventKey' | 'seriesKey' | 'title' | 'start'>;
export type EventNote = Pick<Note, 'id' | 'eventStart'>;

function selectNotes({ database }: CoreContext) {
  return database.selectFrom('notes').select(['id', 'eventStart']).where('deleted', '=', false).limit(1);
}

/** Returns the note with the occurrence's key or, as a device key is local, with its title and start. */
export async function findEventNote(context: CoreContext, event: Occurrence): Promise<EventNote | null> {
  const notes = selectNotes(context).orderBy('createdAt');
  return (
    (await notes.where('eventKey', '=', event.eventKey).executeTakeFirst()) ??
    (await notes
      .where('eventStart', '=', event.start)
      .where('eventTitle', '=', event.title)
      .executeTakeFirst()) ??
    null
  );
}

/** Returns the note of the latest earlier occurrence that has one. That occurrence need not be cached. */
export async function findPreviousEventNote(
  context: CoreContext,
  { eventKey, seriesKey, title, start }: Occurrence,
): Promise<EventNote | null> {
  if (seriesKey === null) {
    return null;
  }
  // Keys are not comparable when either comes from a device store, so the title identifies the series.
  const incomparableKeyPattern = eventKey.startsWith(DEVICE_KEY_PREFIX) ? '%' : `${DEVICE_KEY_PREFIX}%`;
  const note = await selectNotes(context)
    .where((eb) =>
      eb.or([
        // The keys of a series share a prefix and sort by original start.
        eb.between('eventKey', getOccurrenceKey(seriesKey, ''), eventKey),
        eb('eventTitle', '=', title).and('eventKey', 'like', incomparableKeyPattern),
      ]),
    )
    .where('eventKey', '!=', eventKey)
    .where('eventStart', '<', start)
    .orderBy('eventStart', 'desc')
    .executeTakeFirst();
  return note ?? null;
}

/** Returns the id of the occurrence's note, which it creates or restores from Trash when necessary. */
export function ensureEventNote(context: CoreContext, event: Occurrence): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const existingNote = await findEventNote(transaction, event);
    if (existingNote !== null) {
      return existingNote.id;
    }
    const id = createDeterministicId('eventNote', event.eventKey);
    const link = { eventKey: event.eventKey, eventTitle: event.title, eventStart: event.start };
    const deletedNote = await findNote(transaction, id);
    if (deletedNote === null) {
      await createNote(transaction, { ...link, id, kind: 'event', title: event.title });
    } else {
      const title = deletedNote.title || event.title;
      await updateEntity(transaction, 'notes', id, { ...link, title, deleted: false, deletedAt: null });
    }
    return id;
  });
}
