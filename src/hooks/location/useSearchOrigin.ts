import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import type { Town } from '@fresh-sheet/domain/geo/town';
import { useAtom, useAtomValue } from 'jotai';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useStableValue } from '@/hooks/core/useStableValue';
import { pickedTownAtom, searchedTownAtom } from '@/lib/stores/location';
import { useUserLocation } from './useUserLocation';

interface SearchOrigin {
  origin: Coordinates | null;
  /** The town at `origin`, or null when `origin` is the device's position. */
  town: Town | null;
  isLoading: boolean;
  /** Null goes back to the device's position. */
  setPickedTown(town: Town | null): void;
}

function getHomeTown(user: User | null | undefined): Town | null {
  if (!user?.homeTown || user.homeLat === null || user.homeLng === null) return null;
  return { ...user.homeTown, lat: user.homeLat, lng: user.homeLng };
}

/**
 * Returns what "nearby" means: a town that the user picked, else the device, else the home town,
 * else the town last found on the map.
 */
export function useSearchOrigin(): SearchOrigin {
  const { status, position } = useUserLocation();
  const [pickedTown, setPickedTown] = useAtom(pickedTownAtom);
  const homeTown = useStableValue(getHomeTown(useCurrentUser().data));
  const searchedTown = useAtomValue(searchedTownAtom);

  const fallbackTown = homeTown ?? (status === 'loading' ? null : searchedTown);
  const town = pickedTown ?? (position ? null : fallbackTown);
  const origin = useStableValue(town ? { lat: town.lat, lng: town.lng } : position);
  return { origin, town, isLoading: !origin && status === 'loading', setPickedTown };
}
