import type { ImportFile } from '@planner/core/import/files/import-file';

/** Each pick resolves with null when the user dismisses the system's picker. */
export interface FilePicker {
  pickFiles: () => Promise<ImportFile[] | null>;
  /** Returns the files at every depth. Their paths start with the directory's name. */
  pickDirectory: (signal: AbortSignal) => Promise<ImportFile[] | null>;
  /** Deletes the app's own copies of picked files, where it keeps any. They cannot be read afterward. */
  deleteCopies: () => void;
}
