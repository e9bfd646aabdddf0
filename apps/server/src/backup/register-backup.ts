import {
  connectBackupEndpoint,
  disconnectBackupEndpoint,
  getBackupEndpoint,
} from '@planner/core/api/backup-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { retryBackupJob, runBackupJob, scheduleBackup } from './backup-jobs.ts';
import { connectBackup, describeBackup, disconnectBackup } from './manage-backup.ts';
import { runBackup } from './run-backup.ts';

export function registerBackup(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, getBackupEndpoint, async ({ session }) => ({
    backup: await context.accountDatabases.withDatabase(session.accountId, describeBackup),
  }));

  registerEndpoint(
    app,
    connectBackupEndpoint,
    async ({ session, input }) => {
      await connectBackup(context, session, input);
      return {};
    },
    { config: { rateLimit: { max: 10, timeWindow: MINUTE_MS } } },
  );

  registerEndpoint(app, disconnectBackupEndpoint, async ({ session }) => {
    await disconnectBackup(context, session.accountId);
    return {};
  });

  context.jobs.register(runBackupJob, ({ accountId }) => runBackup(context, accountId));
  context.jobs.register(retryBackupJob, ({ accountId }) => scheduleBackup(context, accountId));
}
