import { systemClock } from '@planner/core/time/clock';
import { authConfigSchema, createAuthDependencies } from './auth/auth-dependencies.ts';
import { createBackupDependencies } from './backup/backup-dependencies.ts';
import { calendarConfigSchema, createCalendarDependencies } from './calendars/calendar-dependencies.ts';
import { closeOnSignal } from './close-on-signal.ts';
import { ConfigError, readConfig } from './config/read-config.ts';
import { createServer } from './create-server.ts';
import { createCryptoDependencies, cryptoConfigSchema } from './crypto/crypto-dependencies.ts';
import { createDatabaseDependencies, databaseConfigSchema } from './database/database-dependencies.ts';
import { createHttpDependencies, httpConfigSchema } from './http/http-dependencies.ts';
import { createImportDependencies } from './import/import-dependencies.ts';
import { createMonitoring, monitoringConfigSchema } from './monitoring/create-monitoring.ts';
import { exitOnUncaughtError } from './monitoring/exit-on-uncaught-error.ts';
import {
  createNotificationDependencies,
  notificationConfigSchema,
} from './notifications/notification-dependencies.ts';
import { createOAuthDependencies, oauthConfigSchema } from './oauth/oauth-dependencies.ts';
import {
  createSubscriptionDependencies,
  subscriptionConfigSchema,
} from './subscriptions/subscription-dependencies.ts';

// Node's default of 511 overflows when the devices of a stopped process reconnect.
const LISTEN_BACKLOG = 4096;

const configSchema = httpConfigSchema
  .and(databaseConfigSchema)
  .and(cryptoConfigSchema)
  .and(monitoringConfigSchema)
  .and(authConfigSchema)
  .and(subscriptionConfigSchema)
  .and(oauthConfigSchema)
  .and(calendarConfigSchema)
  .and(notificationConfigSchema);

try {
  const config = readConfig(configSchema, process.env);
  const monitoring = await createMonitoring(config);
  const { app } = await createServer({
    clock: systemClock,
    log: { level: config.LOG_LEVEL, stream: process.stdout },
    reportError: monitoring?.reportError,
    ...createHttpDependencies(config),
    ...createDatabaseDependencies(config),
    ...createCryptoDependencies(config),
    ...createAuthDependencies(config),
    ...createSubscriptionDependencies(config),
    ...createOAuthDependencies(config),
    ...createCalendarDependencies(config),
    ...createNotificationDependencies(config),
    ...createBackupDependencies(),
    ...createImportDependencies(),
  });
  await app.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
  closeOnSignal(app);
  exitOnUncaughtError(monitoring);
} catch (error) {
  if (!(error instanceof ConfigError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
