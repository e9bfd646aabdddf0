import { type } from 'arktype';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';

export const deleteExpiredAuthRowsJob = defineJob({
  name: 'delete-expired-auth-rows',
  data: type({}),
  cron: '0 * * * *',
});

export async function deleteExpiredAuthRows({ controlDatabase, clock }: ServerContext): Promise<void> {
  for (const table of ['sessions', 'signInFlows', 'signInCodes', 'signInNonces'] as const) {
    await controlDatabase.deleteFrom(table).where('expiresAt', '<=', clock.getNow()).execute();
  }
}
