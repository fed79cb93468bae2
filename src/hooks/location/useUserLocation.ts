import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { isInServiceArea } from '@fresh-sheet/domain/geo/serviceArea';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '@/lib/providers/ServicesProvider';
import type { LocationService, PermissionState } from '@/lib/services/deviceServices';

// Not a persistent key: a stored position would give wrong distances at the next start.
const LOCATION_QUERY_KEY = ['location'];

/** 'unavailable' is permission without a position fix. 'abroad' is outside the US and Canada. */
export type LocationStatus =
  'loading' | 'undetermined' | 'denied' | 'unavailable' | 'abroad' | 'available';

interface LocationState {
  status: LocationStatus;
  /** Null unless `status` is 'available'. */
  position: Coordinates | null;
}

interface UserLocation extends LocationState {
  /** Shows the system's prompt if it is due, then reads the position again. */
  requestLocation(): Promise<LocationState>;
}

const LOADING_STATE: LocationState = { status: 'loading', position: null };

async function readLocationState(
  location: LocationService,
  permissionPromise: Promise<PermissionState>,
): Promise<LocationState> {
  const permission = await permissionPromise.catch(() => 'unavailable' as const);
  if (permission !== 'granted') return { status: permission, position: null };
  const position = await location.getPosition();
  if (!position) return { status: 'unavailable', position: null };
  if (!isInServiceArea(position)) return { status: 'abroad', position: null };
  return { status: 'available', position };
}

/** Returns the device's position, read again on each return to the app. It never prompts. */
export function useUserLocation(): UserLocation {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: state = LOADING_STATE } = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: () => readLocationState(location, location.getPermissionState()),
    refetchOnWindowFocus: 'always',
  });

  const requestLocation = useCallback(async () => {
    const requestedState = await readLocationState(location, location.requestPermission());
    await queryClient.cancelQueries({ queryKey: LOCATION_QUERY_KEY });
    queryClient.setQueryData(LOCATION_QUERY_KEY, requestedState);
    return requestedState;
  }, [location, queryClient]);

  return { ...state, requestLocation };
}
