import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntity } from '../database/write-entities.ts';
import { createNote } from '../notes/create-note.ts';
import { findNote } from '../notes/get-note.ts';
import { getLocalNow } from '../settings/get-settings.ts';
import { createDeterministicId } from '../sync/create-deterministic-id.ts';
import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import type { LocalDate } from '../time/local-date.ts';
import { UserError } from '../user-error.ts';
import { formatLogLine, parseLogEntries, type LogEntry } from './log-entry.ts';

export function getDailyLogId(date: LocalDate): string {
  return createDeterministicId('dailyLog', date);
}

export async function listLogEntries(context: CoreContext, date: LocalDate): Promise<LogEntry[]> {
  const note = await findNote(context, getDailyLogId(date));
  return note === null || note.deleted ? [] : parseLogEntries(note.bodyMarkdown);
}

/** Appends `text`, stamped with the current time, to the current date's log note. */
export async function addLogEntry(context: CoreContext, text: string): Promise<void> {
  const entryText = collapseWhitespace(text);
  if (entryText === '') {
    throw new UserError('Type something to log.');
  }
  await runTransaction(context, async (transaction) => {
    const { date, time } = await getLocalNow(transaction);
    const id = getDailyLogId(date);
    const line = `${formatLogLine(time, entryText)}\n`;
    const note = await findNote(transaction, id);
    if (note === null) {
      await createNote(transaction, { id, kind: 'dailyLog', logDate: date, title: date, bodyMarkdown: line });
      return;
    }
    const separator = note.bodyMarkdown === '' || note.bodyMarkdown.endsWith('\n') ? '' : '\n';
    await updateEntity(transaction, 'notes', id, {
      bodyMarkdown: note.bodyMarkdown + separator + line,
      editedAt: context.clock.getNow().toISOString(),
      // A date has one log note, so a new entry restores it from Trash.
      deleted: false,
      deletedAt: null,
    });
  });
}
