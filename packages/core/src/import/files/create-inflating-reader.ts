import { Gunzip, Inflate } from 'fflate';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import { concatenateBytes, type ByteReader } from './byte-reader.ts';
import { DamagedArchiveError } from './damaged-archive-error.ts';

// DEFLATE expands at most 1,032 times, which bounds the output of one push to 17 MB.
const INPUT_CHUNK_BYTES = 16 * 1024;

interface InflateOptions {
  format: 'deflate' | 'gzip';
  /** The uncompressed size. Bytes beyond it are never produced. */
  size: number;
  yieldToEventLoop: EventLoopYielder;
}

/** Returns a function that resolves with the next uncompressed chunk, or null after the last. */
function openChunkStream(source: ByteReader, { format, yieldToEventLoop }: InflateOptions) {
  const chunks: Uint8Array[] = [];
  const inflater = format === 'gzip' ? new Gunzip() : new Inflate();
  inflater.ondata = (chunk) => chunks.push(chunk);
  let inputOffset = 0;

  return async (): Promise<Uint8Array | null> => {
    while (chunks.length === 0 && inputOffset < source.size) {
      await yieldToEventLoop();
      const input = await source.read(inputOffset, inputOffset + INPUT_CHUNK_BYTES);
      inputOffset += INPUT_CHUNK_BYTES;
      try {
        inflater.push(input, inputOffset >= source.size);
      } catch (cause) {
        throw new DamagedArchiveError({ cause });
      }
    }
    return chunks.shift() ?? null;
  };
}

/** Reads compressed `source` in constant memory. A read that seeks backward inflates again from the start. */
export function createInflatingReader(source: ByteReader, options: InflateOptions): ByteReader {
  let readNextChunk = openChunkStream(source, options);
  let chunk: Uint8Array = new Uint8Array();
  let chunkStart = 0;

  return {
    size: options.size,
    async read(start, requestedEnd) {
      const end = Math.min(requestedEnd, options.size);
      if (start < chunkStart) {
        readNextChunk = openChunkStream(source, options);
        chunk = new Uint8Array();
        chunkStart = 0;
      }
      const parts = [];
      for (;;) {
        const chunkEnd = chunkStart + chunk.length;
        if (start < chunkEnd) {
          parts.push(chunk.subarray(Math.max(start - chunkStart, 0), end - chunkStart));
        }
        const nextChunk = chunkEnd < end ? await readNextChunk() : null;
        if (nextChunk === null) {
          return concatenateBytes(parts);
        }
        chunk = nextChunk;
        chunkStart = chunkEnd;
      }
    },
  };
}
