import type { Clock } from '@planner/core/time/clock';
import { readConfig } from '@planner/server/config/read-config';
import { createCredentialCipher } from '@planner/server/crypto/credential-cipher';
import {
  createDatabaseDependencies,
  databaseConfigSchema,
} from '@planner/server/database/database-dependencies';
import type { ServerDependencies } from '@planner/server/server-dependencies';
import { createFakes } from './create-fakes.ts';
import { getDataDirectory, type DevDataLocation } from './dev-data.ts';
import type { DevRoutes } from './dev-environment.ts';

// Constant, so that the fakes' stored credentials are still readable after a restart.
const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'dev');

interface DevOptions extends DevDataLocation {
  /** The host name that browsers and phones use. */
  publicHost: string;
  port: number;
  webOrigins: string[];
  webDirectory?: string;
  clock: Clock;
}

export interface DevDependencies extends ServerDependencies {
  devRoutes: DevRoutes[];
}

export async function createDevDependencies(options: DevOptions): Promise<DevDependencies> {
  const { databaseUrl, databaseName, publicHost, port, webOrigins, webDirectory, clock } = options;
  const databaseConfig = readConfig(databaseConfigSchema, {
    DATABASE_URL: databaseUrl,
    DATABASE_NAME: databaseName,
    ACCOUNT_CLUSTER_URLS: process.env.ACCOUNT_CLUSTER_URLS,
    MAX_ACCOUNT_CONNECTIONS: process.env.MAX_ACCOUNT_CONNECTIONS,
  });
  const publicUrl = `http://${publicHost}:${port}`;
  const devRoutes: DevRoutes[] = [];
  const fakes = await createFakes({
    publicUrl,
    loopbackUrl: `http://127.0.0.1:${port}`,
    clock,
    dataDirectory: getDataDirectory(databaseName),
    addRoutes: (routes) => devRoutes.push(routes),
  });
  return {
    publicUrl,
    webOrigins: webDirectory === undefined ? webOrigins : [publicUrl, ...webOrigins],
    webDirectory,
    clock,
    log: { level: 'warn', stream: process.stderr },
    reportError: (error, source) => console.error(`Unexpected error in ${source}:`, error),
    credentialCipher: createCredentialCipher(DEV_ENCRYPTION_KEY),
    ...createDatabaseDependencies(databaseConfig),
    ...fakes,
    devRoutes,
  };
}
