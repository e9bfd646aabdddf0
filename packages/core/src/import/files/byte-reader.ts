import type { ImportBlob } from './import-file.ts';

const READ_AHEAD_BYTES = 256 * 1024;

/** Random access to bytes that may not fit in memory. The caller awaits each read before the next. */
export interface ByteReader {
  size: number;
  /** Returns fewer than `end - start` bytes only at the end of the data. */
  read: (start: number, end: number) => Promise<Uint8Array>;
}

/** A picked file or an archive entry. An entry's path starts with the path of its archive. */
export interface SourceFile extends ByteReader {
  path: string;
  modifiedAt: Date | null;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createBlobReader(blob: ImportBlob): ByteReader {
  const { size } = blob;
  return {
    size,
    async read(start, end) {
      return new Uint8Array(await blob.slice(Math.min(start, size), Math.min(end, size)).arrayBuffer());
    },
  };
}

export function createMemoryReader(bytes: Uint8Array): ByteReader {
  return { size: bytes.length, read: (start, end) => Promise.resolve(bytes.subarray(start, end)) };
}

export function createRangeReader(source: ByteReader, offset: number, size: number): ByteReader {
  return {
    size,
    read: (start, end) => source.read(offset + Math.min(start, size), offset + Math.min(end, size)),
  };
}

/** Serves many small ascending reads with a few large ones, and never requests a byte of them twice. */
export function createBufferedReader(source: ByteReader): ByteReader {
  let buffer: Uint8Array = new Uint8Array();
  let bufferStart = 0;
  return {
    size: source.size,
    async read(start, end) {
      if (start < bufferStart || end > bufferStart + buffer.length) {
        const overlap = start < bufferStart ? new Uint8Array() : buffer.subarray(start - bufferStart);
        const remainder = await source.read(start + overlap.length, Math.max(end, start + READ_AHEAD_BYTES));
        buffer = overlap.length === 0 ? remainder : concatenateBytes([overlap, remainder]);
        bufferStart = start;
      }
      return buffer.subarray(start - bufferStart, end - bufferStart);
    },
  };
}
