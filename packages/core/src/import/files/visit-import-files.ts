import { UserError } from '../../user-error.ts';
import type { EventLoopYielder } from '../create-event-loop-yielder.ts';
import {
  assertByteCount,
  assertFileCount,
  assertItemCount,
  ImportLimitError,
  MAX_ARCHIVE_DEPTH,
} from '../import-limits.ts';
import type { FileError } from '../parsed-import.ts';
import { createBlobReader, createMemoryReader, type SourceFile } from './byte-reader.ts';
import type { ImportFile } from './import-file.ts';
import { listZipFiles } from './list-zip-files.ts';
import { visitTgzFiles } from './visit-tgz-files.ts';

export const UNREADABLE_FILE_MESSAGE = 'This file couldn’t be read.';

const ZIP_PATH_PATTERN = /\.(zip|textpack|bear2bk|bearnote)$/i;
const TGZ_PATH_PATTERN = /\.(tgz|tar\.gz)$/i;
const IGNORED_PATH_PATTERN = /(^|\/)(__MACOSX\/|\.[^./])/;
const MAX_IN_MEMORY_ARCHIVE_BYTES = 32 * 1024 * 1024;

interface FileVisitor {
  onFile: (file: SourceFile) => Promise<void>;
  onError: (error: FileError) => void;
  yieldToEventLoop: EventLoopYielder;
}

/** Returns a function that applies the import limits to declared sizes, before any content is read. */
function createLimitCheck(): (file: SourceFile, depth: number) => void {
  // An archive and its entries are the same data, so each nesting level is totalled on its own.
  const byteCountsByDepth: number[] = [];
  let fileCount = 0;
  let markdownFileCount = 0;
  return (file, depth) => {
    const byteCount = (byteCountsByDepth[depth] ?? 0) + file.size;
    byteCountsByDepth[depth] = byteCount;
    fileCount += 1;
    markdownFileCount += file.path.endsWith('.md') ? 1 : 0;
    assertByteCount(byteCount);
    assertFileCount(fileCount);
    assertItemCount(markdownFileCount);
  };
}

/** A zip is read from its end first, and each backward seek would inflate the enclosing archive again. */
async function bufferNestedZip(file: SourceFile): Promise<SourceFile> {
  return file.size > MAX_IN_MEMORY_ARCHIVE_BYTES
    ? file
    : { ...file, ...createMemoryReader(await file.read(0, file.size)) };
}

/** Passes every file, and every file inside an archive, to `onFile`. A failure affects only its file. */
export async function visitImportFiles(
  importFiles: ImportFile[],
  { onFile, onError, yieldToEventLoop }: FileVisitor,
): Promise<void> {
  const checkLimits = createLimitCheck();

  async function visitFile(file: SourceFile, depth: number): Promise<void> {
    const isZip = ZIP_PATH_PATTERN.test(file.path);
    if (!isZip && !TGZ_PATH_PATTERN.test(file.path)) {
      await onFile(file);
    } else if (depth >= MAX_ARCHIVE_DEPTH) {
      throw new UserError(`Archives can be nested up to ${MAX_ARCHIVE_DEPTH} levels deep. Unzip it first.`);
    } else if (isZip) {
      const zipFile = depth === 0 ? file : await bufferNestedZip(file);
      await visitFiles(await listZipFiles(zipFile, yieldToEventLoop), depth + 1);
    } else {
      await visitTgzFiles(file, (entry) => visitFiles([entry], depth + 1), yieldToEventLoop);
    }
  }

  async function visitFiles(allFiles: SourceFile[], depth: number): Promise<void> {
    const files = allFiles.filter(({ path }) => !IGNORED_PATH_PATTERN.test(path));
    files.forEach((file) => checkLimits(file, depth));
    for (const file of files) {
      try {
        await visitFile(file, depth);
      } catch (error) {
        if (error instanceof ImportLimitError) {
          throw error;
        }
        const message = error instanceof UserError ? error.message : UNREADABLE_FILE_MESSAGE;
        onError({ path: file.path, message });
      }
      // Also rethrows a cancellation that the catch above received.
      await yieldToEventLoop();
    }
  }

  const pickedFiles = importFiles.map(({ path, blob }) => ({
    path: path.replaceAll('\\', '/'),
    modifiedAt: blob.lastModified ? new Date(blob.lastModified) : null,
    ...createBlobReader(blob),
  }));
  await visitFiles(pickedFiles, 0);
}
