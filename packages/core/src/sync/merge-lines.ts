import { diffLines, type Hunk } from './diff-lines.ts';

/** One side's changes, by index of the base line. */
interface LineEdits {
  /** The lines inserted before the base line. */
  insertions: Map<number, string[]>;
  /** The line that replaces the base line. A deletion has none. */
  replacements: Map<number, string[]>;
}

function indexEdits(hunks: Hunk[]): LineEdits {
  const edits: LineEdits = { insertions: new Map(), replacements: new Map() };
  for (const { startIndex, removedCount, addedLines } of hunks) {
    for (let offset = 0; offset < removedCount; offset++) {
      edits.replacements.set(startIndex + offset, addedLines.slice(offset, offset + 1));
    }
    edits.insertions.set(startIndex + removedCount, addedLines.slice(removedCount));
  }
  return edits;
}

function isSubsequence(lines: string[], containingLines: string[]): boolean {
  let matchCount = 0;
  for (const line of containingLines) {
    if (line === lines[matchCount]) {
      matchCount++;
    }
  }
  return matchCount === lines.length;
}

/** Keeps both blocks whole, unless one already contains the other. */
function combineBlocks(leftLines: string[] = [], rightLines: string[] = []): string[] {
  if (isSubsequence(rightLines, leftLines)) {
    return leftLines;
  }
  return isSubsequence(leftLines, rightLines) ? rightLines : leftLines.concat(rightLines);
}

/**
 * Merges two edits of `baseText`: both sides' deletions apply and both sides' insertions are kept, so a line
 * edited on both sides appears in both versions, `leftText`'s first. Returns null past the diff limit.
 */
export function mergeLines(baseText: string, leftText: string, rightText: string): string | null {
  if (leftText === baseText || leftText === rightText) {
    return rightText;
  }
  if (rightText === baseText) {
    return leftText;
  }
  const baseLines = baseText.split('\n');
  const leftHunks = diffLines(baseLines, leftText.split('\n'));
  const rightHunks = diffLines(baseLines, rightText.split('\n'));
  if (leftHunks === null || rightHunks === null) {
    return null;
  }
  const left = indexEdits(leftHunks);
  const right = indexEdits(rightHunks);
  const getInsertedLines = (index: number) =>
    combineBlocks(left.insertions.get(index), right.insertions.get(index));
  const mergedLines = baseLines.flatMap((baseLine, index) => {
    const isEdited = left.replacements.has(index) || right.replacements.has(index);
    const lines = isEdited
      ? combineBlocks(left.replacements.get(index), right.replacements.get(index))
      : [baseLine];
    return getInsertedLines(index).concat(lines);
  });
  return mergedLines.concat(getInsertedLines(baseLines.length)).join('\n');
}

/** Merges two texts whose base is unknown, by keeping every line of both. Returns null past the diff limit. */
export function uniteLines(leftText: string, rightText: string): string | null {
  const leftLines = leftText.split('\n');
  const hunks = diffLines(leftLines, rightText.split('\n'));
  if (hunks === null) {
    return null;
  }
  const { replacements } = indexEdits(hunks);
  const commonText = leftLines.filter((_line, index) => !replacements.has(index)).join('\n');
  return mergeLines(commonText, leftText, rightText);
}
