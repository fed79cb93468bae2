import { z } from 'zod';
import { formatNumber } from '../text/countFormat';
import type { Coordinates } from './coordinates';

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const KM_PER_MILE = 1.609344;
/** Rounded down, so that a span of degrees derived from it always covers its distance. */
export const KM_PER_LATITUDE_DEGREE = 111;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const latCosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats a distance with one decimal under 10 ("1.2 km") and none from 10 up ("25 mi"). */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === 'km' ? distanceKm : distanceKm / KM_PER_MILE;
  const roundedDistance = Math.round(distance * 10) / 10;
  if (roundedDistance === 0) return `<0.1 ${unit}`;
  if (roundedDistance < 10) return `${roundedDistance.toFixed(1)} ${unit}`;
  return `${formatNumber(Math.round(distance))} ${unit}`;
}
