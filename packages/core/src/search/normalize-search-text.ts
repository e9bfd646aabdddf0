const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;
// Kana, Han and Hangul syllables.
const CJK_CHARACTER_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\uF900-\uFAFF]/g;
const FOLDED_LETTERS: Record<string, string> = { ß: 'ss', ł: 'l', ø: 'o', đ: 'd', æ: 'ae', œ: 'oe' };

/** Normalizes indexed text and queries alike, so FTS5 matches across case, accents and unspaced CJK. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .normalize('NFC')
    .replace(/[ßłøđæœ]/g, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .replace(CJK_CHARACTER_PATTERN, ' $& ');
}
