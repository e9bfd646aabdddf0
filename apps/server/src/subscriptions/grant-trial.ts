import { TRIAL_DAYS } from '@planner/core/subscriptions/subscription';
import { DAY_MS } from '@planner/core/time/durations';
import type { ServerContext } from '../server-context.ts';
import { getSubscription } from './get-subscription.ts';

/** Does nothing for an account that has had a trial or a purchase. */
export async function grantTrial(context: ServerContext, accountId: string): Promise<void> {
  if ((await getSubscription(context, accountId)).state !== 'none') {
    return;
  }
  await context.controlDatabase
    .insertInto('trials')
    .values({ accountId, expiresAt: new Date(context.clock.getNow().getTime() + TRIAL_DAYS * DAY_MS) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await context.signals.publish(accountId, 'subscription');
}
