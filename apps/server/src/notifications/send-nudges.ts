import { DAY_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import { listPushDevices } from './push-devices.ts';
import { sendPush } from './send-push.ts';

/** `sessionId` is the session that made the change. */
const nudgeSchema = type({ accountId: 'string', sessionId: 'string' });

export const sendNudgesJob = defineJob({
  name: 'send-nudges',
  data: nudgeSchema,
  queueOptions: { retryLimit: 3 },
});

/** Wakes the account's other phones to sync and reschedule their reminders. Browsers allow no silent push. */
export async function sendNudges(
  context: ServerContext,
  { accountId, sessionId }: typeof nudgeSchema.infer,
): Promise<void> {
  const devices = await listPushDevices(context, accountId);
  await Promise.all(
    devices
      .filter((device) => device.sessionId !== sessionId && device.target.platform !== 'web')
      .map((device) => sendPush(context, device, { alert: null, lifetimeMs: DAY_MS })),
  );
}
