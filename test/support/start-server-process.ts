import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { createTestDatabaseName } from './create-test-database-name.ts';
import { signIn } from './sign-in.ts';

/**
 * Runs the dev server as a child process on loopback. It imports no server code and resolves paths from the
 * repository root, so it works under Jest, Playwright and Vitest. To restart a server, pass the `port` and
 * `databaseName` of the stopped one. `now` is the time at which the server's clock starts.
 */
export async function startServerProcess({
  port = 0,
  databaseName = createTestDatabaseName(),
  webOrigins = [],
  webDirectory = undefined,
  now = undefined,
  environment = {},
} = {}) {
  const env = { ...process.env, ...environment };
  const databaseFlag = `--database-name=${databaseName}`;
  const flags = [
    databaseFlag,
    `--port=${port}`,
    ...webOrigins.map((origin) => `--web-origin=${origin}`),
    ...(webDirectory === undefined ? [] : [`--web-directory=${webDirectory}`]),
    ...(now === undefined ? [] : [`--now=${now}`]),
  ];
  const child = fork('dev/server/main.ts', flags, { env, execArgv: [] });
  const exit = once(child, 'exit');
  const address = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The dev server exited with code ${exitCode}`)));
  });
  const url = `http://127.0.0.1:${address.port}`;

  /** Ends the process, keeps its databases, and returns the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return {
    url,
    port: address.port,
    databaseName,
    processId: child.pid,
    signIn: (options = {}) => signIn(url, options),
    stop,
    /** Ends the process and drops its databases. */
    async close() {
      await stop('SIGKILL');
      await promisify(execFile)(process.execPath, ['dev/server/reset.ts', databaseFlag], { env });
    },
  };
}
