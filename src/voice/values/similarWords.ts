/** Finds the known words that sound like a heard word, or are spelled almost the same. */
import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';

import { addToIndex } from './mentions';

const MIN_WORD_LENGTH = 3;
/** Shorter words differ by one letter too often. */
const MIN_MISSPELLING_LENGTH = 5;

export interface SimilarWordIndex {
  wordsBySound: Map<string, string[]>;
  wordsByInitial: Map<string, string[]>;
}

export function createSimilarWordIndex(words: Iterable<string>): SimilarWordIndex {
  const index: SimilarWordIndex = { wordsBySound: new Map(), wordsByInitial: new Map() };
  for (const word of words) {
    if (word.length < MIN_WORD_LENGTH || /\d/.test(word)) continue;
    for (const sound of doubleMetaphone(word)) addToIndex(index.wordsBySound, sound, word);
    addToIndex(index.wordsByInitial, word.charAt(0), word);
  }
  return index;
}

/** Returns the closest words. Those that sound alike may differ in `maxShare` of their letters. */
export function findSimilarWords(
  index: SimilarWordIndex,
  heard: string,
  maxShare: number,
): string[] {
  if (heard.length < MIN_WORD_LENGTH || /\d/.test(heard)) return [];
  const soundAlikes = doubleMetaphone(heard)
    .flatMap((sound) => index.wordsBySound.get(sound) ?? [])
    .filter((word) => distance(word, heard) <= Math.max(word.length, heard.length) * maxShare);
  const sameInitial =
    heard.length < MIN_MISSPELLING_LENGTH ? [] : index.wordsByInitial.get(heard.charAt(0));
  const misspellings = (sameInitial ?? []).filter(
    (word) => Math.abs(word.length - heard.length) <= 1 && distance(word, heard) <= 1,
  );
  const words = [...new Set([...soundAlikes, ...misspellings])];
  const minDistance = Math.min(...words.map((word) => distance(word, heard)));
  return words.filter((word) => distance(word, heard) === minDistance);
}
