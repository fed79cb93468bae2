import {
  countActiveFilters,
  EMPTY_RINK_FILTERS,
  type RinkFilters,
} from '@fresh-sheet/domain/directory/rinkFilters';
import { useAtom } from 'jotai';
import type { LabelledAction } from '@/components/ui/labelledAction';
import { rinkFiltersAtom } from '@/lib/stores/map';
import type { MapRinks } from './useMapRinks';

export interface Notice {
  title: string;
  message: string;
  action?: LabelledAction;
}

/** Names the filter that most often empties the map, since few rinks have the data for it. */
function getNoMatchMessage({ isOpenNow, hasGoodIce, amenities }: RinkFilters): string {
  if (isOpenNow) return "Many haven't listed their hours.";
  if (hasGoodIce) return 'Many have no recent report.';
  if (amenities.length > 0) return "Many haven't listed their amenities.";
  return 'Try fewer filters.';
}

/** Returns what the map and the list say when no rink passes the filters. */
export function useNoRinksNotice({ conditionBounds }: MapRinks): Notice {
  const [filters, setFilters] = useAtom(rinkFiltersAtom);
  const action: LabelledAction = {
    label: 'Clear filters',
    onPress: () => setFilters(EMPTY_RINK_FILTERS),
  };

  if (countActiveFilters(filters) === 0) {
    return { title: 'No rinks yet', message: 'Be the first to put one on the map.' };
  }
  if (filters.hasGoodIce && !conditionBounds) {
    return {
      title: 'Choose an area first',
      message: 'Zoom in or search for a city to see its reports.',
      action,
    };
  }
  return { title: 'No rinks match', message: getNoMatchMessage(filters), action };
}
