import type { PushRequest, PushResult } from '@planner/core/api/sync-endpoints';
import type { ActiveSession } from '../auth/sessions.ts';
import type { ServerContext } from '../server-context.ts';
import { assertChangesAllowed } from '../subscriptions/assert-changes-allowed.ts';
import { announcePush } from './announce-push.ts';
import { applyPush } from './apply-push.ts';
import { runSyncTransaction } from './checkpoints.ts';
import { parsePush } from './parse-push.ts';

export async function handlePush(
  context: ServerContext,
  session: ActiveSession,
  request: PushRequest,
): Promise<PushResult> {
  const changeTimes = request.ops.filter((op) => op.entity !== 'settings').map((op) => op.createdAt);
  await assertChangesAllowed(context, session.accountId, changeTimes);
  // Parsing comes before the account's queue, so it overlaps with the commit of the previous batch.
  const parsedPush = parsePush(request);
  const push = await context.accountDatabases.withDatabase(session.accountId, (database) =>
    runSyncTransaction(database, (transaction) => applyPush(transaction, parsedPush, context.clock.getNow())),
  );
  // When this throws, the device repeats the push, which applies nothing and announces the same rows.
  await announcePush(context, session, push);
  return push.result;
}
