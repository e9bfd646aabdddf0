import { type } from 'arktype';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import { updatePurchase } from './update-purchase.ts';

/** Finds the purchases whose renewal or expiry notification never arrived. */
export const enqueuePurchaseRefreshesJob = defineJob({
  name: 'enqueue-purchase-refreshes',
  data: type({}),
  cron: '20 * * * *',
});

export const refreshOverduePurchasesJob = defineJob({
  name: 'refresh-overdue-purchases',
  data: type({ accountId: 'string.uuid' }),
  // The next hour's run is the retry.
  queueOptions: { retryLimit: 0 },
});

function selectOverduePurchases({ controlDatabase, clock }: ServerContext) {
  return controlDatabase
    .selectFrom('purchases')
    .where('state', '<>', 'expired')
    .where('expiresAt', '<=', clock.getNow());
}

export async function enqueuePurchaseRefreshes(context: ServerContext): Promise<void> {
  const accounts = await selectOverduePurchases(context).select('accountId').distinct().execute();
  await context.jobs.enqueueForAccounts(refreshOverduePurchasesJob, accounts);
}

export async function refreshOverduePurchases(context: ServerContext, accountId: string): Promise<void> {
  const keys = await selectOverduePurchases(context)
    .select(['store', 'purchaseId'])
    .where('accountId', '=', accountId)
    .execute();
  for (const key of keys) {
    await updatePurchase(context, key);
  }
}
