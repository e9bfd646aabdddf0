import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import { sanitizeText } from '../text/sanitize-text.ts';

// Stored ids are derived from this value, so it must never change.
const ID_NAMESPACE = parseUuid('6f0c9d0e-5b1a-4c57-9a43-2d7e8f31b6a4');

/** Returns the same UUID on every device for the same `kind` and `key`. */
export function createDeterministicId(kind: string, key: string): string {
  return createUuidV5(sanitizeText(`${kind}:${key}`), ID_NAMESPACE);
}
