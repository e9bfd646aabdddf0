import type { BackupTarget } from './backup-target.ts';
import { createGoogleDriveTarget } from './create-google-drive-target.ts';

export interface BackupDependencies {
  createBackupTarget: (authorizedFetch: typeof fetch) => BackupTarget;
}

export function createBackupDependencies(): BackupDependencies {
  return { createBackupTarget: createGoogleDriveTarget };
}
