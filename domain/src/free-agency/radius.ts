import type { DistanceUnit } from '../geo/distance';

export const DEFAULT_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 100;
export const RADIUS_OPTIONS_KM = [10, DEFAULT_RADIUS_KM, 50, MAX_RADIUS_KM];

/** Rounded, so that each option is also a round number of miles. */
const MILES_PER_KM = 0.6;

/** Formats one of `RADIUS_OPTIONS_KM` as "25 km" or "15 mi". */
export function formatRadius(radiusKm: number, unit: DistanceUnit): string {
  return `${unit === 'km' ? radiusKm : Math.round(radiusKm * MILES_PER_KM)} ${unit}`;
}
