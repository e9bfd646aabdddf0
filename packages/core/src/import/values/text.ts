export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Removes leading blank lines and trailing whitespace. The first line keeps its indentation. */
export function trimBlankLines(text: string): string {
  return text.replace(/^\s*\n/, '').trimEnd();
}

/** Joins the paragraphs that are not blank. */
export function joinParagraphs(paragraphs: string[]): string {
  return paragraphs
    .map(trimBlankLines)
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

/** Returns at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns 0 for empty text and NaN for text that is not a number. Spreadsheets write -1 as −1 or (1) too. */
export function parseNumber(text: string): number {
  return Number(
    text
      .normalize('NFKC')
      .replace(/^−(.*)|^\((.*)\)$/, '-$1$2')
      .replace(/,0+$/, ''),
  );
}

// A spreadsheet rewrites true in its own language.
const TRUE_PATTERN = /^(true|yes|y|1|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;

export function parseBoolean(text: string): boolean {
  return TRUE_PATTERN.test(text.trim());
}
