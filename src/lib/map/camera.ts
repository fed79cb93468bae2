import { getBounds } from '@fresh-sheet/domain/geo/bounds';
import { type Coordinates, coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { z } from 'zod';

export const ZOOM_LEVELS = {
  min: 1,
  region: 6,
  city: 11.5,
  neighborhood: 13,
  street: 15,
  max: 18,
} as const;

export const mapCameraSchema = z.object({ center: coordinatesSchema, zoom: z.number() });
export type MapCamera = z.infer<typeof mapCameraSchema>;

export const CONTINENT_CAMERA: MapCamera = { center: { lat: 46, lng: -93 }, zoom: 1.8 };

/** The distance from the center of a phone's map to its side at zoom 0, at latitude 45. */
const VIEW_RADIUS_KM_AT_ZOOM_0 = 10_000;

/** Returns the approximate distance from the center of the map to its nearest edge. */
export function getViewRadiusKm(zoom: number): number {
  return VIEW_RADIUS_KM_AT_ZOOM_0 / 2 ** zoom;
}

/** Returns the closest zoom, up to `maxZoom`, at which a map on `center` shows all `points`. */
export function getFittingZoom(
  center: Coordinates,
  points: Coordinates[],
  maxZoom: number,
): number {
  const radiusKm = Math.max(0, ...points.map((point) => getDistanceKm(center, point)));
  return Math.min(maxZoom, Math.log2(VIEW_RADIUS_KM_AT_ZOOM_0 / radiusKm));
}

/** Returns a camera that shows all `points`, which must not be empty. */
export function getFittingCamera(points: Coordinates[]): MapCamera {
  const { south, north, west, east } = getBounds(points);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return { center, zoom: getFittingZoom(center, points, ZOOM_LEVELS.neighborhood) };
}
