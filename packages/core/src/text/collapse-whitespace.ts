/** Returns `text` on one line: trimmed, with each run of whitespace replaced by one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
