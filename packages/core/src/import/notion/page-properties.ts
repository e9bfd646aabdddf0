import { normalizeName } from '../values/read-csv-table.ts';
import { readInstant, type DateContext } from '../values/resolve-timestamp.ts';

const PROPERTY_LINE_PATTERN = /^([^:\n]{1,100}): (.*)$/;

/** A row page starts with one paragraph of `Property: value` lines. */
function splitFirstParagraph(body: string): { lines: string[]; rest: string } {
  const [paragraph = ''] = body.split('\n\n', 1);
  return { lines: paragraph.split('\n'), rest: body.slice(paragraph.length) };
}

function matchProperty(line: string, columns: string[]): string | undefined {
  const [, name, value] = PROPERTY_LINE_PATTERN.exec(line) ?? [];
  return name !== undefined && columns.includes(normalizeName(name)) ? value?.trim() : undefined;
}

/** Returns the value of the first property whose normalized name is in `columns`, or ''. */
export function getPageProperty(body: string, columns: string[]): string {
  const values = splitFirstParagraph(body).lines.map((line) => matchProperty(line, columns));
  return values.find((value) => value !== undefined) ?? '';
}

export function removePageProperties(body: string, columns: string[]): string {
  const { lines, rest } = splitFirstParagraph(body);
  return lines.filter((line) => matchProperty(line, columns) === undefined).join('\n') + rest;
}

/** Returns the dates that a page has as properties. They stay in its text, so none is reported as unparsed. */
export function readPageDates(body: string, context: DateContext) {
  const readDate = (columns: string[]) => readInstant(getPageProperty(body, columns), context, []);
  return {
    createdAt: readDate(['created', 'createdtime', 'datecreated']),
    editedAt: readDate(['lastedited', 'lasteditedtime', 'updated']),
    completedAt: readDate(['completedon']),
  };
}
