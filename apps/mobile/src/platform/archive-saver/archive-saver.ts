import type { ByteSink } from '@planner/core/export/create-zip-writer';

export interface ArchiveSaver {
  /** Gives the user the zip that `writeArchive` produces: in the share sheet, or as a download. */
  saveArchive: (fileName: string, writeArchive: (sink: ByteSink) => Promise<void>) => Promise<void>;
  /** Deletes the app's own copy of the last export, where it keeps one. */
  deleteArchive: () => void;
}
