import { signOutEndpoint } from '@planner/core/api/auth-endpoints';
import { sql } from 'kysely';
import { spawnSync } from 'node:child_process';
import { startServerProcess } from '../support/start-server-process.ts';
import { startTestServer } from '../support/start-test-server.ts';

async function startProcess(options?) {
  const server = await startServerProcess(options);
  onTestFinished(() => server.close());
  return server;
}

test('the production entry point names every missing variable', () => {
  const { status, stderr } = spawnSync(process.execPath, ['apps/server/src/main.ts'], {
    env: {},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual(
    expect.arrayContaining(['PUBLIC_URL', 'DATABASE_URL', 'ENCRYPTION_KEY', 'GOOGLE_CLIENT_ID']),
  );
});

test('the health check needs no session', async () => {
  const server = await startProcess();

  const response = await fetch(`${server.url}/api/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
});

test('SIGTERM ends the process with exit code 0', async () => {
  const server = await startProcess();
  await server.signIn();

  expect(await server.stop('SIGTERM')).toBe(0);
});

test('a killed process restarts with its sessions', async () => {
  const server = await startProcess();
  const { api } = await server.signIn();
  await server.stop('SIGKILL');

  await startProcess({ port: server.port, databaseName: server.databaseName });

  expect(await api.call(signOutEndpoint, {})).toEqual({});
});

test('a request that runs during shutdown finishes and closes its connection', async () => {
  const server = await startTestServer({
    extendServer: ({ app, context }) =>
      app.get('/api/slow', { config: { isPublic: true } }, async () => {
        void app.close();
        await vi.waitUntil(() => !app.server.listening, { timeout: 20_000 });
        return sql`select 1 as value`.execute(context.controlDatabase);
      }),
  });
  onTestFinished(() => server.close());

  const response = await fetch(`${server.url}/api/slow`);

  expect(await response.json()).toEqual({ rows: [{ value: 1 }] });
  expect(response.headers.get('connection')).toBe('close');
});
