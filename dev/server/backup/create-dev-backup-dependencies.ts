import { join } from 'node:path';
import { fetchDevUserEmail } from '../calendars/create-dev-oauth-dependencies.ts';
import type { DevEnvironment } from '../dev-environment.ts';
import { createDirectoryTarget } from './create-directory-target.ts';

export function createDevBackupDependencies(environment: DevEnvironment) {
  const fakeDriveDirectory = join(environment.dataDirectory, 'drive');
  return {
    fakeDriveDirectory,
    createBackupTarget: (authorizedFetch: typeof fetch) =>
      createDirectoryTarget(fakeDriveDirectory, () => fetchDevUserEmail(environment, authorizedFetch)),
  };
}
