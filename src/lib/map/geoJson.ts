import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Feature, FeatureCollection, Point, Position } from 'geojson';

/** GeoJSON positions are longitude first. */
export function buildPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function parsePosition([lng = 0, lat = 0]: Position): Coordinates {
  return { lat, lng };
}

export function buildPointFeature<Properties>(
  point: Coordinates,
  properties: Properties,
): Feature<Point, Properties> {
  const geometry: Point = { type: 'Point', coordinates: buildPosition(point) };
  return { type: 'Feature', geometry, properties };
}

export function buildFeatureCollection<Properties>(
  features: Feature<Point, Properties>[],
): FeatureCollection<Point, Properties> {
  return { type: 'FeatureCollection', features };
}
