import { createFileNameAllocator, createFileStem, foldFileName } from '@planner/core/export/note-file-name';
import type { Note } from '@planner/core/notes/note';
import type { Insertable } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { listNotesChangedSince } from '../sync/read-entities.ts';
import type { BackupRow, BackupTables } from './backup-tables.ts';

export type QueuedNote = Note & { sequence: number };

export function findBackup(database: AccountDatabase): Promise<BackupRow | undefined> {
  return database.selectFrom('backups').selectAll().executeTakeFirst();
}

/** Records a new directory, and queues every note for it. */
export function restartBackup(
  database: AccountDatabase,
  grantId: string,
  directoryId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('backups')
      .set({ directoryId, sequence: 0 })
      .where('grantId', '=', grantId)
      .execute();
    await transaction.deleteFrom('backupFiles').where('grantId', '=', grantId).execute();
  });
}

/**
 * Returns the oldest change, or else the failed note whose retry is most overdue. Returns undefined when
 * nothing is due, and when `grantId` is no longer the connected grant.
 */
export async function findNextNote(
  database: AccountDatabase,
  grantId: string,
  now: Date,
): Promise<QueuedNote | undefined> {
  const backup = await findBackup(database);
  if (backup?.grantId !== grantId) {
    return undefined;
  }
  const [changedNote] = await listNotesChangedSince(database, backup.sequence, 1);
  if (changedNote !== undefined) {
    return changedNote;
  }
  const failedFile = await database
    .selectFrom('backupFiles')
    .select('sequence')
    .where('retryAt', '<=', now)
    .orderBy('retryAt')
    .limit(1)
    .executeTakeFirst();
  // No note has a newer change, so the failed note still has the sequence of its last attempt.
  return failedFile && (await listNotesChangedSince(database, failedFile.sequence - 1, 1))[0];
}

export async function findFileId(database: AccountDatabase, noteId: string): Promise<string | null> {
  const file = await database
    .selectFrom('backupFiles')
    .select('fileId')
    .where('noteId', '=', noteId)
    .executeTakeFirst();
  return file?.fileId ?? null;
}

/** Returns the first file name for the note's title that no other note has. */
export async function allocateFileName(database: AccountDatabase, { id, title }: Note): Promise<string> {
  const similarFiles = await database
    .selectFrom('backupFiles')
    .select('foldedName')
    .where('foldedName', '^@', foldFileName(createFileStem(title)))
    .where('noteId', '!=', id)
    .$narrowType<{ foldedName: string }>()
    .execute();
  return createFileNameAllocator(similarFiles.map(({ foldedName }) => foldedName))(title);
}

/** Stores the result of an attempt and advances the queue, unless its grant was disconnected meanwhile. */
export function recordAttempt(
  database: AccountDatabase,
  file: Insertable<BackupTables['backupFiles']>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('backups')
      .set((eb) => ({ sequence: eb.fn('greatest', ['sequence', eb.val(file.sequence)]) }))
      .where('grantId', '=', file.grantId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await transaction
        .insertInto('backupFiles')
        .values(file)
        .onConflict((conflict) => conflict.column('noteId').doUpdateSet(file))
        .execute();
    }
  });
}

export async function countFailedNotes(database: AccountDatabase): Promise<number> {
  const { count } = await database
    .selectFrom('backupFiles')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('retryAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(count);
}
