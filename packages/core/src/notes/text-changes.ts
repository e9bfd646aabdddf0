import { diffLines } from '../sync/diff-lines.ts';

/** Replaces `from` up to `to`. The changes of one list are in order, and all refer to the original text. */
export type TextChange = { from: number; to: number; insert: string };

export function applyTextChanges(text: string, changes: TextChange[]): string {
  let result = '';
  let offset = 0;
  for (const { from, to, insert } of changes) {
    result += text.slice(offset, from) + insert;
    offset = to;
  }
  return result + text.slice(offset);
}

/** Returns the change that replaces `removedText`, at `offset`, without the start and end that stay equal. */
function createMinimalChange(offset: number, removedText: string, addedText: string): TextChange {
  const maxLength = Math.min(removedText.length, addedText.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && removedText[prefixLength] === addedText[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    removedText.at(-1 - suffixLength) === addedText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return {
    from: offset + prefixLength,
    to: offset + removedText.length - suffixLength,
    insert: addedText.slice(prefixLength, addedText.length - suffixLength),
  };
}

function splitAfterNewlines(text: string): string[] {
  return text.match(/[^\n]*\n|[^\n]+/g) ?? [];
}

/** Returns changes that turn `oldText` into `newText` and leave equal lines, and a cursor in them, alone. */
export function diffText(oldText: string, newText: string): TextChange[] {
  const oldLines = splitAfterNewlines(oldText);
  const hunks = diffLines(oldLines, splitAfterNewlines(newText));
  if (hunks === null) {
    return [createMinimalChange(0, oldText, newText)];
  }
  let offset = 0;
  let lineIndex = 0;
  return hunks.map(({ startIndex, removedCount, addedLines }) => {
    offset += oldLines.slice(lineIndex, startIndex).join('').length;
    lineIndex = startIndex;
    const removedText = oldLines.slice(startIndex, startIndex + removedCount).join('');
    return createMinimalChange(offset, removedText, addedLines.join(''));
  });
}
