/** The part of Blob that an import uses. Phones implement it on a file handle. */
export interface ImportBlob {
  size: number;
  /** The file's modification time in epoch milliseconds, as a browser's File has it. */
  lastModified?: number;
  slice: (start: number, end: number) => { arrayBuffer: () => Promise<ArrayBuffer> };
}

export interface ImportFile {
  /** The file name, after the `/`-separated directory names when the user picked a directory. */
  path: string;
  blob: ImportBlob;
}
