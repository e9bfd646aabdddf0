import { registerPushDeviceEndpoint } from '@planner/core/api/notification-endpoints';
import { updateSettings } from '@planner/core/settings/update-settings';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { MINUTE_MS } from '@planner/core/time/durations';
import { enqueueSummariesJob } from '@planner/server/notifications/summary-schedules';
import { randomUUID } from 'node:crypto';
import { createSyncClient } from '../sync/create-sync-client.ts';
import { createPhoneTarget } from './push-targets.ts';

const DEVICE_PREFERENCES = {
  locale: 'en-US',
  uses24HourClock: true,
  hasLocalSummary: false,
  localSummaryDate: null,
};

/** Runs the summary's cron job at `now` on each of `servers` at once. */
export async function runSummaryCron(now, ...servers) {
  servers[0].clock.setNow(now);
  await Promise.all(servers.map((server) => server.runJob(enqueueSummariesJob)));
}

/** Returns a new account whose settings have synced from `client`. */
export async function startAccount(server, { timeZone = 'UTC', settings = {} } = {}) {
  const accountName = randomUUID();
  const user = await server.signIn({ accountName });
  const client = { ...(await createSyncClient(server, user, { timeZone })), clock: server.clock };

  /** Uploads the client's changes and runs the jobs that they cause. */
  async function uploadChanges() {
    await syncChanges(client);
    await server.runJobs();
    server.clock.advanceTime(MINUTE_MS);
    await server.runJobs();
  }

  /** Registers a device, in a new session unless `api` is given. */
  async function addDevice({
    api = undefined,
    target = createPhoneTarget(randomUUID()),
    ...preferences
  } = {}) {
    api ??= (await server.signIn({ accountName })).api;
    const { deviceId } = await api.call(registerPushDeviceEndpoint, {
      ...DEVICE_PREFERENCES,
      target,
      ...preferences,
    });
    const listPushes = () =>
      server.dependencies.notificationSender.pushes.filter(
        ({ address }) => address === (target.token ?? target.endpoint),
      );
    return {
      api,
      deviceId,
      target,
      listSummaries: () => listPushes().flatMap(({ alert }) => alert ?? []),
      countNudges: () => listPushes().filter(({ alert }) => alert === null).length,
    };
  }

  await updateSettings(client, settings);
  await uploadChanges();
  return { accountId: user.accountId, accountName, client, uploadChanges, addDevice };
}
