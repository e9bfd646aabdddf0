export function getFileName(path: string): string {
  // macOS stores names decomposed, and the same file must have the same name on every device.
  return path.slice(path.lastIndexOf('/') + 1).normalize('NFC');
}

/** Returns the file name without its extension. */
export function getFileStem(path: string): string {
  return getFileName(path).replace(/\.[^.]*$/, '');
}

export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Decodes a percent-encoded link destination. Text that is not valid percent-encoding is returned as is. */
export function decodeLinkPath(destination: string): string {
  try {
    return decodeURIComponent(destination);
  } catch {
    return destination;
  }
}
