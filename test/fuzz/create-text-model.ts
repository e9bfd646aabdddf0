export function extractWords(text) {
  return text.match(/\bword\d+\b/g) ?? [];
}

/** Records what was typed and deleted on all devices. Every typed word is unique. */
export function createTextModel() {
  const expectedWords = new Set();
  let wordCount = 0;
  return {
    expectedWords,
    removedLines: new Set(),
    createWord() {
      const word = `word${wordCount++}`;
      expectedWords.add(word);
      return word;
    },
    deleteWords(text) {
      extractWords(text).forEach((word) => expectedWords.delete(word));
    },
  };
}
