import { getCanonicalWord } from './searchWords';
import { buildVocabulary, findMatchingWords, type Vocabulary } from './vocabulary';

/** Whole words outrank partial ones, so that "st paul" puts Saint Paul above State St, Paulding. */
const MATCH_SCORES = { wholeName: 6, wholeLocation: 4, partialName: 2, partialLocation: 1 };

/** A shorter query word is more likely the start of a word than a whole one. */
const MIN_WHOLE_WORD_LENGTH = 3;

export interface IndexedWords {
  nameWords: string[];
  locationWords: string[];
}

/** For each field, the indexes of the entries that have one word in that field. */
type Postings = Record<keyof IndexedWords, number[]>;

export type PostingsByWord = Map<string, Postings>;

/** An inverted index from words to the entries that contain them. */
export interface CandidateIndex {
  entryCount: number;
  postingsByWord: PostingsByWord;
  vocabulary: Vocabulary;
}

interface Matches {
  entryIndexes: number[];
  /** By entry index. Higher is better, and 0 is no match. */
  scores: Uint16Array;
}

interface ScoredPostings {
  entryIndexes: number[];
  score: number;
}

function addPosting(
  postingsByWord: PostingsByWord,
  word: string,
  field: keyof IndexedWords,
  entryIndex: number,
): void {
  let postings = postingsByWord.get(word);
  if (!postings) {
    postings = { nameWords: [], locationWords: [] };
    postingsByWord.set(word, postings);
  }
  postings[field].push(entryIndex);

  const canonicalWord = getCanonicalWord(word);
  if (canonicalWord !== word) addPosting(postingsByWord, canonicalWord, field, entryIndex);
}

export function addPostings(
  postingsByWord: PostingsByWord,
  { nameWords, locationWords }: IndexedWords,
  entryIndex: number,
): void {
  for (const word of nameWords) addPosting(postingsByWord, word, 'nameWords', entryIndex);
  for (const word of locationWords) addPosting(postingsByWord, word, 'locationWords', entryIndex);
}

export function buildCandidateIndex(
  postingsByWord: PostingsByWord,
  entryCount: number,
): CandidateIndex {
  return { entryCount, postingsByWord, vocabulary: buildVocabulary([...postingsByWord.keys()]) };
}

/** Returns the entries that match `queryWord`, highest score first. */
function listScoredPostings(index: CandidateIndex, queryWord: string): ScoredPostings[] {
  const partialWords = findMatchingWords(index.vocabulary, queryWord);
  const wholeWords = queryWord.length < MIN_WHOLE_WORD_LENGTH ? [] : [getCanonicalWord(queryWord)];

  function scoreWords(words: string[], field: keyof IndexedWords, score: number): ScoredPostings[] {
    return words.map((word) => ({
      entryIndexes: index.postingsByWord.get(word)?.[field] ?? [],
      score,
    }));
  }

  return [
    ...scoreWords(wholeWords, 'nameWords', MATCH_SCORES.wholeName),
    ...scoreWords(wholeWords, 'locationWords', MATCH_SCORES.wholeLocation),
    ...scoreWords(partialWords, 'nameWords', MATCH_SCORES.partialName),
    ...scoreWords(partialWords, 'locationWords', MATCH_SCORES.partialLocation),
  ];
}

/** Adds each entry's best score in `postings` to its previous score, and drops all other entries. */
function intersectMatches(previousScores: Uint16Array, postings: ScoredPostings[]): Matches {
  const matches: Matches = { entryIndexes: [], scores: new Uint16Array(previousScores.length) };
  for (const { entryIndexes, score } of postings) {
    for (const entryIndex of entryIndexes) {
      const previousScore = previousScores[entryIndex];
      if (!previousScore || matches.scores[entryIndex]) continue;
      matches.scores[entryIndex] = previousScore + score;
      matches.entryIndexes.push(entryIndex);
    }
  }
  return matches;
}

/** Returns the entries that match every one of `queryWords`, which must not be empty. */
export function matchEntries(index: CandidateIndex, queryWords: string[]): Matches {
  let matches: Matches = { entryIndexes: [], scores: new Uint16Array(index.entryCount).fill(1) };
  for (const queryWord of queryWords) {
    matches = intersectMatches(matches.scores, listScoredPostings(index, queryWord));
  }
  return matches;
}
