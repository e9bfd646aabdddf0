import { systemClock } from '@planner/core/time/clock';
import { authConfigSchema, createAuthDependencies } from './auth/auth-dependencies.ts';
import { calendarConfigSchema, createCalendarDependencies } from './calendars/calendar-dependencies.ts';
import { closeOnSignal } from './close-on-signal.ts';
import { ConfigError, readConfig } from './config/read-config.ts';
import { createServer } from './create-server.ts';
import { createCryptoDependencies, cryptoConfigSchema } from './crypto/crypto-dependencies.ts';
import { createDatabaseDependencies, databaseConfigSchema } from './database/database-dependencies.ts';
import { createHttpDependencies, httpConfigSchema } from './http/http-dependencies.ts';
import { createOAuthDependencies, oauthConfigSchema } from './oauth/oauth-dependencies.ts';
import {
  createSubscriptionDependencies,
  subscriptionConfigSchema,
} from './subscriptions/subscription-dependencies.ts';

const configSchema = httpConfigSchema
  .and(databaseConfigSchema)
  .and(cryptoConfigSchema)
  .and(authConfigSchema)
  .and(subscriptionConfigSchema)
  .and(oauthConfigSchema)
  .and(calendarConfigSchema);

try {
  const config = readConfig(configSchema, process.env);
  const { app } = await createServer({
    clock: systemClock,
    log: { level: config.LOG_LEVEL, stream: process.stdout },
    ...createHttpDependencies(config),
    ...createDatabaseDependencies(config),
    ...createCryptoDependencies(config),
    ...createAuthDependencies(config),
    ...createSubscriptionDependencies(config),
    ...createOAuthDependencies(config),
    ...createCalendarDependencies(config),
  });
  await app.listen({ host: config.HOST, port: config.PORT });
  closeOnSignal(app);
} catch (error) {
  if (!(error instanceof ConfigError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
