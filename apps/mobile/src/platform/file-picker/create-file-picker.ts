import { createEventLoopYielder } from '@planner/core/import/create-event-loop-yielder';
import type { ImportBlob, ImportFile } from '@planner/core/import/files/import-file';
import { assertFileCount } from '@planner/core/import/import-limits';
import { UserError } from '@planner/core/user-error';
import { type } from 'arktype';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import type { FilePicker } from './file-picker';

// The codes with which iOS and Android reject a dismissed directory picker.
const dismissalSchema = type({ code: "'ERR_FILE_PICKING_CANCELLED' | 'ERR_PICKER_CANCELLED'" });

async function readRange(file: File, start: number, end: number): Promise<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    const bytes = await handle.readBytes(end - start);
    // An Android provider that streams its files through a pipe yields no bytes here.
    if (bytes.length < end - start) {
      throw new UserError('This file couldn’t be read where it is. Download it to this device first.');
    }
    return bytes.buffer;
  } finally {
    handle.close();
  }
}

/** File.slice loads the whole file into memory, so ranges are read through a handle. */
function createBlob(file: File, size = file.size, lastModified = file.lastModified): ImportBlob {
  return {
    size,
    lastModified: lastModified ?? undefined,
    slice: (start, end) => ({ arrayBuffer: () => readRange(file, start, end) }),
  };
}

async function listFiles(root: Directory, signal: AbortSignal): Promise<ImportFile[]> {
  // Listing and reading metadata are synchronous native calls.
  const yieldToEventLoop = createEventLoopYielder(signal);
  const files: ImportFile[] = [];

  async function visitDirectory(directory: Directory, directoryPath: string): Promise<void> {
    for (const entry of directory.list()) {
      const { name } = entry;
      const path = `${directoryPath}/${name}`;
      if (entry instanceof File) {
        files.push({ path, blob: createBlob(entry) });
        assertFileCount(files.length);
      } else if (!name.startsWith('.')) {
        await visitDirectory(entry, path);
      }
      await yieldToEventLoop();
    }
  }

  await visitDirectory(root, root.name);
  return files;
}

export function createFilePicker(): FilePicker {
  return {
    async pickFiles() {
      // Android would make the cache copy on its main thread, and an export can be 2 GB.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      const files = assets?.map(({ name, uri, size, lastModified }) => ({
        path: name,
        blob: createBlob(new File(uri), size ?? undefined, lastModified),
      }));
      return files ?? null;
    },
    async pickDirectory(signal) {
      try {
        return await listFiles(await Directory.pickDirectoryAsync(), signal);
      } catch (error) {
        if (dismissalSchema.allows(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
