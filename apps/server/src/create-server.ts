import type { FastifyInstance } from 'fastify';
import { registerAccounts } from './accounts/register-accounts.ts';
import { registerAuth } from './auth/register-auth.ts';
import { requireSessions } from './auth/require-sessions.ts';
import { registerBackup } from './backup/register-backup.ts';
import { registerCalendars } from './calendars/register-calendars.ts';
import { createHttpApp } from './http/create-http-app.ts';
import { registerErrorHandlers } from './http/register-error-handlers.ts';
import { registerHealthCheck } from './http/register-health-check.ts';
import { registerWebClient } from './http/register-web-client.ts';
import { registerImport } from './import/register-import.ts';
import { registerNotifications } from './notifications/register-notifications.ts';
import { registerOAuth } from './oauth/register-oauth.ts';
import { closeServerContext, openServerContext, type ServerContext } from './server-context.ts';
import type { ServerDependencies } from './server-dependencies.ts';
import { registerSubscriptions } from './subscriptions/register-subscriptions.ts';
import { registerSync } from './sync/register-sync.ts';

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

/** Each feature registers its routes and jobs. */
async function registerFeatures(app: FastifyInstance, context: ServerContext): Promise<void> {
  await registerWebClient(app, context);
  registerHealthCheck(app, context);
  await registerAuth(app, context);
  registerAccounts(app, context);
  await registerSync(app, context);
  registerSubscriptions(app, context);
  registerOAuth(app, context);
  registerCalendars(app, context);
  registerNotifications(app, context);
  registerBackup(app, context);
  registerImport(app, context);
}

/** Migrates the control database and starts the job workers. The caller calls `app.listen` and `app.close`. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const app = await createHttpApp(dependencies);
  const context = await openServerContext(dependencies, app.log);
  app.addHook('onClose', () => closeServerContext(context));
  try {
    registerErrorHandlers(app, context);
    requireSessions(app, context);
    await registerFeatures(app, context);
    await context.signals.start();
    await context.jobs.start();
  } catch (error) {
    await app.close();
    throw error;
  }
  return { app, context };
}
