import { SECOND_MS } from '../../time/durations.ts';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import { assertByteCount } from '../import-limits.ts';
import { createBufferedReader, createRangeReader, type SourceFile } from './byte-reader.ts';
import { createInflatingReader } from './create-inflating-reader.ts';
import { DamagedArchiveError } from './damaged-archive-error.ts';

const BLOCK_BYTES = 512;
const MAX_EXTENDED_HEADER_BYTES = 64 * 1024;
const FILE_TYPES = ['0', ''];
const PAX_HEADER_TYPE = 'x';
const GNU_LONG_NAME_TYPE = 'L';

function decodeField(bytes: Uint8Array): string {
  const nulIndex = bytes.indexOf(0);
  return new TextDecoder().decode(nulIndex < 0 ? bytes : bytes.subarray(0, nulIndex));
}

// Field offsets are those of the POSIX ustar header.
function parseHeader(block: Uint8Array) {
  const getField = (start: number, end: number) => decodeField(block.subarray(start, end));
  const size = Number.parseInt(getField(124, 136), 8);
  if (block.length < BLOCK_BYTES || !(size >= 0)) {
    throw new DamagedArchiveError();
  }
  const prefix = getField(257, 263) === 'ustar' ? getField(345, 500) : '';
  const modifiedSeconds = Number.parseInt(getField(136, 148), 8);
  return {
    name: prefix === '' ? getField(0, 100) : `${prefix}/${getField(0, 100)}`,
    size,
    modifiedAt: modifiedSeconds > 0 ? new Date(modifiedSeconds * SECOND_MS) : null,
    type: getField(156, 157),
  };
}

/** Passes each file of a gzipped tar to `onFile`, in one pass and in constant memory. */
export async function visitTgzFiles(
  tgzFile: SourceFile,
  onFile: (file: SourceFile) => Promise<void>,
  yieldToEventLoop: EventLoopYielder,
): Promise<void> {
  const compressedTar = createBufferedReader(tgzFile);
  const tar = createInflatingReader(compressedTar, { format: 'gzip', size: Infinity, yieldToEventLoop });
  let longName: string | undefined;
  let offset = 0;
  for (;;) {
    const block = await tar.read(offset, offset + BLOCK_BYTES);
    if (block[0] === 0) {
      return;
    }
    const { name, size, modifiedAt, type } = parseHeader(block);
    const data = createRangeReader(tar, offset + BLOCK_BYTES, size);
    offset += BLOCK_BYTES + Math.ceil(size / BLOCK_BYTES) * BLOCK_BYTES;
    assertByteCount(offset);
    if (type === PAX_HEADER_TYPE || type === GNU_LONG_NAME_TYPE) {
      const text = decodeField(await data.read(0, MAX_EXTENDED_HEADER_BYTES));
      longName = type === PAX_HEADER_TYPE ? /^\d+ path=(.*)$/m.exec(text)?.[1] : text;
      continue;
    }
    if (FILE_TYPES.includes(type)) {
      await onFile({ path: `${tgzFile.path}/${longName ?? name}`, modifiedAt, ...data });
    }
    longName = undefined;
  }
}
