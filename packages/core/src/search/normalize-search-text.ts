const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u065F]/g;
// Thai, kana, Han and Hangul syllables, and every surrogate pair: rare Han, and emoji that FTS5 takes for letters.
const UNSPACED_CHARACTER_PATTERN =
  /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF]|[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const FOLDED_LETTERS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

export const TOKEN_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
// FTS5 takes this private-use character for a letter, and TOKEN_PATTERN does not.
const TITLE_MARK = '\uE000';

export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** Returns `text` in lowercase and without accents. The length can change. */
export function foldText(text: string): string {
  if (isAscii(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(FOLDED_LETTER_PATTERN, (letter) => FOLDED_LETTERS[letter] ?? letter);
}

/** Returns true when `text` has a character of a script that is written without spaces between words. */
export function hasUnspacedCharacter(text: string): boolean {
  return text.search(UNSPACED_CHARACTER_PATTERN) !== -1;
}

/** Makes the tokens of a title distinct from those of a body, so a title search reads no body's occurrences. */
export function markTitleTokens(normalizedText: string): string {
  return TITLE_MARK + (normalizedText.match(TOKEN_PATTERN) ?? []).join(` ${TITLE_MARK}`);
}

/** Normalizes indexed text and queries alike, so FTS5 matches across case, accents and unspaced CJK. */
export function normalizeSearchText(text: string): string {
  if (isAscii(text)) {
    return text.toLowerCase();
  }
  return foldText(text).replace(UNSPACED_CHARACTER_PATTERN, ' $& ');
}
