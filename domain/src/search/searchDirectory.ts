import Fuse from 'fuse.js/basic';
import type { DirectoryRink } from '../directory/directoryRink';
import type { DirectoryTown } from '../directory/directoryTowns';
import { REGION_NAMES } from '../geo/regionNames';
import type { TownName } from '../geo/town';
import { matchEntries } from './candidateIndex';
import { type SearchEntry, type SearchIndex, selectEntries } from './searchIndex';
import { getCanonicalWord, splitWords } from './searchWords';

const MAX_RESULT_COUNT = 25;
const RANKING_OPTIONS = {
  threshold: 0.3,
  ignoreLocation: true,
  // A short name must not outrank a nearer rink that has a long one.
  ignoreFieldNorm: true,
};

/** Words that people add to a name or a city, as in "ice rinks in Boston". */
const GENERIC_WORDS = new Set(
  'arena arenas at hockey ice in near rink rinks skating the'.split(' '),
);

export interface SearchResults {
  towns: DirectoryTown[];
  rinks: DirectoryRink[];
}

interface SearchQuery {
  words: string[];
  region: string | null;
}

/** A region code after a comma, as in "portland, me", restricts the search to that region. */
function parseSearchQuery(text: string): SearchQuery {
  const [, name = '', qualifier = ''] = /^(.+),\s*([a-z]{2})\s*$/i.exec(text) ?? [];
  const region = qualifier.toUpperCase();
  if (region in REGION_NAMES) return { words: splitWords(name), region };
  return { words: splitWords(text), region: null };
}

function buildPhrase(words: string[]): string {
  return words.map(getCanonicalWord).join(' ');
}

/** Puts Saint Paul above a nearer Saint Paul Park for "st paul". */
function isWholeNameTyped(nameWords: string[], canonicalQueryWords: string[]): boolean {
  if (nameWords.length > canonicalQueryWords.length) return false;
  return nameWords.every((word, index) => getCanonicalWord(word) === canonicalQueryWords[index]);
}

/** Returns the first of `entries` in groups of equal score, best group first. */
function groupCandidates<Item extends TownName>(
  entries: SearchEntry<Item>[],
  scores: Uint16Array,
  { words, region }: SearchQuery,
): SearchEntry<Item>[][] {
  const canonicalWords = words.map(getCanonicalWord);
  const groupsByScore: SearchEntry<Item>[][] = [];
  for (const entry of entries) {
    if (region && entry.item.region !== region) continue;
    const bonus = isWholeNameTyped(entry.nameWords, canonicalWords) ? 1 : 0;
    const score = (scores[entry.entryIndex] ?? 0) + bonus;
    groupsByScore[score] ??= [];
    if (groupsByScore[score].length < MAX_RESULT_COUNT) groupsByScore[score].push(entry);
  }
  return Object.values(groupsByScore).reverse();
}

/** Moves the candidates that are closest to `phrase` as a whole to the front. */
function rankCandidates<Item>(candidates: SearchEntry<Item>[], phrase: string): Item[] {
  const texts = candidates.map((entry) =>
    buildPhrase([...entry.nameWords, ...entry.locationWords]),
  );
  const phraseMatches = new Fuse(texts, RANKING_OPTIONS)
    .search(phrase)
    .flatMap(({ refIndex }) => candidates[refIndex] ?? []);
  return [...new Set([...phraseMatches, ...candidates])].map(({ item }) => item);
}

function findBestItems<Item extends TownName>(
  entries: SearchEntry<Item>[],
  scores: Uint16Array,
  query: SearchQuery,
): Item[] {
  const items: Item[] = [];
  for (const group of groupCandidates(entries, scores, query)) {
    const candidates = group.slice(0, MAX_RESULT_COUNT - items.length);
    items.push(...rankCandidates(candidates, buildPhrase(query.words)));
    if (items.length === MAX_RESULT_COUNT) break;
  }
  return items;
}

function findMatches(index: SearchIndex, query: SearchQuery): SearchResults {
  if (query.words.length === 0) return { towns: [], rinks: [] };

  const { entryIndexes, scores } = matchEntries(index.candidateIndex, query.words);
  const { townEntries, rinkEntries } = selectEntries(index, entryIndexes);
  return {
    towns: findBestItems(townEntries, scores, query),
    rinks: findBestItems(rinkEntries, scores, query),
  };
}

function listFirstItems<Item>(entries: SearchEntry<Item>[]): Item[] {
  return entries.slice(0, MAX_RESULT_COUNT).map(({ item }) => item);
}

/**
 * Returns the towns and rinks that match every word of `text`, best first. The index picks a few
 * candidates and fuse.js ranks only those. Blank text returns the first entries of `index`.
 */
export function searchDirectory(index: SearchIndex, text: string): SearchResults {
  if (text.trim() === '') {
    return { towns: listFirstItems(index.townEntries), rinks: listFirstItems(index.rinkEntries) };
  }
  const query = parseSearchQuery(text);
  const results = findMatches(index, query);
  const specificWords = query.words.filter((word) => !GENERIC_WORDS.has(word));
  if (results.rinks.length > 0 || specificWords.length === query.words.length) return results;
  return findMatches(index, { ...query, words: specificWords });
}
