import type { Coordinates } from './coordinates';

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function getBounds(points: Coordinates[]): Bounds {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes),
    north: Math.max(...latitudes),
    west: Math.min(...longitudes),
    east: Math.max(...longitudes),
  };
}
