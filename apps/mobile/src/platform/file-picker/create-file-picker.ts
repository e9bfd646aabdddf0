import { createEventLoopYielder } from '@planner/core/import/create-event-loop-yielder';
import type { ImportBlob, ImportFile } from '@planner/core/import/files/import-file';
import { assertFileCount } from '@planner/core/import/import-limits';
import { UserError } from '@planner/core/user-error';
import { type } from 'arktype';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from './file-picker';

// The codes with which iOS and Android reject a dismissed directory picker.
const dismissalSchema = type({ code: "'ERR_FILE_PICKING_CANCELLED' | 'ERR_PICKER_CANCELLED'" });

// The directory in which expo-document-picker stores its copies.
const COPY_DIRECTORY_NAME = 'DocumentPicker';
// iCloud Drive can list a file that is not downloaded as a hidden placeholder.
const ICLOUD_PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
// An Android document URI whose last segment is not an encoded path.
const OPAQUE_URI_PATTERN = /^content:.*\/(?![^/]*%2F)[^/]+\/?$/i;

const NOT_DOWNLOADED_MESSAGE = 'This file couldn’t be read where it is. Download it to this device first.';

const NOT_DOWNLOADED_BLOB: ImportBlob = {
  // An empty file would not be read, and so not be reported.
  size: 1,
  slice: () => ({ arrayBuffer: () => Promise.reject(new UserError(NOT_DOWNLOADED_MESSAGE)) }),
};

async function readRange(file: File, start: number, end: number): Promise<ArrayBuffer> {
  let handle;
  try {
    handle = file.open(FileMode.ReadOnly);
    // Throws for an Android provider that streams its files through a pipe.
    handle.offset = start;
    const bytes = await handle.readBytes(end - start);
    if (bytes.length < end - start) {
      throw new Error(`readBytes must return ${end - start} bytes, received ${bytes.length}`);
    }
    return bytes.buffer;
  } catch (cause) {
    throw new UserError(NOT_DOWNLOADED_MESSAGE, { cause });
  } finally {
    handle?.close();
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

/** expo-file-system derives `name` from the URI, in which Android's Downloads and cloud providers have only an id. */
function getEntryName({ name, uri }: File | Directory): string {
  if (OPAQUE_URI_PATTERN.test(uri)) {
    throw new UserError(
      'This folder can’t be read from that location. Open it from your phone’s storage, or choose its files.',
    );
  }
  return name;
}

function createImportFile(file: File, directoryPath: string, name: string): ImportFile {
  const remoteName = ICLOUD_PLACEHOLDER_PATTERN.exec(name)?.[1];
  return remoteName === undefined
    ? { path: `${directoryPath}/${name}`, blob: createBlob(file) }
    : { path: `${directoryPath}/${remoteName}`, blob: NOT_DOWNLOADED_BLOB };
}

async function listFiles(root: Directory, rootName: string, signal?: AbortSignal): Promise<ImportFile[]> {
  // Listing and reading metadata are synchronous native calls.
  const yieldToEventLoop = createEventLoopYielder(signal);
  const files: ImportFile[] = [];

  async function visitDirectory(directory: Directory, directoryPath: string): Promise<void> {
    for (const entry of directory.list()) {
      const name = getEntryName(entry);
      if (entry instanceof File) {
        files.push(createImportFile(entry, directoryPath, name));
        assertFileCount(files.length);
      } else if (!name.startsWith('.')) {
        await visitDirectory(entry, `${directoryPath}/${name}`);
      }
      await yieldToEventLoop();
    }
  }

  await visitDirectory(root, rootName);
  return files;
}

async function listAssetFiles({ name, uri, size, lastModified }: DocumentPickerAsset): Promise<ImportFile[]> {
  // iOS presents a package directory, such as a .textbundle, as a file.
  if (Platform.OS === 'ios' && Paths.info(uri).isDirectory) {
    return listFiles(new Directory(uri), name);
  }
  return [{ path: name, blob: createBlob(new File(uri), size ?? undefined, lastModified) }];
}

export function createFilePicker(): FilePicker {
  return {
    async pickFiles() {
      // iOS deletes its own temporary copy after about a minute, which a large import outlasts.
      // Android would make the copy on its main thread, and an export can be 2 GB.
      const { assets } = await getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      return assets ? (await Promise.all(assets.map(listAssetFiles))).flat() : null;
    },
    async pickDirectory(signal) {
      try {
        const directory = await Directory.pickDirectoryAsync();
        return await listFiles(directory, directory.name, signal);
      } catch (error) {
        if (dismissalSchema.allows(error)) {
          return null;
        }
        throw error;
      }
    },
    deleteCopies() {
      const directory = new Directory(Paths.cache, COPY_DIRECTORY_NAME);
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
