import type { Directory } from '../directory/directory';
import type { DirectoryRink } from '../directory/directoryRink';
import type { Coordinates } from '../geo/coordinates';
import { filterWithinRadius, sortByDistance } from '../geo/nearest';

export type EventSource = 'favorites' | 'nearby';

/** Events reads this many schedules at first, and as many again on each request. */
export const EVENT_RINK_PAGE_SIZE = 20;

/** About an hour's drive. */
const NEARBY_RADIUS_KM = 80;

export function listNearbyRinks(directory: Directory, origin: Coordinates): DirectoryRink[] {
  return sortByDistance(filterWithinRadius(directory.rinks, origin, NEARBY_RADIUS_KM), origin);
}

/** Returns the favorites that are still listed, nearest first when `origin` is known. */
export function listFavoriteRinks(
  directory: Directory,
  favorites: readonly { rinkId: string }[],
  origin: Coordinates | null,
): DirectoryRink[] {
  const rinks = favorites.flatMap(({ rinkId }) => directory.rinksById.get(rinkId) ?? []);
  return origin ? sortByDistance(rinks, origin) : rinks;
}
