import type { Subscription } from '@planner/core/subscriptions/subscription';
import type { FastifyBaseLogger } from 'fastify';
import { SESSIONS_TOPIC, type ActiveSession } from './auth/sessions.ts';
import { createAccountDatabases, type AccountDatabases } from './database/account-databases.ts';
import type { ControlDatabase } from './database/control-tables.ts';
import { openControlDatabase } from './database/open-control-database.ts';
import { getDatabaseUrl } from './database/open-database.ts';
import { createJobQueue, type JobQueue } from './jobs/job-queue.ts';
import type { ReportError } from './logging/report-error.ts';
import type { ServerDependencies } from './server-dependencies.ts';
import { createAccountSignals, type AccountSignals } from './signals/account-signals.ts';
import { createControlCache, type ControlCache } from './signals/create-control-cache.ts';

/** The first argument of the server's functions: its dependencies and the services built on them. */
export interface ServerContext extends ServerDependencies {
  controlDatabase: ControlDatabase;
  accountDatabases: AccountDatabases;
  jobs: JobQueue;
  signals: AccountSignals;
  sessionCache: ControlCache<ActiveSession | undefined>;
  subscriptionCache: ControlCache<Subscription>;
  /** Logs an unexpected error and passes it to the injected `reportError`. */
  reportError: ReportError;
}

export async function openServerContext(
  dependencies: ServerDependencies,
  logger: FastifyBaseLogger,
): Promise<ServerContext> {
  function reportError(error: unknown, source: string): void {
    logger.error({ err: error, source }, 'Unexpected error');
    dependencies.reportError?.(error, source);
  }

  const { postgres, clock, jobClock } = dependencies;
  const connectionString = getDatabaseUrl(postgres.url, postgres.databaseName);
  const controlDatabase = await openControlDatabase(postgres);
  const signals = createAccountSignals({ connectionString, controlDatabase, reportError });
  return {
    ...dependencies,
    controlDatabase,
    accountDatabases: createAccountDatabases(postgres, controlDatabase),
    jobs: createJobQueue({ connectionString, clock, jobClock, reportError }),
    signals,
    sessionCache: createControlCache(signals, SESSIONS_TOPIC),
    subscriptionCache: createControlCache(signals, 'subscription'),
    reportError,
  };
}

export async function closeServerContext(context: ServerContext): Promise<void> {
  // Running jobs use the other services.
  await context.jobs.stop();
  await context.signals.stop();
  await context.accountDatabases.close();
  await context.controlDatabase.destroy();
}
