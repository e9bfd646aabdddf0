import { type } from 'arktype';

export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (!type('string.url').allows(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's URL at build time, received ${String(apiUrl)}`);
  }
  return new URL(apiUrl).origin;
}
