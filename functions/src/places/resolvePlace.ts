import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Place } from './findPlace';

/** `findPlace` for Cloud Functions. Its data loads on first use, not in every cold start. */
export async function resolvePlace(coordinates: Coordinates): Promise<Place | null> {
  const { findPlace } = await import('./findPlace');
  return findPlace(coordinates);
}
