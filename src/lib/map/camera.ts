import { getBounds } from '@fresh-sheet/domain/geo/bounds';
import { type Coordinates, coordinatesSchema } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { z } from 'zod';

export const ZOOM_LEVELS = {
  min: 1,
  region: 6,
  metro: 9,
  city: 11,
  neighborhood: 13,
  street: 15,
  max: 18,
} as const;

export const mapCameraSchema = z.object({ center: coordinatesSchema, zoom: z.number() });
export type MapCamera = z.infer<typeof mapCameraSchema>;

export const CONTINENT_CAMERA: MapCamera = { center: { lat: 42, lng: -96 }, zoom: 2 };

/** From the center of a phone's map to its side, less a margin for pins. */
const VIEW_RADIUS_PIXELS = 160;
/** At latitude 45. */
const KM_PER_PIXEL_AT_ZOOM_0 = 55;
const VIEW_RADIUS_KM_AT_ZOOM_0 = VIEW_RADIUS_PIXELS * KM_PER_PIXEL_AT_ZOOM_0;

/** Returns the approximate distance from the center of the map to its nearest edge. */
export function getViewRadiusKm(zoom: number): number {
  return VIEW_RADIUS_KM_AT_ZOOM_0 / 2 ** zoom;
}

export function getCityCamera({ lat, lng }: Coordinates): MapCamera {
  return { center: { lat, lng }, zoom: ZOOM_LEVELS.city };
}

/** Returns a camera that shows all `points`, which must not be empty. */
export function getFittingCamera(points: Coordinates[]): MapCamera {
  const { south, north, west, east } = getBounds(points);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const radiusKm = Math.max(...points.map((point) => getDistanceKm(center, point)));
  const fittingZoom = Math.log2(VIEW_RADIUS_KM_AT_ZOOM_0 / radiusKm);
  return { center, zoom: Math.min(fittingZoom, ZOOM_LEVELS.neighborhood) };
}

/** Ignores about one pixel, since a map reports a center that is off by rounding. */
export function hasCameraMoved(start: MapCamera, end: MapCamera): boolean {
  return getDistanceKm(start.center, end.center) > getViewRadiusKm(end.zoom) / VIEW_RADIUS_PIXELS;
}
