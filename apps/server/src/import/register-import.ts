import { TodoistRequestError } from '@doist/todoist-sdk';
import { readTodoistAccountEndpoint, type TodoistTask } from '@planner/core/api/import-endpoints';
import type { OAuthResponse } from '@planner/core/api/oauth-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import type { FastifyInstance } from 'fastify';
import type { ActiveSession } from '../auth/sessions.ts';
import { HttpError } from '../http/http-error.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { defineJob } from '../jobs/define-job.ts';
import { createAuthorizedFetch } from '../oauth/create-authorized-fetch.ts';
import { grantReferenceSchema } from '../oauth/grants.ts';
import { completeOAuthFlow } from '../oauth/oauth-flow.ts';
import { releaseGrant } from '../oauth/revoke-grants.ts';
import type { ServerContext } from '../server-context.ts';

const MAX_GRANT_LIFETIME_MS = 15 * MINUTE_MS;

/** Releases the grant of a request whose process ended while it was reading. */
const releaseImportGrantJob = defineJob({ name: 'release-import-grant', data: grantReferenceSchema });

async function readTodoistTasks(
  context: ServerContext,
  session: ActiveSession,
  response: OAuthResponse,
): Promise<TodoistTask[]> {
  const { grantId } = await completeOAuthFlow(context, session, response, ['todoist']);
  const reference = { accountId: session.accountId, grantId };
  try {
    await context.jobs.enqueue(releaseImportGrantJob, reference, { delayMs: MAX_GRANT_LIFETIME_MS });
    return await context.fetchTodoistTasks(createAuthorizedFetch(context, reference));
  } catch (error) {
    throw error instanceof TodoistRequestError
      ? new HttpError(422, 'todoistFailed', 'Todoist didn’t send your tasks. Try again in a few minutes.')
      : error;
  } finally {
    await releaseGrant(context, reference);
  }
}

export function registerImport(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(
    app,
    readTodoistAccountEndpoint,
    async ({ session, input }) => ({ tasks: await readTodoistTasks(context, session, input) }),
    { config: { rateLimit: { max: 10, timeWindow: MINUTE_MS } } },
  );

  context.jobs.register(releaseImportGrantJob, (reference) => releaseGrant(context, reference));
}
