import { DomUtils, ElementType, parseDocument } from 'htmlparser2';
import { toLinkTitle } from '../../notes/markdown/wiki-links.ts';
import { trimBlankLines } from '../values/text.ts';

type EnmlNode = ReturnType<typeof parseDocument>['children'][number];
type EnmlElement = Extract<EnmlNode, { attribs: object }>;

export const ENCRYPTED_TEXT_NOTICE = 'Encrypted text not imported';

// Unicode reserves these noncharacters for internal use. None remains in the output.
const BLOCK_BOUNDARY = '\uFDD0';
const OPEN_CHECKBOX = '\uFDD1';
const CHECKED_CHECKBOX = '\uFDD2';
const BLANK_LINE = `${BLOCK_BOUNDARY}\n${BLOCK_BOUNDARY}`;
/** Stands for a space that must survive HTML whitespace collapsing, such as indentation. */
const FIXED_SPACE = '\u00A0';

const TEXT_RUN_PATTERN = /[^\n\uFDD1\uFDD2]+/g;
const LEADING_CHECKBOX_PATTERN = /^([ >]*)(?:- |\d+\. )?(?=[\uFDD1\uFDD2])/gm;

const BLOCK_NAMES = new Set('address article center dd div dl dt li section td th tr'.split(' '));
const HIDDEN_NAMES = new Set(['head', 'script', 'style', 'title']);

function hasStyle({ attribs }: EnmlElement, declaration: string): boolean {
  return attribs.style?.replaceAll(' ', '').includes(declaration) ?? false;
}

function isElementNamed(node: EnmlNode | null, names: string[]): node is EnmlElement {
  return node !== null && 'attribs' in node && names.includes(node.name);
}

/** Splits rendered text at block boundaries and line breaks. A break that ends a block adds no line. */
function splitLines(rendered: string): string[] {
  return rendered
    .replace(/ {2,}/g, ' ')
    .split(BLOCK_BOUNDARY)
    .filter((block) => block !== '' && block !== ' ')
    .flatMap((block) => block.replace(/\n ?$/, '').split('\n'))
    .map((line) => line.replace(/^ | $/g, ''));
}

function createBlock(lines: string[]): string {
  return BLOCK_BOUNDARY + lines.join('\n') + BLOCK_BOUNDARY;
}

function createParagraph(lines: string[]): string {
  return BLANK_LINE + createBlock(lines) + BLANK_LINE;
}

function listNonBlankLines(rendered: string): string[] {
  return splitLines(rendered).filter((line) => line.trim() !== '');
}

function renderChildren(element: { children: EnmlNode[] }): string {
  return element.children.map(renderNode).join('');
}

/** Markdown emphasis cannot span lines or start or end with a space, so each trimmed run is wrapped. */
function wrapInline(rendered: string, marker: string): string {
  if (rendered.includes(BLOCK_BOUNDARY)) {
    return rendered;
  }
  return rendered.replace(TEXT_RUN_PATTERN, (run) => {
    const text = run.trim();
    return text === '' ? run : run.replace(text, () => marker + text + marker);
  });
}

function renderStyledSpan(element: EnmlElement): string {
  const bold = hasStyle(element, 'font-weight:bold') ? '**' : '';
  const italic = hasStyle(element, 'font-style:italic') ? '*' : '';
  const strikethrough = hasStyle(element, 'line-through') ? '~~' : '';
  return [bold + italic, strikethrough]
    .filter((marker) => marker !== '')
    .reduce(wrapInline, renderChildren(element));
}

function formatLink(label: string, url: string): string {
  return `[${label}](${/[\s()]/.test(url) ? `<${url}>` : url})`;
}

function renderLink(element: EnmlElement): string {
  const { href = '' } = element.attribs;
  const content = renderChildren(element);
  if (href === '') {
    return content;
  }
  const label = listNonBlankLines(content).join(' ');
  // An export has no note ids, and Evernote labels a link to a note with that note's title.
  if (href.startsWith('evernote:') && label !== '') {
    return `[[${toLinkTitle(label)}]]`;
  }
  const link = label === '' || label === href ? href : formatLink(label, href);
  return `${content.startsWith(' ') ? ' ' : ''}${link}${content.endsWith(' ') ? ' ' : ''}`;
}

function renderImage({ attribs: { src = '', alt = '' } }: EnmlElement): string {
  return /^https?:/i.test(src) ? `!${formatLink(alt, src)}` : alt;
}

function renderCodeText(node: EnmlNode): string {
  if (!('attribs' in node)) {
    return node.type === ElementType.Text ? node.data.replaceAll(' ', FIXED_SPACE) : '';
  }
  const text = node.name === 'br' ? '\n' : node.children.map(renderCodeText).join('');
  return BLOCK_NAMES.has(node.name) ? createBlock([text]) : text;
}

function renderCodeBlock(element: EnmlElement): string {
  const lines = splitLines(renderCodeText(element)).map((line) => line || FIXED_SPACE);
  const fence = lines.some((line) => line.includes('```')) ? '~~~~' : '```';
  return createBlock([fence, ...lines, fence]);
}

