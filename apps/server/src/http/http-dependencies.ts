import { type } from 'arktype';
import path from 'node:path';
import { originSchema, positiveIntegerSchema } from '../config/config-schemas.ts';

export const httpConfigSchema = type({
  PUBLIC_URL: originSchema,
  'WEB_ORIGIN?': originSchema,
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
}

export function createHttpDependencies(config: typeof httpConfigSchema.infer): HttpDependencies {
  return {
    publicUrl: config.PUBLIC_URL,
    webOrigins: [config.WEB_ORIGIN ?? config.PUBLIC_URL],
    trustedProxies: config.TRUSTED_PROXIES,
    webDirectory: path.join(import.meta.dirname, '../../../mobile/dist'),
  };
}
