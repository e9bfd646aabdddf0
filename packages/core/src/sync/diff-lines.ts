import { diffArrays } from 'diff';

// The cost of a diff grows with the square of its edit length.
const MAX_EDIT_LENGTH = 1000;
const DIFF_TIMEOUT_MS = 500;

/** Replaces `removedCount` lines of the old text, from `startIndex`, with `addedLines`. */
export interface Hunk {
  startIndex: number;
  removedCount: number;
  addedLines: string[];
}

/** Returns one hunk that covers everything between the common prefix and the common suffix. */
function findChangedRange(oldLines: string[], newLines: string[]): Hunk {
  const maxCount = Math.min(oldLines.length, newLines.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && oldLines[prefixCount] === newLines[prefixCount]) {
    prefixCount++;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    oldLines.at(-1 - suffixCount) === newLines.at(-1 - suffixCount)
  ) {
    suffixCount++;
  }
  return {
    startIndex: prefixCount,
    removedCount: oldLines.length - prefixCount - suffixCount,
    addedLines: newLines.slice(prefixCount, newLines.length - suffixCount),
  };
}

/** Returns the hunks that turn `oldLines` into `newLines`, or null when the diff exceeds its limits. */
export function diffLines(oldLines: string[], newLines: string[]): Hunk[] | null {
  const range = findChangedRange(oldLines, newLines);
  const removedLines = oldLines.slice(range.startIndex, range.startIndex + range.removedCount);
  const removedLineSet = new Set(removedLines);
  if (!range.addedLines.some((line) => removedLineSet.has(line))) {
    return [range];
  }
  const parts = diffArrays(removedLines, range.addedLines, {
    maxEditLength: MAX_EDIT_LENGTH,
    timeout: DIFF_TIMEOUT_MS,
  });
  if (parts === undefined) {
    return null;
  }
  let hunk: Hunk = { startIndex: range.startIndex, removedCount: 0, addedLines: [] };
  const hunks = [hunk];
  for (const { added, removed, value: lines } of parts) {
    if (added) {
      hunk.addedLines.push(...lines);
    } else if (removed) {
      hunk.removedCount += lines.length;
    } else {
      hunk = {
        startIndex: hunk.startIndex + hunk.removedCount + lines.length,
        removedCount: 0,
        addedLines: [],
      };
      hunks.push(hunk);
    }
  }
  return hunks;
}
