import type { DirectoryRink } from '../directory/directoryRink';
import { type DirectoryTown, listDirectoryTowns } from '../directory/directoryTowns';
import type { Coordinates } from '../geo/coordinates';
import { sortByDistance } from '../geo/nearest';
import { REGION_NAMES } from '../geo/regionNames';
import { buildCandidateIndex, type CandidateIndex, type IndexedWords } from './candidateIndex';
import { splitWords } from './searchWords';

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

export function buildSearchIndex(rinks: DirectoryRink[]): SearchIndex {
  const entries: IndexedWords[] = [];
  const townEntries: SearchEntry<DirectoryTown>[] = [];
  const rinkEntries: SearchEntry<DirectoryRink>[] = [];

  function addEntry<Item extends Coordinates>(
    item: Item,
    nameWords: string[],
    locationWords: string[],
  ): SearchEntry<Item> {
    const { lat, lng } = item;
    const entry = { item, entryIndex: entries.length, lat, lng, nameWords, locationWords };
    entries.push(entry);
    return entry;
  }

  for (const town of listDirectoryTowns(rinks)) {
    const cityWords = splitWords(town.city);
    const regionWords = splitWords(`${town.region} ${REGION_NAMES[town.region] ?? ''}`);
    const townWords = [...cityWords, ...regionWords];
    townEntries.push(addEntry(town, cityWords, regionWords));
    for (const rink of town.rinks) {
      const nameWords = splitWords(`${rink.name} ${rink.alternateNames.join(' ')}`);
      rinkEntries.push(addEntry(rink, nameWords, townWords));
    }
  }
  return { townEntries, rinkEntries, candidateIndex: buildCandidateIndex(entries) };
}

/** Returns a copy of `index` that ranks the nearer of two equally good matches first. */
export function sortSearchIndex(index: SearchIndex, origin: Coordinates): SearchIndex {
  return {
    ...index,
    townEntries: sortByDistance(index.townEntries, origin),
    rinkEntries: sortByDistance(index.rinkEntries, origin),
  };
}
