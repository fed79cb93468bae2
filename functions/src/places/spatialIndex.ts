import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from '@fresh-sheet/domain/geo/distance';
import KDBush from 'kdbush';

export interface SpatialIndex<Point> {
  /** Returns the points within `radiusKm` of `center`, nearest first. */
  findWithin(center: Coordinates, radiusKm: number): Point[];
}

export function createSpatialIndex<Point extends Coordinates>(
  points: Point[],
): SpatialIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lat, lng } of points) tree.add(lng, lat);
  tree.finish();

  return {
    findWithin(center, radiusKm): Point[] {
      const { lat, lng } = center;
      const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
      const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
      const lngSpan = latSpan / Math.cos((polewardLat * Math.PI) / 180);
      return tree
        .range(lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan)
        .sort((firstIndex, secondIndex) => firstIndex - secondIndex)
        .flatMap((pointIndex) => points[pointIndex] ?? [])
        .map((point) => ({ point, distanceKm: getDistanceKm(center, point) }))
        .filter(({ distanceKm }) => distanceKm <= radiusKm)
        .sort((first, second) => first.distanceKm - second.distanceKm)
        .map(({ point }) => point);
    },
  };
}
