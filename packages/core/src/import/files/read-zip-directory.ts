import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import { assertFileCount } from '../import-limits.ts';
import type { ByteReader } from './byte-reader.ts';
import { DamagedArchiveError } from './damaged-archive-error.ts';

// Signatures, sizes and field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  modifiedAt: Date | null;
  checksum: number;
  size: number;
  compressedSize: number;
  localHeaderOffset: number;
}

/** Returns exactly `length` bytes, or throws a DamagedArchiveError. */
export async function readRecord(archive: ByteReader, offset: number, length: number): Promise<DataView> {
  const bytes = await archive.read(offset, offset + length);
  if (bytes.length < length) {
    throw new DamagedArchiveError();
  }
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Returns null for 1980, which archivers write when they have no date. */
function parseDosDateTime(date: number, time: number): Date | null {
  const [yearOffset, month, day] = [date >> 9, (date >> 5) & 0xf, date & 0x1f];
  const [hour, minute, second] = [time >> 11, (time >> 5) & 0x3f, (time & 0x1f) * 2];
  return yearOffset === 0 ? null : new Date(1980 + yearOffset, month - 1, day, hour, minute, second);
}

async function locateDirectory(archive: ByteReader): Promise<{ entryCount: number; offset: number }> {
  const tailLength = Math.min(archive.size, ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readRecord(archive, archive.size - tailLength, tailLength);
  let index = tailLength - END_RECORD_BYTES;
  while (index >= 0 && tail.getUint32(index, true) !== END_RECORD_SIGNATURE) {
    index -= 1;
  }
  if (index < 0) {
    throw new DamagedArchiveError();
  }
  const locatorIndex = index - ZIP64_LOCATOR_BYTES;
  if (locatorIndex >= 0 && tail.getUint32(locatorIndex, true) === ZIP64_LOCATOR_SIGNATURE) {
    const record = await readRecord(archive, getUint64(tail, locatorIndex + 8), ZIP64_END_RECORD_BYTES);
    return { entryCount: getUint64(record, 32), offset: getUint64(record, 48) };
  }
  return { entryCount: tail.getUint16(index + 10, true), offset: tail.getUint32(index + 16, true) };
}

/** Replaces the 32-bit placeholders of `entry` with the values of its Zip64 extra field. */
function applyZip64Values(entry: ZipEntry, extraFields: DataView): void {
  let index = 0;
  while (index + 4 <= extraFields.byteLength && extraFields.getUint16(index, true) !== ZIP64_EXTRA_FIELD_ID) {
    index += 4 + extraFields.getUint16(index + 2, true);
  }
  index += 4;
  for (const field of ['size', 'compressedSize', 'localHeaderOffset'] as const) {
    if (entry[field] === ZIP64_PLACEHOLDER && index + 8 <= extraFields.byteLength) {
      entry[field] = getUint64(extraFields, index);
      index += 8;
    }
  }
}

/**
 * Returns the entries of a zip's central directory. fflate reads that directory only from an archive in
 * memory, and its streaming reader ends an entry without a size at the first signature inside its data,
 * which a nested zip contains.
 */
export async function readZipDirectory(
  archive: ByteReader,
  yieldToEventLoop: EventLoopYielder,
): Promise<ZipEntry[]> {
  const directory = await locateDirectory(archive);
  assertFileCount(directory.entryCount);
  const nameDecoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let { offset } = directory;
  while (entries.length < directory.entryCount) {
    const header = await readRecord(archive, offset, ENTRY_HEADER_BYTES);
    if (header.getUint32(0, true) !== ENTRY_SIGNATURE) {
      throw new DamagedArchiveError();
    }
    const nameOffset = offset + ENTRY_HEADER_BYTES;
    const extraOffset = nameOffset + header.getUint16(28, true);
    const extraLength = header.getUint16(30, true);
    const entry = {
      name: nameDecoder.decode(await archive.read(nameOffset, extraOffset)),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      compressionMethod: header.getUint16(10, true),
      modifiedAt: parseDosDateTime(header.getUint16(14, true), header.getUint16(12, true)),
      checksum: header.getInt32(16, true),
      compressedSize: header.getUint32(20, true),
      size: header.getUint32(24, true),
      localHeaderOffset: header.getUint32(42, true),
    };
    applyZip64Values(entry, await readRecord(archive, extraOffset, extraLength));
    entries.push(entry);
    offset = extraOffset + extraLength + header.getUint16(32, true);
    await yieldToEventLoop();
  }
  return entries;
}
