import ICAL from 'ical.js';

// Matches the zone in `DTSTART;TZID=(UTC+01:00) Amsterdam:20270308T090000`, whose colon requires quotes.
const UNQUOTED_TZID_PATTERN = /^([A-Z-]+;TZID=)([^";:]*:[^";:]*)(?=:\d{8})/;

// Matches `DTSTART;VALUE=DATETIME`, a misspelling of DATE-TIME.
const DATETIME_TYPE_PATTERN = /^((?:[^":]|"[^"]*")*;VALUE=)DATETIME(?=[;:])/i;

/** Drops empty parts and a COUNT of 0 or -1, which some producers write for a rule without a count. */
function normalizeRule(line: string): string {
  const parts = line.toUpperCase().replaceAll(' ', '').split(';');
  return parts.filter((part) => !part.endsWith('=') && !['COUNT=0', 'COUNT=-1'].includes(part)).join(';');
}

function normalizeLine(line: string): string {
  return /^(RRULE|EXRULE):/i.test(line)
    ? normalizeRule(line)
    : line.trimEnd().replace(UNQUOTED_TZID_PATTERN, '$1"$2"').replace(DATETIME_TYPE_PATTERN, '$1DATE-TIME');
}

function isValidLine(line: string): boolean {
  try {
    return /^(BEGIN|END):/i.test(line) || Boolean(ICAL.parse.property(line));
  } catch {
    return false;
  }
}

/** Unfolds `icsText` and corrects or drops malformed lines, for one of which ical.js would refuse every event. */
export function normalizeLines(icsText: string): string {
  const unfoldedText = icsText
    .trim()
    .replace(/\r+\n?/g, '\n')
    .replace(/\n[ \t]/g, '');
  return unfoldedText.split('\n').map(normalizeLine).filter(isValidLine).join('\r\n');
}
