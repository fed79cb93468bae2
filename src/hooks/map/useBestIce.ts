import { listBestIce, type ReportedRink } from '@fresh-sheet/domain/directory/bestIce';
import { type Bounds, isWithinBounds } from '@fresh-sheet/domain/geo/bounds';
import { useMemo, useState } from 'react';
import { useNow } from '@/hooks/core/useNow';
import type { MapRinks } from './useMapRinks';

/** The share of the map's height under the search bar, and likewise under the cards. */
const COVERED_HEIGHT_RATIO = 0.2;

export interface BestIce {
  items: ReportedRink[];
  /** Changes when the rinks or their order do, which also resets `activeIndex`. */
  itemsKey: string;
  activeIndex: number;
  setActiveIndex(index: number): void;
}

function getUncoveredBounds(bounds: Bounds): Bounds {
  const coveredDegrees = (bounds.north - bounds.south) * COVERED_HEIGHT_RATIO;
  return { ...bounds, south: bounds.south + coveredDegrees, north: bounds.north - coveredDegrees };
}

export function useBestIce({ areaRinks, conditions }: MapRinks, bounds: Bounds | null): BestIce {
  const now = useNow();
  const items = useMemo(() => {
    if (!bounds) return [];
    const uncoveredBounds = getUncoveredBounds(bounds);
    const visibleRinks = areaRinks.filter((rink) => isWithinBounds(rink, uncoveredBounds));
    return listBestIce(visibleRinks, conditions.conditionsByRinkId, now);
  }, [areaRinks, conditions, bounds, now]);

  const itemsKey = items.map(({ rink }) => rink.id).join();
  const [selection, setSelection] = useState({ itemsKey, activeIndex: 0 });
  if (selection.itemsKey !== itemsKey) setSelection({ itemsKey, activeIndex: 0 });

  return {
    items,
    ...selection,
    setActiveIndex: (activeIndex) => setSelection({ itemsKey, activeIndex }),
  };
}
