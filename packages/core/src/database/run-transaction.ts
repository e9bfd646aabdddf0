import type { CoreContext } from '../core-context.ts';

/**
 * Runs `work` in one transaction, or inside the current one when `context` already has one.
 * `work` must use the context it receives: a query through the outer context waits for the commit.
 */
export function runTransaction<Context extends CoreContext, Result>(
  context: Context,
  work: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.database.isTransaction) {
    return work(context);
  }
  return context.database.transaction().execute((database) => work({ ...context, database }));
}
