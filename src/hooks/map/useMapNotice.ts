import { isWithinBounds } from '@fresh-sheet/domain/geo/bounds';
import { findNearest } from '@fresh-sheet/domain/geo/nearest';
import { formatTownName } from '@fresh-sheet/domain/geo/town';
import { useAtomValue } from 'jotai';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { useLoadFailure } from '@/hooks/core/useLoadFailure';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { type LocationStatus, useUserLocation } from '@/hooks/location/useUserLocation';
import { getCityCamera } from '@/lib/map/camera';
import { rinkFiltersAtom } from '@/lib/stores/map';
import type { MapCameraState } from './useMapCamera';
import type { MapRinks } from './useMapRinks';
import { type Notice, useNoRinksNotice } from './useNoRinksNotice';

const LOCATION_TITLES: Partial<Record<LocationStatus, string>> = {
  undetermined: 'Where do you skate?',
  denied: 'Location is off',
  unavailable: "We can't find you right now",
  abroad: 'Fresh Sheet covers the US and Canada',
};

function getEmptyViewNotice(
  { rinks }: MapRinks,
  { camera, bounds, moveCamera }: MapCameraState,
): Notice | null {
  if (!bounds || rinks.some((rink) => isWithinBounds(rink, bounds))) return null;
  const nearestRink = findNearest(rinks, camera.center);
  if (!nearestRink) return null;
  return {
    title: 'No rinks in view',
    message: `The nearest is in ${formatTownName(nearestRink)}.`,
    action: { label: 'Show it', onPress: () => moveCamera(getCityCamera(nearestRink)) },
  };
}

/** Returns why the map shows no pins, or is not around the user. Null when it needs no comment. */
export function useMapNotice(mapRinks: MapRinks, mapCamera: MapCameraState): Notice | null {
  const { data: directory, error, refetch } = useDirectory();
  const isOffline = useIsOffline();
  const failure = useLoadFailure(error);
  const locationTitle = LOCATION_TITLES[useUserLocation().status];
  const { isOpenNow } = useAtomValue(rinkFiltersAtom);
  const noRinksNotice = useNoRinksNotice(mapRinks);

  if (!directory) {
    if (error || isOffline) return { ...failure, action: { label: 'Retry', onPress: refetch } };
    return { title: 'Loading rinks…', message: "They'll be saved for next time." };
  }
  if (mapRinks.rinks.length === 0) return noRinksNotice;
  if (locationTitle && !mapRinks.conditionBounds) {
    return { title: locationTitle, message: 'Search for a city or zoom in to see ice reports.' };
  }
  const emptyViewNotice = getEmptyViewNotice(mapRinks, mapCamera);
  // Few rinks list hours, so the nearest one known to be open is rarely the nearest open one.
  return emptyViewNotice && isOpenNow ? noRinksNotice : emptyViewNotice;
}
