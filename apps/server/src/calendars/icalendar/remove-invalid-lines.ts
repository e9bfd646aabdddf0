import ICAL from 'ical.js';

function isValidLine(line: string): boolean {
  try {
    return /^(BEGIN|END):/i.test(line) || Boolean(ICAL.parse.property(line));
  } catch {
    return false;
  }
}

/** Unfolds `icsText` and drops malformed lines, for one of which ical.js would refuse every event. */
export function removeInvalidLines(icsText: string): string {
  const unfoldedText = icsText
    .trim()
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '');
  return unfoldedText.split('\n').filter(isValidLine).join('\r\n');
}
