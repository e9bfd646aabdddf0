import { Zip, ZipDeflate } from 'fflate';
import { concatenateBytes } from '../import/files/byte-reader.ts';

// A zip can store only local dates from 1980 to 2099.
const MIN_MODIFIED_MS = Date.UTC(1980, 0, 2);
const MAX_MODIFIED_MS = Date.UTC(2099, 11, 30);
// The default level allocates a 2 MB hash table for each entry, which costs more than compressing a note.
const MEMORY_LEVEL = 2;
// Setting up the compressor allocates 200 KB, which is not worth the bytes saved on a shorter text.
const MIN_COMPRESSED_LENGTH = 4096;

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

  function openFile(path: string, modifiedAt: Date, isCompressed = true): ZipEntryWriter {
    const entry = new ZipDeflate(path, { level: isCompressed ? 6 : 0, mem: MEMORY_LEVEL });
    entry.mtime = Math.min(Math.max(modifiedAt.getTime(), MIN_MODIFIED_MS), MAX_MODIFIED_MS);
    zip.add(entry);
    return {
      write: (text) => entry.push(encoder.encode(text)),
      end: (text) => entry.push(encoder.encode(text), true),
    };
  }

  return {
    addFile: (path, modifiedAt, text) =>
      openFile(path, modifiedAt, text.length >= MIN_COMPRESSED_LENGTH).end(text),
    openFile,
    flush,
    end() {
      zip.end();
      return flush();
    },
  };
}
