import websocket from '@fastify/websocket';
import { pullEndpoint, pushEndpoint, SIGNALS_PATH } from '@planner/core/api/sync-endpoints';
import type { FastifyInstance } from 'fastify';
import { getSession } from '../auth/require-sessions.ts';
import { limitRate } from '../http/limit-rate.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { createPushLimiter } from './create-push-limiter.ts';
import { forwardSignals } from './forward-signals.ts';
import { handlePush } from './handle-push.ts';
import { purgeTrash, purgeTrashJob } from './purge-trash.ts';
import { readPullPage } from './read-pull-page.ts';

// One op holds up to two 2 MB texts, and JSON escapes a byte to at most six.
const MAX_PUSH_BYTES = 26 * 1024 * 1024;
// Devices send no messages.
const MAX_SOCKET_MESSAGE_BYTES = 128;

export async function registerSync(app: FastifyInstance, context: ServerContext): Promise<void> {
  context.jobs.register(purgeTrashJob, ({ accountId }) => purgeTrash(context, accountId));

  const pushLimiter = createPushLimiter();
  registerEndpoint(
    app,
    pushEndpoint,
    ({ session, input, request }) => pushLimiter.runPush(request, () => handlePush(context, session, input)),
    {
      ...limitRate(600),
      bodyLimit: MAX_PUSH_BYTES,
      // A refusal at this stage saves parsing the body.
      preParsing(request, _reply, payload, done) {
        pushLimiter.assertCapacity(request);
        done(null, payload);
      },
    },
  );
  registerEndpoint(
    app,
    pullEndpoint,
    ({ session, input }) =>
      context.accountDatabases.withDatabase(session.accountId, (database) => readPullPage(database, input)),
    limitRate(1200),
  );

  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  app.get(SIGNALS_PATH, { ...limitRate(120), websocket: true }, (socket, request) =>
    forwardSignals(context, getSession(request), socket),
  );
}
