export interface FileLocation {
  directoryId: string;
  noteId: string;
  /** The last result of `writeFile`. When it is null or stale, the file is found by `noteId`. */
  fileId: string | null;
}

/** A user's cloud drive. Every method is idempotent, and throws ProviderError or ReauthRequiredError. */
export interface BackupTarget {
  getOwnerEmail: () => Promise<string>;
  /**
   * Returns the id of the account's backup directory. When it is missing or trashed, creates one with a new
   * id. `directoryId` is the previous result.
   */
  openDirectory: (directory: { accountId: string; directoryId: string | null }) => Promise<string>;
  /** Creates, or replaces and renames, the note's one file. Returns its id. */
  writeFile: (location: FileLocation, file: { name: string; content: string }) => Promise<string>;
  /** Moves the note's file, if it has one, to the drive's trash. */
  trashFile: (location: FileLocation) => Promise<void>;
}

/** The `reason` of the ProviderError that a full drive causes. */
export const STORAGE_FULL_REASON = 'storageQuotaExceeded';
