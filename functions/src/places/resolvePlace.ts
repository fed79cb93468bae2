import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { RefusalError } from '../core/refusalError';
import type { Place } from './findPlace';

/** `findPlace` for Cloud Functions. Its data loads on first use, not in every cold start. */
export async function resolvePlace(coordinates: Coordinates): Promise<Place | null> {
  const { findPlace } = await import('./findPlace');
  return findPlace(coordinates);
}

export async function requirePlace({ lat, lng }: Coordinates): Promise<Place> {
  const place = await resolvePlace({ lat, lng });
  if (place) return place;
  const message = `lat ${lat}, lng ${lng} is outside the US and Canada`;
  throw new RefusalError('outside_service_area', message);
}
