import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';

export interface Geocoder {
  /** Resolves to null when nothing matches `address`. Rejects when the service fails. */
  geocode(address: string): Promise<Coordinates | null>;
}
