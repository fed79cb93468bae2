import type { Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import { KM_PER_LATITUDE_DEGREE } from '../geo/distance';
import { filterWithinRadius, sortByDistance } from '../geo/nearest';

/** Cells of 0.05°, about 5 km. firestore.rules checks listings against the same number. */
const CELLS_PER_DEGREE = 20;

/** Cells narrow toward the poles, so an unlimited latitude would give unlimited columns. */
const MAX_LATITUDE = 75;

function getCellIndex(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE);
}

/** Returns the center of the cell that contains `point`. It is the only point a listing stores. */
export function roundToGrid({ lat, lng }: Coordinates): Coordinates {
  return { lat: getCellIndex(lat) / CELLS_PER_DEGREE, lng: getCellIndex(lng) / CELLS_PER_DEGREE };
}

export function getCellId({ lat, lng }: Coordinates): string {
  return `${getCellIndex(lat)}_${getCellIndex(lng)}`;
}

/** Returns bounds that contain every point within `radiusKm` of the given one. */
export function getRadiusBounds({ lat, lng }: Coordinates, radiusKm: number): Bounds {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const highestLatitude = Math.min(Math.abs(lat) + latSpan, MAX_LATITUDE);
  const lngSpan = latSpan / Math.cos((highestLatitude * Math.PI) / 180);
  return { south: lat - latSpan, north: lat + latSpan, west: lng - lngSpan, east: lng + lngSpan };
}

function listGridLines(minDegrees: number, maxDegrees: number): number[] {
  const firstIndex = getCellIndex(minDegrees);
  const lineCount = getCellIndex(maxDegrees) - firstIndex + 1;
  return Array.from({ length: lineCount }, (_, offset) => (firstIndex + offset) / CELLS_PER_DEGREE);
}

/** Lists the cells whose center is within `radiusKm` of `origin`, nearest first. */
export function listCellIds(origin: Coordinates, radiusKm: number): string[] {
  const { south, north, west, east } = getRadiusBounds(origin, radiusKm);
  const centers = listGridLines(south, north).flatMap((lat) =>
    listGridLines(west, east).map((lng) => ({ lat, lng })),
  );
  return sortByDistance(filterWithinRadius(centers, origin, radiusKm), origin).map(getCellId);
}
