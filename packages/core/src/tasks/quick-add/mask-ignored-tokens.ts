import type { QuickAddToken } from './build-tokens.ts';
import { splitWords, type Word } from './split-words.ts';

export type IgnoredToken = Pick<QuickAddToken, 'text' | 'start'>;

/**
 * Clears the text of the words of each ignored token, so that no matcher recognizes them. Edits move a
 * token, so it is found by its words; `start` only selects among several occurrences.
 */
export function maskIgnoredTokens(allWords: Word[], ignoredTokens: readonly IgnoredToken[]): void {
  for (const token of ignoredTokens) {
    const words = allWords.filter((word) => !word.isPunctuation);
    const tokenWords = splitWords(token.text).filter((word) => !word.isPunctuation);
    const [nearest] = words
      .map((word, index) => ({ index, distance: Math.abs(word.start - token.start) }))
      .filter(({ index }) => tokenWords.every(({ text }, offset) => words[index + offset]?.text === text))
      .sort((left, right) => left.distance - right.distance);
    for (const word of nearest ? words.slice(nearest.index, nearest.index + tokenWords.length) : []) {
      word.text = '';
    }
  }
}
