import { createImportFiles } from './import-files.ts';

/** A FilePicker that is dismissed until `setFiles` gives it something to return. */
export function createFakeFilePicker() {
  let files = null;
  return {
    pickFiles: async () => files,
    pickDirectory: async () => files,
    deleteCopies() {},
    setFiles(contentsByPath) {
      files = createImportFiles(contentsByPath);
    },
  };
}

/** An ArchiveSaver that keeps each archive in `savedArchives`. */
export function createFakeArchiveSaver() {
  const savedArchives = [];
  return {
    savedArchives,
    deleteArchive: () => void savedArchives.splice(0),
    async saveArchive(fileName, writeArchive) {
      const chunks = [];
      await writeArchive(async (bytes) => chunks.push(bytes));
      savedArchives.push({ fileName, bytes: new Uint8Array(Buffer.concat(chunks)) });
    },
  };
}
