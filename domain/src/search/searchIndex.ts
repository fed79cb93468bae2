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
interface EntryLists {
  townEntries: SearchEntry<DirectoryTown>[];
  rinkEntries: SearchEntry<DirectoryRink>[];
}

export interface SearchIndex extends EntryLists {
  /** By entry index: each entry's position in `townEntries` followed by `rinkEntries`. */
  ranks: Uint32Array;
  /** Towns and rinks share it, so that a word of a rink's name is not "corrected" to a town. */
  candidateIndex: CandidateIndex;
}

function createSearchIndex(lists: EntryLists, candidateIndex: CandidateIndex): SearchIndex {
  const ranks = new Uint32Array(candidateIndex.entryCount);
  [...lists.townEntries, ...lists.rinkEntries].forEach(({ entryIndex }, rank) => {
    ranks[entryIndex] = rank;
  });
  return { ...lists, ranks, candidateIndex };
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
  return createSearchIndex(
    { townEntries, rinkEntries },
    buildCandidateIndex(postingsByWord, entryCount),
  );
}

export function buildSearchIndex(rinks: DirectoryRink[]): SearchIndex {
  const steps = buildSearchIndexInSteps(rinks);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns a copy of `index` that ranks the nearer of two equally good matches first. */
export function sortSearchIndex(index: SearchIndex, origin: Coordinates): SearchIndex {
  const townEntries = sortByDistance(index.townEntries, origin);
  const rinkEntries = sortByDistance(index.rinkEntries, origin);
  return createSearchIndex({ townEntries, rinkEntries }, index.candidateIndex);
}

/** Returns the entries at `entryIndexes` in the order of `index`, without visiting any other. */
export function selectEntries(index: SearchIndex, entryIndexes: number[]): EntryLists {
  const ranks = new Uint32Array(entryIndexes.map((entryIndex) => index.ranks[entryIndex] ?? 0));
  const lists: EntryLists = { townEntries: [], rinkEntries: [] };
  for (const rank of ranks.sort()) {
    const townEntry = index.townEntries[rank];
    const rinkEntry = townEntry ? undefined : index.rinkEntries[rank - index.townEntries.length];
    if (townEntry) lists.townEntries.push(townEntry);
    if (rinkEntry) lists.rinkEntries.push(rinkEntry);
  }
  return lists;
}
