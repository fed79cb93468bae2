import Fuse from 'fuse.js/basic';
import { getCanonicalWord } from './searchWords';

const TRIGRAM_LENGTH = 3;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_CORRECTION_CANDIDATES = 30;
/** Allows about one wrong letter in three, in a match that starts where the word starts. */
const CORRECTION_OPTIONS = { threshold: 0.34, distance: 5, includeScore: true };

/** The distinct words of an index, grouped for prefix lookup and for spelling correction. */
export interface Vocabulary {
  wordsByInitial: Map<string, string[]>;
  wordsByTrigram: Map<string, string[]>;
}

function listTrigrams(word: string): string[] {
  // The leading space gives the start of the word a trigram of its own.
  const paddedWord = ` ${word}`;
  const trigrams: string[] = [];
  for (let end = TRIGRAM_LENGTH; end <= paddedWord.length; end++) {
    trigrams.push(paddedWord.slice(end - TRIGRAM_LENGTH, end));
  }
  return trigrams;
}

function groupWords(words: string[], listKeys: (word: string) => string[]): Map<string, string[]> {
  const wordsByKey = new Map<string, string[]>();
  for (const word of words) {
    for (const key of listKeys(word)) {
      const group = wordsByKey.get(key);
      if (group) group.push(word);
      else wordsByKey.set(key, [word]);
    }
  }
  return wordsByKey;
}

export function buildVocabulary(words: string[]): Vocabulary {
  return {
    wordsByInitial: groupWords(words, (word) => [word.charAt(0)]),
    wordsByTrigram: groupWords(words, listTrigrams),
  };
}

function findCompletions(vocabulary: Vocabulary, queryWord: string): string[] {
  const canonicalWord = getCanonicalWord(queryWord);
  const words = vocabulary.wordsByInitial.get(queryWord.charAt(0)) ?? [];
  return words.filter((word) => word.startsWith(queryWord) || word.startsWith(canonicalWord));
}

function findCorrections(vocabulary: Vocabulary, queryWord: string): string[] {
  const sharedTrigramCounts = new Map<string, number>();
  for (const trigram of listTrigrams(queryWord)) {
    for (const word of vocabulary.wordsByTrigram.get(trigram) ?? []) {
      sharedTrigramCounts.set(word, (sharedTrigramCounts.get(word) ?? 0) + 1);
    }
  }
  const candidates = [...sharedTrigramCounts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_CORRECTION_CANDIDATES)
    .map(([word]) => word);

  const matches = new Fuse(candidates, CORRECTION_OPTIONS).search(queryWord);
  return matches.filter(({ score }) => score === matches[0]?.score).map(({ item }) => item);
}

/** Returns the words that start with `queryWord` or, if there are none, the closest spellings. */
export function findMatchingWords(vocabulary: Vocabulary, queryWord: string): string[] {
  const completions = findCompletions(vocabulary, queryWord);
  if (completions.length > 0 || queryWord.length < MIN_CORRECTED_WORD_LENGTH) return completions;
  return findCorrections(vocabulary, queryWord);
}
