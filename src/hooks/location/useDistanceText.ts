import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { formatDistance, getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { useCallback } from 'react';
import { useDistanceUnit } from './useDistanceUnit';
import { useUserLocation } from './useUserLocation';

/**
 * Returns a function that formats the distance from `origin`, by default the device's position,
 * to a point. That function returns null when neither is known.
 */
export function useDistanceText(
  origin?: Coordinates | null,
): (point: Coordinates) => string | null {
  const unit = useDistanceUnit();
  const { position } = useUserLocation();
  const start = origin ?? position;

  return useCallback(
    (point) => start && formatDistance(getDistanceKm(start, point), unit),
    [start, unit],
  );
}
