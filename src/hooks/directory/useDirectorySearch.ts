import type { Directory } from '@fresh-sheet/domain/directory/directory';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { type SearchResults, searchDirectory } from '@fresh-sheet/domain/search/searchDirectory';
import {
  buildSearchIndex,
  type SearchIndex,
  sortSearchIndex,
} from '@fresh-sheet/domain/search/searchIndex';
import { useDeferredValue, useMemo } from 'react';
import { useDirectory } from './useDirectory';

const searchIndexCache = new WeakMap<Directory, SearchIndex>();

function getSearchIndex(directory: Directory, origin: Coordinates | null): SearchIndex {
  const index = searchIndexCache.get(directory) ?? buildSearchIndex(directory.rinks);
  searchIndexCache.set(directory, index);
  return origin ? sortSearchIndex(index, origin) : index;
}

/**
 * Searches on the device, nearer to `origin` first among equals. Returns null until the index is
 * ready: it is built on first use, after the caller's first paint.
 */
export function useDirectorySearch(text: string, origin: Coordinates | null): SearchResults | null {
  const directory = useDeferredValue(useDirectory().data ?? null, null);
  const index = useMemo(() => directory && getSearchIndex(directory, origin), [directory, origin]);
  return useMemo(() => index && searchDirectory(index, text), [index, text]);
}
