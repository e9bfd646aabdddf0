const LINE_ID_LENGTH = 6;
const LINE_ID_PATTERN = / \^([a-z0-9]{6})$/m;
const ALL_LINE_IDS_PATTERN = new RegExp(LINE_ID_PATTERN, 'gm');

/** Derives a line id from the first 32 bits of a random UUID. */
export function createLineId(uuid: string): string {
  return parseInt(uuid.slice(0, 8), 16).toString(36).padStart(LINE_ID_LENGTH, '0').slice(-LINE_ID_LENGTH);
}

/** Returns the text that ends a line which is linked to a task, for example " ^k3x9q2". */
export function formatLineId(lineId: string): string {
  return ` ^${lineId}`;
}

export function getLineId(line: string): string | null {
  return LINE_ID_PATTERN.exec(line)?.[1] ?? null;
}

export function isLineId(text: string): boolean {
  return getLineId(formatLineId(text)) === text;
}

export function removeLineIds(markdown: string): string {
  return markdown.includes('^') ? markdown.replace(ALL_LINE_IDS_PATTERN, '') : markdown;
}
