import crc32 from 'crc-32';
import { createDeterministicId } from '../sync/create-deterministic-id.ts';
import type { ImportSource } from './parsed-import.ts';

const MAX_LITERAL_LENGTH = 200;
const HASHED_KEY_PATTERN = /^\w+:hash:(.*)/;

function createFingerprint(value: string | number): string {
  // Saving a file again can change its Unicode normalization and whitespace, but not what it is.
  const text = String(value)
    .normalize('NFC')
    .replace(/\s{2,}|[^\S ]/g, ' ');
  // On Hermes the SHA-1 of a UUID runs in interpreted JavaScript, so a body enters it as its checksum.
  return text.length <= MAX_LITERAL_LENGTH ? text : `${text.length}:${crc32.str(text)}`;
}

/** Returns the importKey of an item that has no id in its source, from the values that identify it. */
export function createImportKey(source: ImportSource, values: (string | number)[]): string {
  return `${source}:hash:${createDeterministicId(source, values.map(createFingerprint).join('\u001F'))}`;
}

/** Returns a createImportKey that tells items with equal values apart by their occurrence index. */
export function createImportKeySequence(source: ImportSource): (values: string[]) => string {
  const occurrenceCounts = new Map<string, number>();
  return (values) => {
    const countKey = JSON.stringify(values);
    const occurrenceIndex = occurrenceCounts.get(countKey) ?? 0;
    occurrenceCounts.set(countKey, occurrenceIndex + 1);
    return createImportKey(source, [...values, occurrenceIndex]);
  };
}

/** Every device derives the same id from an importKey, so offline imports of one file converge. */
export function getImportedItemId(importKey: string): string {
  return HASHED_KEY_PATTERN.exec(importKey)?.[1] ?? createDeterministicId('import', importKey);
}
