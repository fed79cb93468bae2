import type { Coordinates } from './coordinates';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from './distance';

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point[] {
  return points
    .map((point) => ({ point, distanceKm: getDistanceKm(origin, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ point }) => point);
}

export function filterWithinRadius<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
  radiusKm: number,
): Point[] {
  const maxLatDifference = radiusKm / KM_PER_LATITUDE_DEGREE;
  return points.filter(
    (point) =>
      Math.abs(point.lat - origin.lat) <= maxLatDifference &&
      getDistanceKm(origin, point) <= radiusKm,
  );
}

export function findNearest<Point extends Coordinates>(
  points: readonly Point[],
  origin: Coordinates,
): Point | null {
  let nearestPoint: Point | null = null;
  let minDistanceKm = Number.POSITIVE_INFINITY;
  for (const point of points) {
    if (Math.abs(point.lat - origin.lat) * KM_PER_LATITUDE_DEGREE > minDistanceKm) continue;
    const distanceKm = getDistanceKm(origin, point);
    if (distanceKm < minDistanceKm) {
      nearestPoint = point;
      minDistanceKm = distanceKm;
    }
  }
  return nearestPoint;
}
