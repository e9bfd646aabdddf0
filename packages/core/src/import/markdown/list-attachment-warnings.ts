import { decodeLinkPath, getFileName } from '../files/file-path.ts';
import { describeOmittedAttachment } from '../import-warnings.ts';

// A link's destination, plain or in angle brackets, or the target of an ![[embed]].
const FILE_REFERENCE_PATTERN =
  /\]\((?:<([^<>\n]+)>|((?:[^\s()[\]]|\([^\s()]*\)){1,2000})[\s)])|!\[\[([^[\]|#\n]+)/g;
const URL_PATTERN = /^([a-z][a-z\d+.-]*:|\/\/|www\.|#)/i;
const ATTACHMENT_EXTENSION_PATTERN = /\.(?!md$|markdown$)[a-z][a-z\d]{1,9}$/i;

/** Returns a warning for each local file, other than a note, that `markdown` links to or embeds. */
export function listAttachmentWarnings(markdown: string): string[] {
  if (!markdown.includes('](') && !markdown.includes('![[')) {
    return [];
  }
  return Array.from(
    markdown.matchAll(FILE_REFERENCE_PATTERN),
    (match) => match[1] ?? match[2] ?? match[3] ?? '',
  )
    .filter((path) => !URL_PATTERN.test(path) && ATTACHMENT_EXTENSION_PATTERN.test(path))
    .map((path) => describeOmittedAttachment(getFileName(decodeLinkPath(path))));
}
