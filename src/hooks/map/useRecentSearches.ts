import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  type DirectoryTown,
  listDirectoryTowns,
} from '@fresh-sheet/domain/directory/directoryTowns';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { useAtom } from 'jotai';
import { useCallback, useMemo } from 'react';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { recentSearchKeysAtom } from '@/lib/stores/map';

const MAX_RECENT_SEARCH_COUNT = 5;

export type SearchResult = DirectoryRink | DirectoryTown;

interface RecentSearches {
  /** Newest first. A rink that has left the directory is left out. */
  recentResults: SearchResult[];
  addRecentResult(result: SearchResult): void;
  clearRecentResults(): void;
}

export function isTownResult(result: SearchResult): result is DirectoryTown {
  return 'rinks' in result;
}

export function getResultKey(result: SearchResult): string {
  return isTownResult(result) ? formatTownName(result) : result.id;
}

export function useRecentSearches(): RecentSearches {
  const directory = useDirectory().data;
  const [keys, setKeys] = useAtom(recentSearchKeysAtom);

  const recentResults = useMemo(() => {
    if (!directory || keys.length === 0) return [];
    const townRinks = directory.rinks.filter((rink) => keys.includes(formatTownName(rink)));
    const towns = listDirectoryTowns(townRinks);
    return keys.flatMap(
      (key) =>
        directory.rinksById.get(key) ?? towns.find((town) => getResultKey(town) === key) ?? [],
    );
  }, [directory, keys]);

  const addRecentResult = useCallback(
    (result: SearchResult) =>
      setKeys([...new Set([getResultKey(result), ...keys])].slice(0, MAX_RECENT_SEARCH_COUNT)),
    [keys, setKeys],
  );

  return { recentResults, addRecentResult, clearRecentResults: () => setKeys([]) };
}
