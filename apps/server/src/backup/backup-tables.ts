import type { Backup } from '@planner/core/api/backup-endpoints';
import type { Instant } from '@planner/core/time/time-zone';
import type { Generated, Selectable } from 'kysely';

export interface BackupTables {
  /** Has one row while backup is on. */
  backups: {
    grantId: string;
    email: string;
    status: Backup['status'];
    lastSuccessAt: Instant | null;
    directoryId: string | null;
    /** Every note change up to this sync sequence is in the drive, or has a `retryAt` in `backupFiles`. */
    sequence: Generated<number>;
    /** The end of the drive's Retry-After period. */
    pausedUntil: Date | null;
  };
  backupFiles: {
    noteId: string;
    grantId: string;
    /** The note's sync sequence at the last attempt. */
    sequence: number;
    fileId: string | null;
    /** The result of `foldFileName` for the file's name. */
    foldedName: string | null;
    /** Null unless the last attempt failed. */
    retryAt: Date | null;
  };
}

export interface BackupControlTables {
  /** The accounts that have backup on, so that a push needs no query of the account's database. */
  backupAccounts: { accountId: string };
}

export type BackupRow = Selectable<BackupTables['backups']>;
