import { MAX_RADIUS_KM } from '@fresh-sheet/domain/free-agency/radius';
import { filterWithinRadius, findNearest } from '@fresh-sheet/domain/geo/nearest';
import type { Town } from '@fresh-sheet/domain/geo/town';
import { useMemo } from 'react';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';

/** Returns the search origin as a town. The device's position takes the nearest rink's town name. */
export function useOriginTown(): Town | null {
  const { origin, town } = useSearchOrigin();
  const rinks = useDirectory().data?.rinks;

  return useMemo(() => {
    if (town || !origin || !rinks) return town;
    const nearestRink = findNearest(filterWithinRadius(rinks, origin, MAX_RADIUS_KM), origin);
    return nearestRink && { city: nearestRink.city, region: nearestRink.region, ...origin };
  }, [town, origin, rinks]);
}
