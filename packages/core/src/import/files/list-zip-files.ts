import crc32 from 'crc-32';
import { decompress as decompressLzma } from 'lzma1';
import { UserError } from '../../user-error.ts';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import {
  concatenateBytes,
  createBufferedReader,
  createMemoryReader,
  createRangeReader,
  type ByteReader,
  type SourceFile,
} from './byte-reader.ts';
import { createInflatingReader } from './create-inflating-reader.ts';
import { DamagedArchiveError } from './damaged-archive-error.ts';
import { readRecord, readZipDirectory, type ZipEntry } from './read-zip-directory.ts';

const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const LZMA_METHOD = 14;
// The LZMA decoder does not stream, so a larger entry would block the UI thread.
const MAX_LZMA_ENTRY_BYTES = 4 * 1024 * 1024;

/** Zip stores a 4-byte version and length, 1 property byte and a 4-byte dictionary size before the data. */
function decompressLzmaEntry(bytes: Uint8Array, size: number): Uint8Array {
  const header = new DataView(new ArrayBuffer(13));
  header.setUint8(0, bytes[4] ?? 0);
  // A dictionary as large as the output is always sufficient, whatever size the entry declares.
  header.setUint32(1, size, true);
  header.setUint32(5, size, true);
  try {
    return decompressLzma(concatenateBytes([new Uint8Array(header.buffer), bytes.subarray(9)]));
  } catch (cause) {
    throw new DamagedArchiveError({ cause });
  }
}

async function openEntry(
  archive: ByteReader,
  { isEncrypted, compressionMethod, localHeaderOffset, compressedSize, size }: ZipEntry,
  yieldToEventLoop: EventLoopYielder,
): Promise<ByteReader> {
  if (isEncrypted) {
    throw new UserError('This file is protected by a password. Unzip the archive first.');
  }
  const header = await readRecord(archive, localHeaderOffset, LOCAL_HEADER_BYTES);
  const headerLength = LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const data = createRangeReader(archive, localHeaderOffset + headerLength, compressedSize);
  if (compressionMethod === STORED_METHOD || size === 0) {
    return createRangeReader(data, 0, size);
  }
  if (compressionMethod === DEFLATE_METHOD) {
    return createInflatingReader(data, { format: 'deflate', size, yieldToEventLoop });
  }
  if (compressionMethod === LZMA_METHOD && Math.max(size, compressedSize) <= MAX_LZMA_ENTRY_BYTES) {
    return createMemoryReader(decompressLzmaEntry(await data.read(0, compressedSize), size));
  }
  throw new UserError('This file uses a kind of compression that can’t be read. Unzip the archive first.');
}

/** Opens `entry` on the first read, and verifies its checksum when it is read in order to its end. */
function createEntryReader(
  archive: ByteReader,
  entry: ZipEntry,
  yieldToEventLoop: EventLoopYielder,
): ByteReader {
  let reader: ByteReader | null = null;
  let checksum = 0;
  let checkedByteCount = 0;
  return {
    size: entry.size,
    async read(start, end) {
      reader ??= await openEntry(archive, entry, yieldToEventLoop);
      const bytes = await reader.read(start, end);
      const isAtEnd = end >= entry.size;
      if (start === checkedByteCount) {
        checksum = crc32.buf(bytes, checksum);
        checkedByteCount += bytes.length;
        if (isAtEnd ? checksum !== entry.checksum : checkedByteCount < end) {
          throw new DamagedArchiveError();
        }
      }
      // The list of entries outlives each read, so the decompressor's buffers are released here.
      reader = isAtEnd ? null : reader;
      return bytes;
    },
  };
}

/** Returns the files of a zip in storage order, in which reading them needs no backward seek. */
export async function listZipFiles(
  zipFile: SourceFile,
  yieldToEventLoop: EventLoopYielder,
): Promise<SourceFile[]> {
  const archive = createBufferedReader(zipFile);
  const entries = await readZipDirectory(archive, yieldToEventLoop);
  return entries
    .sort((left, right) => left.localHeaderOffset - right.localHeaderOffset)
    .map((entry) => ({
      // Windows PowerShell writes backslashes.
      path: `${zipFile.path}/${entry.name.replaceAll('\\', '/')}`,
      modifiedAt: entry.modifiedAt,
      ...createEntryReader(archive, entry, yieldToEventLoop),
    }))
    .filter(({ path }) => !path.endsWith('/'));
}
