import { DEFAULT_BOARD_FILTERS } from '@fresh-sheet/domain/free-agency/boardFilters';
import { boardFiltersAtom } from './freeAgency';
import { pickedTownAtom } from './location';
import { recentSearchKeysAtom } from './map';
import { reportDraftAtom } from './reportDraft';
import type { AtomStore } from './storedAtom';

/** Resets what would show the phone's next user where the last one looked, or what they wrote. */
export function resetSessionAtoms(store: AtomStore): void {
  store.set(recentSearchKeysAtom, []);
  store.set(pickedTownAtom, null);
  store.set(boardFiltersAtom, DEFAULT_BOARD_FILTERS);
  store.set(reportDraftAtom, null);
}
