import { systemClock, type Clock } from '@planner/core/time/clock';
import { closeOnSignal } from '@planner/server/close-on-signal';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createDevDependencies } from './create-dev-dependencies.ts';
import { createDevServer } from './create-dev-server.ts';
import { DEV_DATABASE_NAME, getDevDatabaseUrl } from './dev-data.ts';
import { reservePort } from './reserve-port.ts';

/** Returns a running clock that starts at `startTime`. */
function createOffsetClock(startTime: string): Clock {
  const offsetMs = Date.parse(startTime) - Date.now();
  return { getNow: () => new Date(Date.now() + offsetMs) };
}

const { values } = parseArgs({
  options: {
    host: { type: 'string', default: '127.0.0.1' },
    port: { type: 'string', default: '3000' },
    'public-host': { type: 'string', default: '127.0.0.1' },
    'web-origin': { type: 'string', multiple: true, default: ['http://localhost:8081'] },
    'database-name': { type: 'string', default: DEV_DATABASE_NAME },
    'web-directory': { type: 'string' },
    now: { type: 'string' },
  },
});

const { port, releasePort } = await reservePort(Number(values.port));
const dependencies = await createDevDependencies({
  databaseUrl: getDevDatabaseUrl(),
  databaseName: values['database-name'],
  publicHost: values['public-host'],
  port,
  webOrigins: values['web-origin'],
  webDirectory: values['web-directory'] && path.resolve(values['web-directory']),
  clock: values.now === undefined ? systemClock : createOffsetClock(values.now),
});
const { app } = await createDevServer(dependencies);
await app.ready();
await releasePort();
await app.listen({ host: values.host, port });
closeOnSignal(app);

// A parent that forked this process waits for the message, and its exit stops the server.
process.send?.({ port });
process.on('disconnect', () => void app.close());
process.channel?.unref();
