// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Replaces NUL and lone surrogates, which PostgreSQL rejects, with U+FFFD. The length is unchanged. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '\uFFFD');
}
