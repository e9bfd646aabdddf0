import { UserError } from '../../user-error.ts';
import type { ByteReader } from './byte-reader.ts';

const MEGABYTE = 1024 * 1024;
const STREAM_CHUNK_BYTES = 64 * 1024;

/** For a file with one note. It exceeds MAX_NOTE_BYTES to leave room for metadata. */
export const MAX_NOTE_FILE_BYTES = 8 * MEGABYTE;
/** For a CSV or JSON file with many tasks. */
export const MAX_TABLE_FILE_BYTES = 128 * MEGABYTE;

const ENCODING_MESSAGE = 'This file isn’t UTF-8 text. Save it with the UTF-8 encoding and try again.';

function decodeText(decoder: TextDecoder, bytes: Uint8Array, stream: boolean): string {
  let text;
  try {
    text = decoder.decode(bytes, { stream });
  } catch (cause) {
    throw new UserError(ENCODING_MESSAGE, { cause });
  }
  // NUL is valid UTF-8, but it occurs only in binary data and UTF-16.
  if (text.includes('\0')) {
    throw new UserError(ENCODING_MESSAGE);
  }
  return text;
}

/** Returns the UTF-8 text of `file` without a byte order mark. */
export async function readText(file: ByteReader, maxBytes: number): Promise<string> {
  if (file.size > maxBytes) {
    throw new UserError(`This file is too large to import. The limit is ${maxBytes / MEGABYTE} MB.`);
  }
  return decodeText(new TextDecoder('utf-8', { fatal: true }), await file.read(0, file.size), false);
}

/** Passes the UTF-8 text of `file` to `onText` in chunks. */
export async function streamText(file: ByteReader, onText: (text: string) => Promise<void>): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let start = 0; start < file.size; start += STREAM_CHUNK_BYTES) {
    const end = start + STREAM_CHUNK_BYTES;
    await onText(decodeText(decoder, await file.read(start, end), end < file.size));
  }
}
