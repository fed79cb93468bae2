import type { Coordinates } from '../geo/coordinates';
import { type DistanceUnit, getDistanceKm, KM_PER_MILE } from '../geo/distance';
import { formatNumber } from '../text/countFormat';
import { roundToGrid } from './grid';

/** Measures between cell centers and shows no decimals, since a listing's point is approximate. */
export function formatListingDistance(
  listing: Coordinates,
  origin: Coordinates,
  unit: DistanceUnit,
): string {
  const distanceKm = getDistanceKm(roundToGrid(origin), listing);
  const distance = Math.round(unit === 'km' ? distanceKm : distanceKm / KM_PER_MILE);
  return distance === 0 ? 'nearby' : `about ${formatNumber(distance)} ${unit} away`;
}
