import type { ArchiveSaver } from './archive-saver';

// A browser gives no signal that a download has finished reading its object URL.
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createArchiveSaver(): ArchiveSaver {
  return {
    async saveArchive(fileName, writeArchive) {
      // Unlike an array of bytes, a Blob can be paged out to disk.
      const parts: Blob[] = [];
      await writeArchive((bytes) => {
        parts.push(new Blob([bytes]));
        return Promise.resolve();
      });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    },
    deleteArchive() {},
  };
}
