import { type } from 'arktype';
import { createCredentialCipher, type CredentialCipher } from './credential-cipher.ts';

export const cryptoConfigSchema = type({
  ENCRYPTION_KEY: type(/^[A-Za-z0-9+/]{43}=$/).describe('32 bytes in base64 (openssl rand -base64 32)'),
});

export interface CryptoDependencies {
  credentialCipher: CredentialCipher;
}

export function createCryptoDependencies(config: typeof cryptoConfigSchema.infer): CryptoDependencies {
  return { credentialCipher: createCredentialCipher(Buffer.from(config.ENCRYPTION_KEY, 'base64')) };
}
