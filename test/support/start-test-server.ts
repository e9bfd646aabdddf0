import { createApiClient } from '@planner/core/api/create-api-client';
import { createDevDependencies } from '@planner/dev-server/create-dev-dependencies';
import { createDevServer } from '@planner/dev-server/create-dev-server';
import { deleteDevData, getDevDatabaseUrl } from '@planner/dev-server/dev-data';
import { reservePort } from '@planner/dev-server/reserve-port';
import { Mutex } from 'async-mutex';
import { TestClock } from 'pg-boss';
import { createTestClock } from './create-test-clock.ts';
import { createTestDatabaseName } from './create-test-database-name.ts';
import { signIn } from './sign-in.ts';

export const TEST_WEB_ORIGIN = 'http://localhost:8081';

/**
 * Starts the real server with the dev fakes, on an ephemeral loopback port and its own databases. Job workers
 * do not poll and cron schedules do not fire: a test calls `runJobs` or `runJob`.
 *
 * - `overrides` replaces dependencies, and `postgres` single PostgresOptions.
 * - `extendServer({ app, context })` runs before the server listens, to add routes.
 */
export async function startTestServer({
  now = undefined,
  overrides = {},
  postgres = {},
  extendServer = undefined,
} = {}) {
  const clock = overrides.clock ?? createTestClock(now);
  const jobClock = new TestClock(clock.getNow());
  // TestClock refuses concurrent calls.
  const jobClockMutex = new Mutex();
  const dataLocation = {
    databaseUrl: postgres.url ?? getDevDatabaseUrl(),
    databaseName: createTestDatabaseName(),
  };
  const logLines = [];
  const reportedErrors = [];
  const apps = [];

  const firstReservation = await reservePort();
  const devDependencies = await createDevDependencies({
    ...dataLocation,
    publicHost: '127.0.0.1',
    port: firstReservation.port,
    webOrigins: [TEST_WEB_ORIGIN],
    clock,
  });
  const dependencies = {
    ...devDependencies,
    postgres: { ...devDependencies.postgres, maxAccountConnections: 5, ...postgres },
    jobClock,
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    reportError(error, source) {
      reportedErrors.push({ error, source });
      devDependencies.reportError(error, source);
    },
    ...overrides,
  };

  async function listen({ port, releasePort }) {
    const server = await createDevServer(dependencies);
    apps.push(server.app);
    await extendServer?.(server);
    await server.app.ready();
    await releasePort();
    await server.app.listen({ host: '127.0.0.1', port });
    return server;
  }

  async function close() {
    await Promise.all(apps.map((app) => app.close()));
    await deleteDevData(dataLocation);
  }

  async function startInstance(reservation) {
    const url = `http://127.0.0.1:${reservation.port}`;
    const instance = {
      ...(await listen(reservation)),
      url,
      clock,
      dependencies,
      logLines,
      reportedErrors,
      /** A client without a session. */
      publicApi: createApiClient({ baseUrl: url, fetch, token: null }),
      /** Returns `{ accountId, token, api }`. The same `accountName` twice gives one account two sessions. */
      signIn: (options = {}) => signIn(url, options),
      /** Runs the jobs that are due at the time of `clock`. */
      async runJobs() {
        await jobClockMutex.runExclusive(() => jobClock.setTime(clock.getNow()));
        await instance.context.jobs.drain();
      },
      /** Enqueues one job, as its cron schedule would, and runs the jobs that are due. */
      async runJob(job, data = {}) {
        await instance.context.jobs.enqueue(job, data, { delayMs: 0 });
        await instance.runJobs();
      },
      /** Starts another server on the same databases, clock and fakes. */
      startSecondServer: async () => startInstance(await reservePort()),
      /** Stops this server and keeps its databases. */
      stop: () => instance.app.close(),
      /** Starts this server again on the same port, after stopping it if it runs. */
      async restart() {
        await instance.stop();
        Object.assign(instance, await listen(await reservePort(reservation.port)));
      },
      /** Stops every server and drops the databases. */
      close,
    };
    return instance;
  }

  try {
    return await startInstance(firstReservation);
  } catch (error) {
    await close();
    throw error;
  }
}
