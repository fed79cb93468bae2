import { type Bounds, isWithinBounds } from './bounds';
import type { Coordinates } from './coordinates';

const SERVICE_AREA_BOUNDS: Record<string, Bounds> = {
  alaskaAndCanada: { south: 49, north: 84, west: -180, east: -61 },
  atlanticCanada: { south: 43, north: 57, west: -67, east: -52 },
  contiguousStates: { south: 32.53, north: 49, west: -125, east: -66.9 },
  arizonaToGeorgia: { south: 31.33, north: 32.53, west: -114.8, east: -79 },
  gulfCoast: { south: 28.6, north: 31.33, west: -105, east: -80 },
  southTexas: { south: 25.84, north: 28.6, west: -100, east: -96 },
  southFlorida: { south: 24.4, north: 28.6, west: -83, east: -79.9 },
  hawaii: { south: 18.8, north: 22.4, west: -160.5, east: -154.7 },
};

/** Returns true in the US and Canada. The test is coarse and includes places just over a border. */
export function isInServiceArea(position: Coordinates): boolean {
  return Object.values(SERVICE_AREA_BOUNDS).some((bounds) => isWithinBounds(position, bounds));
}
