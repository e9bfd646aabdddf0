import { Zip, ZipDeflate } from 'fflate';
import { concatenateBytes } from '../import/files/byte-reader.ts';

// A zip can store only local dates from 1980 to 2099.
const MIN_MODIFIED_MS = Date.UTC(1980, 0, 2);
const MAX_MODIFIED_MS = Date.UTC(2099, 11, 30);
// The default level allocates a 2 MB hash table for each entry, which costs more than compressing a note.
const MEMORY_LEVEL = 2;

export type ByteSink = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

export interface ZipEntryWriter {
  write: (text: string) => void;
  end: (text: string) => void;
}

export interface ZipWriter {
  /** The caller ends each entry before it adds the next. */
  addEntry: (path: string, modifiedAt: Date) => ZipEntryWriter;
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

  return {
    addEntry(path, modifiedAt) {
      const entry = new ZipDeflate(path, { mem: MEMORY_LEVEL });
      entry.mtime = Math.min(Math.max(modifiedAt.getTime(), MIN_MODIFIED_MS), MAX_MODIFIED_MS);
      zip.add(entry);
      return {
        write: (text) => entry.push(encoder.encode(text)),
        end: (text) => entry.push(encoder.encode(text), true),
      };
    },
    flush,
    end() {
      zip.end();
      return flush();
    },
  };
}
