const LINE_PREFIX_PATTERN = /^((?: {0,3}> ?)*)([ \t]*)(#{1,6} |(?:[-*+]|\d{1,9}[.)]) (?:\[[ xX]\] )?)?/;

export type LineKind = 'text' | 'heading' | 'bullet' | 'numbered' | 'checklist';

/** The block markup that starts a line, in order: `quote`, `indent`, `marker`. */
export interface LinePrefix {
  kind: LineKind;
  quote: string;
  indent: string;
  /** For example "## ", "- ", "3. " or "- [x] ". */
  marker: string;
  isChecked: boolean;
  length: number;
}

function getLineKind(marker: string): LineKind {
  if (marker === '') {
    return 'text';
  }
  if (marker.startsWith('#')) {
    return 'heading';
  }
  if (marker.endsWith('] ')) {
    return 'checklist';
  }
  return /^\d/.test(marker) ? 'numbered' : 'bullet';
}

export function parseLinePrefix(line: string): LinePrefix {
  const [prefix = '', quote = '', indent = '', marker = ''] = LINE_PREFIX_PATTERN.exec(line) ?? [];
  const isChecked = /x/i.test(marker);
  return { kind: getLineKind(marker), quote, indent, marker, isChecked, length: prefix.length };
}

/** Returns `line` with its checkbox set. A line without a checkbox is returned unchanged. */
export function setLineChecked(line: string, isChecked: boolean): string {
  const prefix = parseLinePrefix(line);
  if (prefix.kind !== 'checklist' || prefix.isChecked === isChecked) {
    return line;
  }
  return line.replace(/\[.\]/, isChecked ? '[x]' : '[ ]');
}
