import { generateKeyPairSync } from 'node:crypto';
import { authConfigSchema } from '../auth/auth-dependencies.ts';
import { cryptoConfigSchema } from '../crypto/crypto-dependencies.ts';
import { databaseConfigSchema } from '../database/database-dependencies.ts';
import { httpConfigSchema } from '../http/http-dependencies.ts';
import { privateKeySchema } from './config-schemas.ts';
import { readConfig } from './read-config.ts';

const schema = httpConfigSchema.and(databaseConfigSchema).and(cryptoConfigSchema).and(authConfigSchema);

test('an empty variable takes its default', () => {
  expect(readConfig(httpConfigSchema, { PUBLIC_URL: 'https://planner.example', PORT: '' }).PORT).toBe(3000);
});

test('a trailing slash is removed from an origin', () => {
  const config = readConfig(httpConfigSchema, { PUBLIC_URL: 'https://planner.example/' });

  expect(config.PUBLIC_URL).toBe('https://planner.example');
});

test.each([
  'PUBLIC_URL',
  'PORT',
  'LOG_LEVEL',
  'DATABASE_URL',
  'DATABASE_NAME',
  'ACCOUNT_CLUSTER_URLS',
  'ENCRYPTION_KEY',
  'APPLE_SIGN_IN_PRIVATE_KEY',
])('an invalid %s is named without its value', (name) => {
  const readInvalidConfig = () => readConfig(schema.pick(name), { [name]: 'top-secret' });

  expect(readInvalidConfig).toThrow(name);
  expect(readInvalidConfig).not.toThrow('top-secret');
});

test('a private key accepts escaped line breaks', () => {
  const pem = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });

  expect(privateKeySchema.assert(pem.replaceAll('\n', '\\n'))).toBe(pem);
});
