import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits in base64url. */
export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns SHA-256 in base64url, which is also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
