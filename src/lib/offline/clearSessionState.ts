import { DEFAULT_BOARD_FILTERS } from '@fresh-sheet/domain/free-agency/boardFilters';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { QueryClient } from '@tanstack/react-query';
import { RINKS_QUERY_KEY } from '@/lib/api/rinks';
import { boardFiltersAtom } from '@/lib/stores/freeAgency';
import { pickedTownAtom, searchedTownAtom } from '@/lib/stores/location';
import { recentSearchKeysAtom } from '@/lib/stores/map';
import { reportDraftAtom } from '@/lib/stores/reportDraft';
import type { AtomStore } from '@/lib/stores/storedAtom';
import { postedReportsAtom } from '@/lib/stores/submissions';

/** Clears what a signed-out account leaves on the phone outside its private queries. */
export function clearSessionState(store: AtomStore, queryClient: QueryClient): void {
  store.set(recentSearchKeysAtom, []);
  store.set(pickedTownAtom, null);
  store.set(searchedTownAtom, null);
  store.set(boardFiltersAtom, DEFAULT_BOARD_FILTERS);
  store.set(reportDraftAtom, null);
  store.set(postedReportsAtom, []);

  // Rinks have public keys, but only its creator or a moderator may read one that is not active.
  const cachedRinks = queryClient.getQueriesData<Rink | null>({ queryKey: RINKS_QUERY_KEY });
  for (const [queryKey, rink] of cachedRinks) {
    if (rink && rink.status !== 'active') queryClient.removeQueries({ queryKey });
  }
}
