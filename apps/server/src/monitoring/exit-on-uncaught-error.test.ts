import { spawnSync } from 'node:child_process';

test('an unhandled rejection ends the process and is printed without its message', () => {
  const script = `
    import { exitOnUncaughtError } from '@planner/server/monitoring/exit-on-uncaught-error';
    exitOnUncaughtError(null);
    Promise.reject(new TypeError('secret'));
  `;

  const { status, stderr } = spawnSync(process.execPath, ['--eval', script], { encoding: 'utf8' });

  expect(status).toBe(1);
  expect(stderr).toMatch(/^TypeError: Message removed/);
  expect(stderr).not.toContain('secret');
});
