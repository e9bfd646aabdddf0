import type { SourceFile } from './files/byte-reader.ts';

/** Reads one source's files into the ImportCollector that it was created with. */
export interface Importer {
  /** Files whose path does not match are not opened. */
  pathPattern: RegExp;
  /** Shown when readFile recognizes no file. */
  noFilesMessage: string;
  /** Returns whether the file belongs to this source. Throws a UserError when it is invalid. */
  readFile: (file: SourceFile) => Promise<boolean>;
  /** Adds the items that are assembled from several files. */
  addAssembledItems?: () => Promise<void>;
}
