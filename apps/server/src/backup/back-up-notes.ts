import { formatNoteFile } from '@planner/core/export/format-note-file';
import { foldFileName } from '@planner/core/export/note-file-name';
import { HOUR_MS } from '@planner/core/time/durations';
import { ProviderError } from '../calendars/provider-error.ts';
import type { AccountDatabase } from '../database/account-tables.ts';
import { createAuthorizedFetch } from '../oauth/create-authorized-fetch.ts';
import type { ServerContext } from '../server-context.ts';
import {
  allocateFileName,
  countFailedNotes,
  findFileId,
  findNextNote,
  recordAttempt,
  restartBackup,
  type QueuedNote,
} from './backup-queue.ts';
import type { BackupRow } from './backup-tables.ts';
import { STORAGE_FULL_REASON, type BackupTarget } from './backup-target.ts';

/** Keeps a job short, so that one account's initial backup does not delay other accounts. */
export const NOTES_PER_JOB = 20;
export const REFUSED_NOTE_RETRY_MS = HOUR_MS;

interface BackupRun {
  target: BackupTarget;
  grantId: string;
  directoryId: string;
  now: Date;
  withDatabase: <Result>(work: (database: AccountDatabase) => Promise<Result>) => Promise<Result>;
}

/** Returns true when `error` concerns one file, so that other notes can still succeed. */
function isFileRefusal(error: unknown): boolean {
  return (
    error instanceof ProviderError && error.failure !== 'unavailable' && error.reason !== STORAGE_FULL_REASON
  );
}

async function writeOrTrashFile({ target, directoryId, withDatabase }: BackupRun, note: QueuedNote) {
  const location = {
    directoryId,
    noteId: note.id,
    fileId: await withDatabase((database) => findFileId(database, note.id)),
  };
  if (note.deleted) {
    await target.trashFile(location);
    // The id is kept, so that restoring the note restores the same file.
    return { foldedName: null };
  }
  const name = await withDatabase((database) => allocateFileName(database, note));
  const fileId = await target.writeFile(location, { name, content: formatNoteFile(note) });
  return { fileId, foldedName: foldFileName(name) };
}

/** Any failure moves the note behind all others, so that no note can block the queue. */
async function backUpNote(run: BackupRun, note: QueuedNote): Promise<void> {
  const attempt = { grantId: run.grantId, noteId: note.id, sequence: note.sequence };
  try {
    const file = await writeOrTrashFile(run, note);
    await run.withDatabase((database) => recordAttempt(database, { ...attempt, ...file, retryAt: null }));
  } catch (error) {
    const isRefused = isFileRefusal(error);
    const retryAt = isRefused ? new Date(run.now.getTime() + REFUSED_NOTE_RETRY_MS) : run.now;
    await run.withDatabase((database) => recordAttempt(database, { ...attempt, retryAt }));
    if (!isRefused) {
      throw error;
    }
  }
}

/** Backs up at most NOTES_PER_JOB queued notes and returns the status. Throws when the whole drive fails. */
export async function backUpNotes(
  context: ServerContext,
  accountId: string,
  backup: BackupRow,
): Promise<'running' | 'ok' | 'notesRefused'> {
  const { grantId } = backup;
  const now = context.clock.getNow();
  const withDatabase: BackupRun['withDatabase'] = (work) =>
    context.accountDatabases.withDatabase(accountId, work);
  const target = context.createBackupTarget(createAuthorizedFetch(context, { accountId, grantId }));
  const directoryId = await target.openDirectory({ accountId, directoryId: backup.directoryId });
  if (directoryId !== backup.directoryId) {
    await withDatabase((database) => restartBackup(database, grantId, directoryId));
  }
  for (let noteCount = 0; noteCount < NOTES_PER_JOB; noteCount++) {
    const note = await withDatabase((database) => findNextNote(database, grantId, now));
    if (note === undefined) {
      return (await withDatabase(countFailedNotes)) === 0 ? 'ok' : 'notesRefused';
    }
    await backUpNote({ target, grantId, directoryId, now, withDatabase }, note);
  }
  return 'running';
}
