import { type } from 'arktype';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { originSchema, positiveIntegerSchema, sentryDsnSchema } from '../config/config-schemas.ts';
import { ConfigError } from '../config/read-config.ts';

const DEFAULT_WEB_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/dist');

export const httpConfigSchema = type({
  PUBLIC_URL: originSchema,
  WEB_DIRECTORY: type('string').default(DEFAULT_WEB_DIRECTORY),
  'EXPO_PUBLIC_SENTRY_DSN?': sentryDsnSchema,
  'TRUSTED_PROXIES?': 'string',
  HOST: "string = '127.0.0.1'",
  PORT: positiveIntegerSchema.default('3000'),
  LOG_LEVEL: "'error' | 'warn' | 'info' = 'info'",
});

export interface HttpDependencies {
  /** The origin at which browsers and providers reach this server. */
  publicUrl: string;
  /** The origins that serve the web client. */
  webOrigins: string[];
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  /** The absolute path of the web export to serve. */
  webDirectory?: string;
  /** The DSN to which the web export reports errors. */
  webSentryDsn?: string;
}

export function createHttpDependencies(config: typeof httpConfigSchema.infer): HttpDependencies {
  const webDirectory = path.resolve(config.WEB_DIRECTORY);
  if (!existsSync(path.join(webDirectory, 'index.html'))) {
    throw new ConfigError(`The web build is missing from ${webDirectory}. Run "npm run build:web" first.`);
  }
  return {
    publicUrl: config.PUBLIC_URL,
    webOrigins: [config.PUBLIC_URL],
    trustedProxies: config.TRUSTED_PROXIES,
    webDirectory,
    webSentryDsn: config.EXPO_PUBLIC_SENTRY_DSN,
  };
}
