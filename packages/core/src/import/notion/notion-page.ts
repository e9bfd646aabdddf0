import { toLinkTitle } from '../../notes/markdown/wiki-links.ts';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import type { Instant } from '../../time/time-zone.ts';
import { createImportKey } from '../create-import-key.ts';
import type { SourceFile } from '../files/byte-reader.ts';
import { getDirectoryPath, getFileStem } from '../files/file-path.ts';
import { readText } from '../files/read-text.ts';
import { splitLeadingHeading } from '../markdown/split-leading-heading.ts';
import { convertToInstant } from '../values/resolve-timestamp.ts';
import { normalizeLineBreaks } from '../values/text.ts';

const ID_SUFFIX_PATTERN = / ?([0-9a-f]{32})$/;
const PAGE_LINK_PATTERN = /\[([^[\]\n]*)\]\((?!https?:)[^\s[\]]{0,2000}?([0-9a-f]{32})\.md\)/g;
const DATABASE_LINK_PATTERN = /\[([^[\]\n]*)\]\((?!https?:)[^\s[\]]{0,2000}?[0-9a-f]{32}(?:_all)?\.csv\)/g;
// A relation property is written as: Title (percent-encoded path).
const RELATION_PATH_PATTERN = / \(\S{0,2000}?[0-9a-f]{32}\.md\)/g;

export interface NotionPage {
  /** The hexadecimal page id, or null when the file was renamed. */
  id: string | null;
  importKey: string;
  directoryPath: string;
  title: string;
  body: string;
  exportedAt: Instant | null;
}

/** Splits "Title 0123…cdef" into its title and id. */
export function splitNotionName(name: string): { title: string; id: string | null } {
  return { title: name.replace(ID_SUFFIX_PATTERN, ''), id: ID_SUFFIX_PATTERN.exec(name)?.[1] ?? null };
}

/** Returns the directory of `path` inside its archive, which the parts of a large export share. */
export function getExportDirectoryPath(path: string): string {
  return getDirectoryPath(path.replace(/^.*\.zip\//i, '')).normalize('NFC');
}

export async function readNotionPage(file: SourceFile): Promise<NotionPage> {
  const text = normalizeLineBreaks(await readText(file));
  const { title: fileTitle, id } = splitNotionName(getFileStem(file.path));
  const { heading, body } = splitLeadingHeading(text);
  return {
    id,
    importKey: id === null ? createImportKey('notion', [fileTitle, text]) : `notion:${id}`,
    directoryPath: getExportDirectoryPath(file.path),
    title: collapseWhitespace(heading ?? fileTitle) || 'Untitled',
    body: body.replace(/^([ \t]*- \[[ x]\]) {2}/gm, '$1 '),
    exportedAt: convertToInstant(file.modifiedAt),
  };
}

/** Replaces links to exported files, which do not exist after the import, with note links or their text. */
export function convertNotionLinks(body: string, noteTitlesById: Map<string | null, string>): string {
  return body
    .replace(PAGE_LINK_PATTERN, (_, label: string, id: string) => {
      const title = noteTitlesById.get(id);
      if (title === undefined) {
        return label;
      }
      const hasOwnLabel = !['', title].includes(collapseWhitespace(label));
      return `[[${toLinkTitle(title)}${hasOwnLabel ? `|${label}` : ''}]]`;
    })
    .replace(DATABASE_LINK_PATTERN, '$1')
    .replace(RELATION_PATH_PATTERN, '');
}
