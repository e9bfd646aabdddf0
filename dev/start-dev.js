import { fork, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { reservePort } from './server/reserve-port.ts';

const API_PORT = 3000;
const METRO_PORT = 8081;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Expo's own variable selects the address on a computer that has several. */
function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
    exitWithMessage('--lan found no network address. Connect this computer to the same network as the phone.')
  );
}

async function assertPortAvailable(port) {
  try {
    const { releasePort } = await reservePort(port);
    await releasePort();
  } catch (error) {
    exitWithMessage(`Port ${port} is not available (${error.code}). Stop the program that uses it.`);
  }
}

function startApi(lanHost) {
  const webHosts = ['localhost', '127.0.0.1', ...(lanHost ? [lanHost] : [])];
  return fork(path.join(import.meta.dirname, 'server/main.ts'), [
    `--port=${API_PORT}`,
    ...(lanHost ? ['--host=0.0.0.0', `--public-host=${lanHost}`] : []),
    ...webHosts.map((host) => `--web-origin=http://${host}:${METRO_PORT}`),
  ]);
}

/** Metro gets the terminal, for its QR code and keyboard commands. */
function startMetro(lanHost) {
  const projectDirectory = path.join(import.meta.dirname, 'mobile');
  const expoPath = createRequire(path.join(projectDirectory, 'package.json')).resolve('expo/bin/cli');
  const hostFlag = lanHost ? '--lan' : '--localhost';
  return spawn(process.execPath, [expoPath, 'start', '--dev-client', hostFlag, `--port=${METRO_PORT}`], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    stdio: 'inherit',
  });
}

const children = [];

function stopChildren() {
  children.forEach((child) => child.kill());
}

/** When one child exits, the other is stopped. */
function superviseChild(child) {
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode;
    stopChildren();
  });
}

const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
const lanHost = values.lan ? getLanHost() : undefined;
await assertPortAvailable(API_PORT);
await assertPortAvailable(METRO_PORT);

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
superviseChild(startApi(lanHost)).once('message', () => {
  console.log(`Web app  http://localhost:${METRO_PORT}`);
  console.log(`Metro    http://${lanHost ?? 'localhost'}:${METRO_PORT}`);
  console.log(`API      http://${lanHost ?? 'localhost'}:${API_PORT}`);
  console.log(
    lanHost
      ? 'Anyone on this network can sign in to the development accounts.\n'
      : 'For a phone on this network, run: npm run dev -- --lan\n',
  );
  superviseChild(startMetro(lanHost));
});
