import { collapseWhitespace } from '../text/collapse-whitespace.ts';

// Far below the 255-byte limit of a name, to leave room in Windows' 260-character paths.
const MAX_STEM_BYTES = 120;

// Characters that Windows forbids, control characters, and marks that reorder the displayed name.
const FORBIDDEN_CHARACTER_PATTERN = /[<>:"/\\|?*\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\uFFFE\uFFFF]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

function truncateToBytes(text: string, maxBytes: number): string {
  return text.slice(0, new TextEncoder().encodeInto(text, new Uint8Array(maxBytes)).read);
}

/** Returns a file name without extension for `title` that is valid and visible on Windows, macOS and Linux. */
export function createFileStem(title: string): string {
  const text = collapseWhitespace(title.normalize('NFC').replace(FORBIDDEN_CHARACTER_PATTERN, ' '));
  const stem = truncateToBytes(text.replace(/^[. ]+/, ''), MAX_STEM_BYTES).replace(/[. ]+$/, '');
  return WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? `_${stem}` : stem || 'Untitled';
}

/** Returns equal text for names that a case-insensitive, normalizing file system treats as one. */
export function foldFileName(fileName: string): string {
  return fileName.normalize('NFD').toLowerCase().toUpperCase();
}

/**
 * Returns a function that gives each title an unused `.md` file name: "Plan.md", then "plan (2).md".
 * `usedFileNames` are the names that the directory already holds.
 */
export function createFileNameAllocator(usedFileNames: string[] = []): (title: string) => string {
  const foldedNames = new Set(usedFileNames.map(foldFileName));
  const lastNumbersByStem = new Map<string, number>();
  return (title) => {
    const stem = createFileStem(title);
    const foldedStem = foldFileName(stem);
    let number = lastNumbersByStem.get(foldedStem) ?? 0;
    let fileName;
    do {
      number += 1;
      fileName = number === 1 ? `${stem}.md` : `${stem} (${number}).md`;
    } while (foldedNames.has(foldFileName(fileName)));
    foldedNames.add(foldFileName(fileName));
    lastNumbersByStem.set(foldedStem, number);
    return fileName;
  };
}
