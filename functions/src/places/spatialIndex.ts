import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE } from '@fresh-sheet/domain/geo/distance';
import KDBush from 'kdbush';

interface Neighbor<Point> {
  point: Point;
  index: number;
  distanceKm: number;
}

export interface SpatialIndex<Point> {
  /** Returns the points within `radiusKm` of `center` with their distances, in no given order. */
  listNeighbors(center: Coordinates, radiusKm: number): Neighbor<Point>[];
  /** Returns the points within `radiusKm` of `center`, nearest first. */
  findWithin(center: Coordinates, radiusKm: number): Point[];
}

export function createSpatialIndex<Point extends Coordinates>(
  points: Point[],
): SpatialIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lat, lng } of points) tree.add(lng, lat);
  tree.finish();

  function listNeighbors(center: Coordinates, radiusKm: number): Neighbor<Point>[] {
    const { lat, lng } = center;
    const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
    const polewardLat = Math.min(90, Math.abs(lat) + latSpan);
    const lngSpan = latSpan / Math.cos((polewardLat * Math.PI) / 180);

    const neighbors: Neighbor<Point>[] = [];
    for (const index of tree.range(lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan)) {
      const point = points[index];
      if (!point) continue;
      const distanceKm = getDistanceKm(center, point);
      if (distanceKm <= radiusKm) neighbors.push({ point, index, distanceKm });
    }
    return neighbors;
  }

  function findWithin(center: Coordinates, radiusKm: number): Point[] {
    return listNeighbors(center, radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm || first.index - second.index)
      .map(({ point }) => point);
  }

  return { listNeighbors, findWithin };
}
