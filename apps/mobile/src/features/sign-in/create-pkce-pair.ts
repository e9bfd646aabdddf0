import type { Services } from '../../platform/services';

function toBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function createPkcePair({ createId, hashText }: Services) {
  const codeVerifier = createId() + createId();
  return { codeVerifier, codeChallenge: toBase64Url(await hashText(codeVerifier)) };
}
