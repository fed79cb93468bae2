import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { getDistanceKm } from '@fresh-sheet/domain/geo/distance';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';

const MIN_RING_LENGTH = 4;
/** OpenStreetMap's limit for a way. It keeps stored records within Firestore's document size. */
const MAX_RING_LENGTH = 2000;

export type Position = [lng: number, lat: number];

/** A closed ring of positions. */
export const outlineSchema = z.array(z.tuple([z.number(), z.number()]));
export type Outline = z.infer<typeof outlineSchema>;

function getBounds(positions: Position[]): { southWest: Coordinates; northEast: Coordinates } {
  const southWest = { lat: Infinity, lng: Infinity };
  const northEast = { lat: -Infinity, lng: -Infinity };
  for (const [lng, lat] of positions) {
    southWest.lat = Math.min(southWest.lat, lat);
    southWest.lng = Math.min(southWest.lng, lng);
    northEast.lat = Math.max(northEast.lat, lat);
    northEast.lng = Math.max(northEast.lng, lng);
  }
  return { southWest, northEast };
}

/** Returns the center of the bounding box, as Overpass does, or null without `positions`. */
export function getCenter(positions: Position[]): Coordinates | null {
  if (positions.length === 0) return null;
  const { southWest, northEast } = getBounds(positions);
  return { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
}

/** Returns null when `positions` do not form a closed ring. */
export function parseOutline(positions: Position[]): Outline | null {
  const isClosed = String(positions[0]) === String(positions.at(-1));
  const hasValidLength = positions.length >= MIN_RING_LENGTH && positions.length <= MAX_RING_LENGTH;
  return isClosed && hasValidLength ? positions : null;
}

/** Returns the diagonal of the bounding box, or 0 without an `outline`. */
export function getOutlineSizeKm(outline: Outline | null): number {
  if (!outline) return 0;
  const { southWest, northEast } = getBounds(outline);
  return getDistanceKm(southWest, northEast);
}

export function isInsideOutline({ lat, lng }: Coordinates, outline: Outline | null): boolean {
  if (!outline) return false;
  return booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates: [outline] });
}
