import type { Coordinates } from '../geo/coordinates';
import { KM_PER_LATITUDE_DEGREE } from '../geo/distance';

/** The width of a degree at 75° north. The floor keeps a search within one `in` filter of 30. */
const MIN_KM_PER_LONGITUDE_DEGREE = 28;

/** Openings are few and sorted by time, so their cells are coarse: one degree by one degree. */
export function getOpeningCellId({ lat, lng }: Coordinates): string {
  return `${Math.floor(lat)}:${Math.floor(lng)}`;
}

function listWholeDegrees(centerDegrees: number, radiusDegrees: number): number[] {
  const first = Math.floor(centerDegrees - radiusDegrees);
  const last = Math.floor(centerDegrees + radiusDegrees);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Returns the cells that cover the circle of `radiusKm` around `origin`. */
export function listOpeningCellIds(origin: Coordinates, radiusKm: number): string[] {
  const kmPerLongitudeDegree = Math.max(
    KM_PER_LATITUDE_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    MIN_KM_PER_LONGITUDE_DEGREE,
  );
  const latitudes = listWholeDegrees(origin.lat, radiusKm / KM_PER_LATITUDE_DEGREE);
  const longitudes = listWholeDegrees(origin.lng, radiusKm / kmPerLongitudeDegree);
  return latitudes.flatMap((lat) => longitudes.map((lng) => getOpeningCellId({ lat, lng })));
}
