import crc32 from 'crc-32';
import { deflateSync, Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import { concatenateBytes } from '../import/files/byte-reader.ts';

// A zip can store only local dates from 1980 to 2099.
const MIN_MODIFIED_MS = Date.UTC(1980, 0, 2);
const MAX_MODIFIED_MS = Date.UTC(2099, 11, 30);
// The default level allocates a 2 MB hash table for each entry, which costs more than compressing a note.
const MEMORY_LEVEL = 2;
// Setting up the compressor allocates 200 KB, which is not worth the bytes saved on a shorter text.
const MIN_COMPRESSED_BYTES = 4096;
const DEFLATE_METHOD = 8;

export type ByteSink = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

export interface ZipEntryWriter {
  write: (text: string) => void;
  end: (text: string) => void;
}

export interface ZipWriter {
  addFile: (path: string, modifiedAt: Date, text: string) => void;
  /** Starts a file that is written in parts. The caller ends it before adding another. */
  openFile: (path: string, modifiedAt: Date) => ZipEntryWriter;
  /** Passes the bytes produced so far to the sink. */
  flush: () => Promise<void>;
  end: () => Promise<void>;
}

function clampModifiedMs(modifiedAt: Date): number {
  return Math.min(Math.max(modifiedAt.getTime(), MIN_MODIFIED_MS), MAX_MODIFIED_MS);
}

export function createZipWriter(sink: ByteSink): ZipWriter {
  const encoder = new TextEncoder();
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error !== null) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const flush = () => sink(concatenateBytes(pendingChunks.splice(0)));

  // A ZipDeflate for each note would allocate a 96 KB stream buffer, however short the note is.
  function addFile(path: string, modifiedAt: Date, text: string): void {
    const bytes = encoder.encode(text);
    const level = bytes.length < MIN_COMPRESSED_BYTES ? 0 : 6;
    const entry: ZipInputFile = {
      filename: path,
      mtime: clampModifiedMs(modifiedAt),
      size: bytes.length,
      crc: crc32.buf(bytes),
      compression: DEFLATE_METHOD,
    };
    zip.add(entry);
    entry.ondata?.(null, deflateSync(bytes, { level, mem: MEMORY_LEVEL }), true);
  }

  function openFile(path: string, modifiedAt: Date): ZipEntryWriter {
    const entry = new ZipDeflate(path, { mem: MEMORY_LEVEL });
    entry.mtime = clampModifiedMs(modifiedAt);
    zip.add(entry);
    return {
      write: (text) => entry.push(encoder.encode(text)),
      end: (text) => entry.push(encoder.encode(text), true),
    };
  }

  return {
    addFile,
    openFile,
    flush,
    end() {
      zip.end();
      return flush();
    },
  };
}
