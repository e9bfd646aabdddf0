import { classifyWord } from './classify-word.ts';
import { createWordSet, MONTHS_BY_NAME, WEEKDAYS_BY_NAME, WORDS_BY_SHORTHAND } from './vocabulary.ts';

/** A word or a run of punctuation. `start` and the exclusive `end` are UTF-16 offsets in the input. */
export interface Word {
  /** Lowercase, without the period of an abbreviation, and with a shorthand such as "nxt" spelled out. */
  text: string;
  /** The classifyWord symbol of the first word from here that is not a lead-in: ORDINAL for "on the 5th". */
  head: string;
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
const ABBREVIATIONS = createWordSet('tmr tmrw tmw tmro wk wks wknd');

function isAbbreviation(text: string): boolean {
  const isName = MONTHS_BY_NAME.has(text) || WEEKDAYS_BY_NAME.has(text);
  return (isName && text.length <= 4) || ABBREVIATIONS.has(text) || text.endsWith('.m');
}

/** Gives each lead-in word the head of the word after it. */
function assignLeadInHeads(words: Word[]): void {
  for (let index = words.length - 1; index >= 0; index--) {
    const word = words[index];
    if (word?.head === 'LEAD_IN') {
      word.head = words[index + 1]?.head ?? '';
    }
  }
}

function createWord(text: string, start: number, end: number): Word {
  const head = classifyWord(text);
  const fullText = head === 'SHORTHAND' && WORDS_BY_SHORTHAND.get(text);
  if (fullText) {
    return createWord(fullText, start, end);
  }
  return { text, head, start, end, isPunctuation: head === 'DASH' };
}

/** Splits a chunk that ends with punctuation, such as "friday!" or "Jan.". */
function splitPunctuation(chunk: string, start: number): Word[] {
  let length = chunk.length;
  while (PUNCTUATION.has(chunk.charAt(length - 1))) {
    length--;
  }
  const text = chunk.slice(0, length).toLowerCase();
  if (chunk[length] === '.' && isAbbreviation(text)) {
    length++;
  }
  const words = length > 0 ? [createWord(text, start, start + length)] : [];
  if (length < chunk.length) {
    words.push({
      text: chunk.slice(length),
      head: '',
      start: start + length,
      end: start + chunk.length,
      isPunctuation: true,
    });
  }
  return words;
}

export function splitWords(input: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const chunk of input.match(WORD_PATTERN) ?? []) {
    const start = input.indexOf(chunk, end);
    end = start + chunk.length;
    if (PUNCTUATION.has(input.charAt(end - 1))) {
      words.push(...splitPunctuation(chunk, start));
    } else {
      words.push(createWord(chunk.toLowerCase(), start, end));
    }
  }
  assignLeadInHeads(words);
  return words;
}
