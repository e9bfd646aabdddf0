import { getDevDatabaseUrl } from '@planner/dev-server/dev-data';
import { reservePort } from '@planner/dev-server/reserve-port';
import { getDatabaseUrl } from '@planner/server/database/open-database';
import { spawnSync } from 'node:child_process';

function checkPrerequisites(databaseUrl) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return spawnSync(process.execPath, ['dev/check-prerequisites.js'], { env, encoding: 'utf8' });
}

test('a usable PostgreSQL passes silently', () => {
  expect(checkPrerequisites(getDevDatabaseUrl())).toMatchObject({ status: 0, stdout: '', stderr: '' });
});

test('an unreachable PostgreSQL gets one message with the fix', async () => {
  const { port, releasePort } = await reservePort();
  await releasePort();

  expect(checkPrerequisites(`postgres://user:secret@127.0.0.1:${port}/postgres`)).toMatchObject({
    status: 1,
    stderr: `Cannot reach PostgreSQL at 127.0.0.1:${port} (ECONNREFUSED). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/postgres.\n`,
  });
});

test("a refused connection quotes PostgreSQL's reason", () => {
  const { stderr } = checkPrerequisites(getDatabaseUrl(getDevDatabaseUrl(), 'planner_missing'));

  expect(stderr).toMatch(/refused the connection: .*planner_missing/);
});

test('a malformed DATABASE_URL is named', () => {
  expect(checkPrerequisites('localhost:5432').stderr).toContain('DATABASE_URL is not a PostgreSQL address');
});
