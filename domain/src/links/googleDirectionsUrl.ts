import type { Coordinates } from '../geo/coordinates';

/** The URL opens the Google Maps app where it is installed, and the browser elsewhere. */
export function buildGoogleDirectionsUrl({ lat, lng }: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
