import { trimBlankLines } from '../values/text.ts';

const LEADING_HEADING_PATTERN = /^#[^\S\n]+(\S.*)/;

/** Returns the text of the level 1 heading that starts `markdown`, if any, and the body below it. */
export function splitLeadingHeading(markdown: string): { heading: string | null; body: string } {
  const text = trimBlankLines(markdown);
  const [line = '', heading = null] = LEADING_HEADING_PATTERN.exec(text) ?? [];
  return { heading, body: trimBlankLines(text.slice(line.length)) };
}
