import { createDevAuthDependencies } from './auth/create-dev-auth-dependencies.ts';
import { createDevBackupDependencies } from './backup/create-dev-backup-dependencies.ts';
import { createDevCalendarDependencies } from './calendars/create-dev-calendar-dependencies.ts';
import { createDevOAuthDependencies } from './calendars/create-dev-oauth-dependencies.ts';
import type { DevEnvironment } from './dev-environment.ts';
import { createDevImportDependencies } from './import/create-dev-import-dependencies.ts';
import { createDevNotificationDependencies } from './notifications/create-dev-notification-dependencies.ts';
import { createDevSubscriptionDependencies } from './subscriptions/create-dev-subscription-dependencies.ts';

/** Returns a stand-in for each external service. Tests reach them through `server.dependencies`. */
export async function createFakes(environment: DevEnvironment) {
  return {
    ...(await createDevAuthDependencies(environment)),
    ...createDevSubscriptionDependencies(environment),
    ...createDevOAuthDependencies(environment),
    ...createDevCalendarDependencies(environment),
    ...createDevNotificationDependencies(environment),
    ...createDevBackupDependencies(environment),
    ...createDevImportDependencies(environment),
  };
}
