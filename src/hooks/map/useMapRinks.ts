import { getConditionArea } from '@fresh-sheet/domain/directory/conditionArea';
import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import type { Bounds } from '@fresh-sheet/domain/geo/bounds';
import { filterWithinRadius } from '@fresh-sheet/domain/geo/nearest';
import { useMemo } from 'react';
import { useStableValue } from '@/hooks/core/useStableValue';
import { type Conditions, useConditions } from '@/hooks/directory/useConditions';
import { getViewRadiusKm, type MapCamera, ZOOM_LEVELS } from '@/lib/map/camera';
import { useFilteredRinks } from './useFilteredRinks';

const MIN_AREA_RADIUS_KM = 40;
/** A phone's map reaches about this much farther at its corners than at its sides. */
const CORNER_DISTANCE_RATIO = 2.5;

export interface MapRinks {
  /** The rinks that pass the filters, anywhere. */
  rinks: DirectoryRink[];
  /** Those of `rinks` in and around the view. Far out, that is all of them. */
  areaRinks: DirectoryRink[];
  conditions: Conditions;
  /** The area whose reports are followed. Null when the map is zoomed too far out for reports. */
  conditionBounds: Bounds | null;
}

export function useMapRinks({ center, zoom }: MapCamera): MapRinks {
  const isZoomedFarOut = zoom < ZOOM_LEVELS.region;
  const conditionArea = useStableValue(isZoomedFarOut ? null : getConditionArea(center));
  const conditions = useConditions(conditionArea?.cellCenters ?? []);
  const rinks = useFilteredRinks(conditions);

  const areaRinks = useMemo(() => {
    const radiusKm = Math.max(MIN_AREA_RADIUS_KM, getViewRadiusKm(zoom) * CORNER_DISTANCE_RATIO);
    return isZoomedFarOut ? rinks : filterWithinRadius(rinks, center, radiusKm);
  }, [rinks, center, zoom, isZoomedFarOut]);

  return { rinks, areaRinks, conditions, conditionBounds: conditionArea?.bounds ?? null };
}
