import { Parser } from 'htmlparser2';
import { escapeHtmlText } from './escape-html-text.ts';

// Google stores HTML from its own editor and plain text from other clients in the same field.
const HTML_PATTERN =
  /<\/?(a|b|br|div|em|html|html-blob|i|li|ol|p|span|strong|table|u|ul)(\s[^<>]*)?\/?>|&(amp|lt|gt|nbsp|quot|#\d+);/i;
const BLOCK_TAG_PATTERN = /^(div|h[1-6]|li|ol|p|tr|ul)$/;

/** Returns a description as plain text. A link whose text is not its address keeps the address. */
export function parseGoogleDescription(description: string): string {
  if (!HTML_PATTERN.test(description)) {
    return description;
  }
  let text = '';
  let link = { url: '', startIndex: 0 };
  function breakLine(tagName: string): void {
    if (BLOCK_TAG_PATTERN.test(tagName) && !text.endsWith('\n')) {
      text += '\n';
    }
  }
  const parser = new Parser({
    ontext(content) {
      text += content;
    },
    onopentag(tagName, attributes) {
      breakLine(tagName);
      if (tagName === 'br') {
        text += '\n';
      } else if (tagName === 'li') {
        text += '- ';
      } else if (tagName === 'a') {
        link = { url: attributes.href ?? '', startIndex: text.length };
      }
    },
    onclosetag(tagName) {
      breakLine(tagName);
      if (tagName === 'a' && !text.includes(link.url, link.startIndex)) {
        text += ` (${link.url})`;
      }
    },
  });
  parser.end(description);
  return text;
}

/** Escapes plain text that Google would otherwise display as HTML. */
export function formatGoogleDescription(text: string): string {
  return HTML_PATTERN.test(text) ? escapeHtmlText(text) : text;
}
