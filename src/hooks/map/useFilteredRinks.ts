import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  filterByAttributes,
  filterOpenRinks,
  listClosedRinkIds,
  listGoodIceRinkIds,
} from '@fresh-sheet/domain/directory/rinkFilters';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useStableValue } from '@/hooks/core/useStableValue';
import type { Conditions } from '@/hooks/directory/useConditions';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { rinkFiltersAtom } from '@/lib/stores/map';

/** Returns the rinks that pass the filters. Time and reports matter only to the filters that are on. */
export function useFilteredRinks({ conditionsByRinkId }: Conditions): DirectoryRink[] {
  const directory = useDirectory().data;
  const filters = useAtomValue(rinkFiltersAtom);
  const now = useNow();
  const openAt = filters.isOpenNow ? now : null;
  const goodIceRinkIds = useStableValue(
    filters.hasGoodIce ? listGoodIceRinkIds(conditionsByRinkId, now) : null,
  );
  const closedRinkIds = useStableValue(
    filters.isOpenNow ? listClosedRinkIds(conditionsByRinkId, now) : [],
  );

  return useMemo(() => {
    if (!directory) return [];
    const goodIceRinks = goodIceRinkIds?.flatMap((rinkId) => directory.rinksById.get(rinkId) ?? []);
    const rinks = filterByAttributes(goodIceRinks ?? directory.rinks, filters);
    if (openAt === null) return rinks;
    const closedIdSet = new Set(closedRinkIds);
    return filterOpenRinks(rinks, openAt).filter(({ id }) => !closedIdSet.has(id));
  }, [directory, filters, goodIceRinkIds, closedRinkIds, openAt]);
}
