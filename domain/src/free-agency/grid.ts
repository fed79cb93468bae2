import type { Coordinates } from '../geo/coordinates';
import { filterWithinRadius, sortByDistance } from '../geo/nearest';

/** Cells of 0.05°, about 5 km. firestore.rules checks listings against the same number. */
const CELLS_PER_DEGREE = 20;
const KM_PER_LATITUDE_DEGREE = 111;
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

function listGridLines(centerDegrees: number, spanDegrees: number): number[] {
  const firstIndex = getCellIndex(centerDegrees - spanDegrees);
  const lineCount = getCellIndex(centerDegrees + spanDegrees) - firstIndex + 1;
  return Array.from({ length: lineCount }, (_, offset) => (firstIndex + offset) / CELLS_PER_DEGREE);
}

/** Lists the cells whose center is within `radiusKm` of `origin`, nearest first. */
export function listCellIds(origin: Coordinates, radiusKm: number): string[] {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const highestLatitude = Math.min(Math.abs(origin.lat) + latSpan, MAX_LATITUDE);
  const lngSpan = latSpan / Math.cos((highestLatitude * Math.PI) / 180);
  const centers = listGridLines(origin.lat, latSpan).flatMap((lat) =>
    listGridLines(origin.lng, lngSpan).map((lng) => ({ lat, lng })),
  );
  return sortByDistance(filterWithinRadius(centers, origin, radiusKm), origin).map(getCellId);
}
