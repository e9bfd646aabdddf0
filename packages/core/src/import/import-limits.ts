import { UserError } from '../user-error.ts';

const MAX_IMPORT_BYTES = 2 * 1024 ** 3;
const MAX_IMPORT_ITEMS = 100_000;
export const MAX_ARCHIVE_DEPTH = 3;
/** Higher than MAX_IMPORT_ITEMS, because an item can come with metadata files and attachments. */
const MAX_IMPORT_FILES = 500_000;

/** Refuses the whole import. Any other UserError thrown while reading affects only the current file. */
export class ImportLimitError extends UserError {}

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportLimitError('An import can hold up to 2 GB of files, unzipped. Import it in parts.');
  }
}

export function assertItemCount(itemCount: number): void {
  if (itemCount > MAX_IMPORT_ITEMS) {
    throw new ImportLimitError('An import can hold up to 100,000 notes and tasks. Import it in parts.');
  }
}

export function assertFileCount(fileCount: number): void {
  if (fileCount > MAX_IMPORT_FILES) {
    throw new ImportLimitError('An import can hold up to 500,000 files. Import it in parts.');
  }
}
