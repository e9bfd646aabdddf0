import {
  getWebPushKeyEndpoint,
  registerPushDeviceEndpoint,
  unregisterPushDeviceEndpoint,
} from '@planner/core/api/notification-endpoints';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint, registerPublicEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { deletePushDevice, savePushDevice } from './push-devices.ts';
import { sendNudges, sendNudgesJob } from './send-nudges.ts';
import { checkPushReceipt, checkPushReceiptJob } from './send-push.ts';
import { sendSummary, sendSummaryJob } from './send-summary.ts';
import {
  enqueueSummaries,
  enqueueSummariesJob,
  updateSummarySchedule,
  updateSummaryScheduleJob,
} from './summary-schedules.ts';

export function registerNotifications(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, getWebPushKeyEndpoint, () => ({ publicKey: context.webPushPublicKey }));

  registerEndpoint(app, registerPushDeviceEndpoint, async ({ session, input }) => ({
    deviceId: await savePushDevice(context, session, input),
  }));

  registerPublicEndpoint(app, unregisterPushDeviceEndpoint, async ({ input }) => {
    await deletePushDevice(context, input.deviceId);
    return {};
  });

  context.jobs.register(updateSummaryScheduleJob, ({ accountId }) =>
    updateSummarySchedule(context, accountId),
  );
  context.jobs.register(enqueueSummariesJob, () => enqueueSummaries(context));
  context.jobs.register(sendSummaryJob, (request) => sendSummary(context, request));
  context.jobs.register(sendNudgesJob, (nudge) => sendNudges(context, nudge));
  context.jobs.register(checkPushReceiptJob, (check) => checkPushReceipt(context, check));
}
