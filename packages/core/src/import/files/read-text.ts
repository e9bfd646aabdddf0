import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { UserError } from '../../user-error.ts';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import { normalizeLineBreaks } from '../values/text.ts';
import type { ByteReader } from './byte-reader.ts';

const MEGABYTE = 1024 * 1024;
const STREAM_CHUNK_BYTES = 64 * 1024;

/** For a file with one note. It exceeds MAX_NOTE_BYTES to leave room for metadata. */
const MAX_NOTE_FILE_BYTES = 8 * MEGABYTE;
/** For a CSV or JSON file with many tasks. */
const MAX_TABLE_FILE_BYTES = 128 * MEGABYTE;

const ENCODING_MESSAGE = 'This file isn’t UTF-8 text. Save it with the UTF-8 encoding and try again.';

function createDecoder(firstBytes: Uint8Array) {
  return new TextDecoder(getBOMEncoding(firstBytes) ?? 'utf-8', { fatal: true });
}

function decodeText(decoder: ReturnType<typeof createDecoder>, bytes: Uint8Array, stream: boolean): string {
  let text;
  try {
    text = decoder.decode(bytes, { stream });
  } catch (cause) {
    throw new UserError(ENCODING_MESSAGE, { cause });
  }
  // NUL is valid UTF-8, but it occurs only in binary data and in UTF-16 without a byte order mark.
  if (text.includes('\0')) {
    throw new UserError(ENCODING_MESSAGE);
  }
  return text;
}

function assertFileSize(file: ByteReader, maxBytes: number): void {
  if (file.size > maxBytes) {
    throw new UserError(`This file is too large to import. The limit is ${maxBytes / MEGABYTE} MB.`);
  }
}

/** Returns the text of a file with one note. It is UTF-8 unless a byte order mark declares UTF-16. */
export async function readText(file: ByteReader): Promise<string> {
  assertFileSize(file, MAX_NOTE_FILE_BYTES);
  const bytes = await file.read(0, file.size);
  return decodeText(createDecoder(bytes), bytes, false);
}

/** Passes the text of `file` to `onText` in chunks, decoded as in readText. */
export async function streamText(file: ByteReader, onText: (text: string) => Promise<void>): Promise<void> {
  let decoder;
  for (let start = 0; start < file.size; start += STREAM_CHUNK_BYTES) {
    const end = start + STREAM_CHUNK_BYTES;
    const bytes = await file.read(start, end);
    decoder ??= createDecoder(bytes);
    await onText(decodeText(decoder, bytes, end < file.size));
  }
}

/** Returns the text of a CSV or JSON file with LF line breaks, without blocking the UI. */
export async function readTableText(file: ByteReader, yieldToEventLoop: EventLoopYielder): Promise<string> {
  assertFileSize(file, MAX_TABLE_FILE_BYTES);
  const chunks: string[] = [];
  let followsCarriageReturn = false;
  await streamText(file, (text) => {
    // A CRLF can span two chunks.
    chunks.push(normalizeLineBreaks(followsCarriageReturn ? text.replace(/^\n/, '') : text));
    followsCarriageReturn = text.endsWith('\r');
    return yieldToEventLoop();
  });
  return chunks.join('');
}