function renderList(list: EnmlElement): string {
  const isChecklist = hasStyle(list, '--en-todo:true');
  let itemNumber = Number.parseInt(list.attribs.start ?? '', 10) || 1;
  let indent = '';
  const lines = list.children.flatMap((child) => {
    const childLines = listNonBlankLines(renderNode(child));
    // Evernote writes a nested list as a sibling of the item that it belongs to.
    if (!isElementNamed(child, ['li'])) {
      return childLines.map((line) => indent + line);
    }
    const marker = list.name === 'ol' ? `${itemNumber++}. ` : '- ';
    const checkbox = hasStyle(child, '--en-checked:true') ? CHECKED_CHECKBOX : OPEN_CHECKBOX;
    const [firstLine = '', ...otherLines] = childLines;
    indent = FIXED_SPACE.repeat(marker.length);
    return [marker + (isChecklist ? checkbox : '') + firstLine, ...otherLines.map((line) => indent + line)];
  });
  return createBlock(lines) + BLANK_LINE;
}

function renderTableCell(cell: EnmlElement): string {
  return listNonBlankLines(renderChildren(cell)).join('<br>').replaceAll('|', '\\|');
}

function renderTable(table: EnmlElement): string {
  const rows = DomUtils.getElementsByTagName('tr', table).map((row) =>
    row.children.filter((child) => isElementNamed(child, ['td', 'th'])),
  );
  const columnCount = rows.reduce((maxCount, cells) => Math.max(maxCount, cells.length), 0);
  // Web clips use nested and one-column tables for layout.
  if (columnCount < 2 || DomUtils.existsOne(({ name }) => name === 'table', table.children)) {
    return createBlock([renderChildren(table)]);
  }
  const [firstRow = [], ...otherRows] = rows.map((cells) => cells.map(renderTableCell));
  const headerRow = Array.from({ length: columnCount }, (_, index) => firstRow[index] ?? '');
  const lines = [headerRow, headerRow.map(() => '---'), ...otherRows].map((row) => `| ${row.join(' | ')} |`);
  const captions = table.children.filter((child) => isElementNamed(child, ['caption']));
  return createBlock(captions.map(renderChildren)) + createParagraph(lines);
}

function renderHeading(element: EnmlElement): string {
  const text = listNonBlankLines(renderChildren(element)).join(' ');
  return text === '' ? BLANK_LINE : createParagraph([`${'#'.repeat(Number(element.name[1]))} ${text}`]);
}

function renderElement(element: EnmlElement): string {
  // A task group holds only placeholder text. Its tasks are elements of the note.
  if (HIDDEN_NAMES.has(element.name) || hasStyle(element, '--en-task-group:true')) {
    return BLOCK_BOUNDARY;
  }
  if (element.name === 'pre' || hasStyle(element, '-en-codeblock:true')) {
    return renderCodeBlock(element);
  }
  if (/^h[1-6]$/.test(element.name)) {
    return renderHeading(element);
  }
  switch (element.name) {
    case 'br':
      return '\n';
    case 'hr':
      return createParagraph(['---']);
    case 'p':
      return createParagraph([renderChildren(element)]);
    case 'blockquote':
      return createParagraph(listNonBlankLines(renderChildren(element)).map((line) => `> ${line}`));
    case 'ul':
    case 'ol':
      return renderList(element);
    case 'table':
      return renderTable(element);
    case 'b':
    case 'strong':
      return wrapInline(renderChildren(element), '**');
    case 'i':
    case 'em':
      return wrapInline(renderChildren(element), '*');
    case 's':
    case 'strike':
    case 'del':
      return wrapInline(renderChildren(element), '~~');
    case 'code':
      return wrapInline(renderChildren(element), '`');
    case 'a':
      return renderLink(element);
    case 'img':
      return renderImage(element);
    case 'en-todo':
      return (
        (element.attribs.checked === 'true' ? CHECKED_CHECKBOX : OPEN_CHECKBOX) + renderChildren(element)
      );
    case 'en-crypt':
      return `(${ENCRYPTED_TEXT_NOTICE})`;
    default:
      return BLOCK_NAMES.has(element.name)
        ? createBlock([renderChildren(element)])
        : renderStyledSpan(element);
  }
}

function renderNode(node: EnmlNode): string {
  if ('attribs' in node) {
    return renderElement(node);
  }
  return node.type === ElementType.Text ? node.data.replace(/[ \t\r\n]+/g, ' ') : '';
}

/** Converts ENML, Evernote's subset of XHTML, to Markdown with one line for each line of the note. */
export function convertEnml(enml: string): string {
  const markdown = splitLines(renderChildren(parseDocument(enml, { recognizeSelfClosing: true })))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .replaceAll(FIXED_SPACE, ' ')
    .replace(LEADING_CHECKBOX_PATTERN, '$1- ')
    .replace(/\uFDD1 */g, '[ ] ')
    .replace(/\uFDD2 */g, '[x] ');
  const lines = markdown.split('\n').map((line) => line.trimEnd());
  return trimBlankLines(lines.join('\n'));
}
