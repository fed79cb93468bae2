import type { DirectoryRink } from '../directory/directoryRink';
import { type DirectoryTown, listDirectoryTowns } from '../directory/directoryTowns';
import type { Coordinates } from '../geo/coordinates';
import { sortByDistance } from '../geo/nearest';
import { REGION_NAMES } from '../geo/regionNames';
import {
  addPostings,
  buildCandidateIndex,
  type CandidateIndex,
  type IndexedWords,
  type PostingsByWord,
} from './candidateIndex';
import { splitWords } from './searchWords';

/** A step then takes a fraction of a frame. */
const RINKS_PER_STEP = 500;

export interface SearchEntry<Item> extends IndexedWords, Coordinates {
  item: Item;
  /** The entry's index in `SearchIndex.candidateIndex`. */
  entryIndex: number;
}

/** Among equally good matches, the one that is earlier in its entry list ranks first. */
export interface SearchIndex {
  townEntries: SearchEntry<DirectoryTown>[];
  rinkEntries: SearchEntry<DirectoryRink>[];
  /** Towns and rinks share it, so that a word of a rink's name is not "corrected" to a town. */
  candidateIndex: CandidateIndex;
}

/** Yields between short steps, so that the caller can let other work run. */
export function* buildSearchIndexInSteps(rinks: DirectoryRink[]): Generator<void, SearchIndex> {
  const postingsByWord: PostingsByWord = new Map();
  const townEntries: SearchEntry<DirectoryTown>[] = [];
  const rinkEntries: SearchEntry<DirectoryRink>[] = [];
  let entryCount = 0;

  function addEntry<Item extends Coordinates>(
    item: Item,
    nameWords: string[],
    locationWords: string[],
  ): SearchEntry<Item> {
    const { lat, lng } = item;
    const entry = { item, entryIndex: entryCount, lat, lng, nameWords, locationWords };
    addPostings(postingsByWord, entry, entryCount);
    entryCount += 1;
    return entry;
  }

  for (const town of listDirectoryTowns(rinks)) {
    const cityWords = splitWords(town.city);
    const regionWords = splitWords(`${town.region} ${REGION_NAMES[town.region] ?? ''}`);
    const townWords = [...cityWords, ...regionWords];
    townEntries.push(addEntry(town, cityWords, regionWords));
    for (const rink of town.rinks) {
      if (rinkEntries.length % RINKS_PER_STEP === 0) yield;
      const nameWords = splitWords([rink.name, ...rink.alternateNames].join(' '));
      rinkEntries.push(addEntry(rink, nameWords, townWords));
    }
  }
  return {
    townEntries,
    rinkEntries,
    candidateIndex: buildCandidateIndex(postingsByWord, entryCount),
  };
}

export function buildSearchIndex(rinks: DirectoryRink[]): SearchIndex {
  const steps = buildSearchIndexInSteps(rinks);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns a copy of `index` that ranks the nearer of two equally good matches first. */
export function sortSearchIndex(index: SearchIndex, origin: Coordinates): SearchIndex {
  return {
    ...index,
    townEntries: sortByDistance(index.townEntries, origin),
    rinkEntries: sortByDistance(index.rinkEntries, origin),
  };
}
