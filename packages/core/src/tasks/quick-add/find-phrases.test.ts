import { expect, test } from 'vitest';
import { findPhrases } from './find-phrases.ts';
import { splitWords } from './split-words.ts';

function countWordReads(input) {
  let readCount = 0;
  const words = new Proxy(splitWords(input), {
    get(target, key) {
      readCount++;
      return target[key];
    },
  });
  findPhrases({
    input,
    words,
    now: new Date('2027-01-07'),
    localNow: null,
    timeZone: 'UTC',
    locale: 'en-US',
    listNames: [],
  });
  return readCount;
}

test.each(['mon, ', 'every ', '1st and ', 'at 5 ', 'a week from ', 'starting monday ', '- '])(
  'the work on repetitions of "%s" grows linearly',
  (fragment) => {
    expect(countWordReads(fragment.repeat(600)) / countWordReads(fragment.repeat(300))).toBeLessThan(2.2);
  },
);
