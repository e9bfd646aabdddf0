import { createWordSet, MONTHS_BY_NAME, WEEKDAYS_BY_NAME } from './vocabulary.ts';

/** A word or a run of punctuation. `start` and the exclusive `end` are UTF-16 offsets in the input. */
export interface Word {
  /** Lowercase, without the period of an abbreviation. */
  text: string;
  start: number;
  end: number;
  isPunctuation: boolean;
}

// A quotation or URL is a single word, so no matcher sees its parts.
const QUOTATION = /"[^"]*"|“[^“”]*”/;
const URL = /(?:https?:\/\/|www\.)\S+/;
// The comma of a thousands separator does not end a word.
const PLAIN_WORD = /[^\s,;()]+(?:,\d{3}\b[^\s,;()]*)*/;
const WORD_PATTERN = new RegExp(`${QUOTATION.source}|${URL.source}|${PLAIN_WORD.source}|\\S`, 'g');

const PUNCTUATION = createWordSet(', ; ( ) . : ! ? …');

function isAbbreviation(text: string): boolean {
  const isName = MONTHS_BY_NAME.has(text) || WEEKDAYS_BY_NAME.has(text);
  return (isName && text.length <= 4) || text.endsWith('.m');
}

export function splitWords(input: string): Word[] {
  const words: Word[] = [];
  for (const { 0: chunk, index: start } of input.matchAll(WORD_PATTERN)) {
    let length = chunk.length;
    while (PUNCTUATION.has(chunk.charAt(length - 1))) {
      length--;
    }
    const text = chunk.slice(0, length).toLowerCase();
    if (chunk[length] === '.' && isAbbreviation(text)) {
      length++;
    }
    if (length > 0) {
      words.push({ text, start, end: start + length, isPunctuation: false });
    }
    if (length < chunk.length) {
      words.push({
        text: chunk.slice(length),
        start: start + length,
        end: start + chunk.length,
        isPunctuation: true,
      });
    }
  }
  return words;
}
