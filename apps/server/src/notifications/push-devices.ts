import { pushTargetSchema, type PushDeviceInput } from '@planner/core/api/notification-endpoints';
import type { ActiveSession } from '../auth/sessions.ts';
import { hashToken } from '../crypto/tokens.ts';
import { HttpError } from '../http/http-error.ts';
import type { ServerContext } from '../server-context.ts';
import { isPushServiceUrl } from './is-push-service-url.ts';

/** Returns the device's id. A session has one address, and an address belongs to its latest session. */
export async function savePushDevice(
  { controlDatabase, credentialCipher }: ServerContext,
  { id: sessionId, accountId }: ActiveSession,
  { target, ...preferences }: PushDeviceInput,
): Promise<string> {
  if (target.platform === 'web' && !isPushServiceUrl(target.endpoint)) {
    throw new HttpError(422, 'unknownPushService', 'target.endpoint must be the URL of a known push service');
  }
  const addressHash = hashToken(target.platform === 'web' ? target.endpoint : target.token);
  const values = { ...preferences, encryptedTarget: credentialCipher.encrypt(JSON.stringify(target)) };
  await controlDatabase
    .deleteFrom('pushDevices')
    .where((eb) =>
      eb.or([
        eb('sessionId', '=', sessionId).and('addressHash', '!=', addressHash),
        eb('sessionId', '!=', sessionId).and('addressHash', '=', addressHash),
      ]),
    )
    .execute();
  const { id } = await controlDatabase
    .insertInto('pushDevices')
    .values({ accountId, sessionId, addressHash, ...values })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(values))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deletePushDevice({ controlDatabase }: ServerContext, deviceId: string): Promise<void> {
  await controlDatabase.deleteFrom('pushDevices').where('id', '=', deviceId).execute();
}

/** Returns the account's devices whose session has not expired. */
export async function listPushDevices(
  { controlDatabase, credentialCipher, clock }: ServerContext,
  accountId: string,
) {
  const rows = await controlDatabase
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .selectAll('pushDevices')
    .where('pushDevices.accountId', '=', accountId)
    .where('sessions.expiresAt', '>', clock.getNow())
    .execute();
  return rows.map(({ encryptedTarget, ...device }) => ({
    ...device,
    target: pushTargetSchema.assert(JSON.parse(credentialCipher.decrypt(encryptedTarget))),
  }));
}

export type PushDevice = Awaited<ReturnType<typeof listPushDevices>>[number];
