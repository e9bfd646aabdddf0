import { type } from 'arktype';
import { defineEndpoint } from './endpoint.ts';
import { oauthResponseSchema } from './oauth-endpoints.ts';

export const BACKUP_DIRECTORY_NAME = 'Daily Planner Notes';

const backupSchema = type({
  /** The address of the drive's owner. */
  email: 'string',
  status: "'running' | 'ok' | 'needsReauth' | 'storageFull' | 'unavailable' | 'notesRefused'",
  /** The last time at which the drive held every note. */
  lastSuccessAt: 'string | null',
  failedNoteCount: 'number',
});
export type Backup = typeof backupSchema.infer;

/** `backup` is null while backup is off. */
export const getBackupEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/backup',
  input: type({}),
  output: type({ backup: backupSchema.or('null') }),
});

/** Redeems a `googleDrive` code, replaces any earlier connection, and starts a backup of all notes. */
export const connectBackupEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/backup/connection',
  input: oauthResponseSchema,
  output: type({}),
});

/** Turns backup off. The files stay in the drive. */
export const disconnectBackupEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/backup/connection',
  input: type({}),
  output: type({}),
});
