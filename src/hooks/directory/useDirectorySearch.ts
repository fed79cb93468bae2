import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { type SearchResults, searchDirectory } from '@fresh-sheet/domain/search/searchDirectory';
import { sortSearchIndex } from '@fresh-sheet/domain/search/searchIndex';
import { useMemo } from 'react';
import { useSearchIndex } from './useSearchIndex';

/** Searches on the device, nearer to `origin` first among equals. Null until the index is ready. */
export function useDirectorySearch(text: string, origin: Coordinates | null): SearchResults | null {
  const index = useSearchIndex();
  const sortedIndex = useMemo(
    () => (index && origin ? sortSearchIndex(index, origin) : index),
    [index, origin],
  );
  return useMemo(() => sortedIndex && searchDirectory(sortedIndex, text), [sortedIndex, text]);
}
