import { MINUTE_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import type { PushMessage } from './notification-sender.ts';
import { deletePushDevice, type PushDevice } from './push-devices.ts';

// Expo advises checking a receipt after 15 minutes.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const MAX_RECEIPT_CHECK_COUNT = 4;

const receiptCheckSchema = type({
  accountId: 'string',
  deviceId: 'string',
  receiptId: 'string',
  checkNumber: 'number',
});
type ReceiptCheck = typeof receiptCheckSchema.infer;

export const checkPushReceiptJob = defineJob({
  name: 'check-push-receipt',
  data: receiptCheckSchema,
  // The next push to an unregistered token has another receipt.
  queueOptions: { retryLimit: 0 },
});

function enqueueReceiptCheck({ jobs }: ServerContext, check: ReceiptCheck): Promise<void> {
  return jobs.enqueue(checkPushReceiptJob, check, { delayMs: RECEIPT_DELAY_MS });
}

/** Deletes the device when the push service reports it unregistered, now or in its receipt. */
export async function sendPush(
  context: ServerContext,
  device: PushDevice,
  message: PushMessage,
): Promise<void> {
  const { id: deviceId, accountId, target } = device;
  const result = await (target.platform === 'web'
    ? context.notificationSender.sendWebPush(target, message)
    : context.notificationSender.sendExpoPush(target, message));
  if (result.status === 'unregistered') {
    await deletePushDevice(context, deviceId);
  } else if (result.receiptId !== undefined) {
    // Not rethrown, because the caller would send the push again.
    await enqueueReceiptCheck(context, {
      accountId,
      deviceId,
      receiptId: result.receiptId,
      checkNumber: 1,
    }).catch((error: unknown) => context.reportError(error, 'push receipt'));
  }
}

export async function checkPushReceipt(context: ServerContext, check: ReceiptCheck): Promise<void> {
  const status = await context.notificationSender.getExpoReceipt(check.receiptId);
  if (status === 'unregistered') {
    await deletePushDevice(context, check.deviceId);
  } else if (status === 'pending' && check.checkNumber < MAX_RECEIPT_CHECK_COUNT) {
    await enqueueReceiptCheck(context, { ...check, checkNumber: check.checkNumber + 1 });
  }
}
