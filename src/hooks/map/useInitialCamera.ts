import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { useUserLocation } from '@/hooks/location/useUserLocation';
import { CONTINENT_CAMERA, getCityCamera, hasCameraMoved } from '@/lib/map/camera';
import { hasPromptedForLocationAtom } from '@/lib/stores/location';
import { mapCameraAtom } from '@/lib/stores/map';
import type { MapCameraState } from './useMapCamera';

/**
 * Opens the map around the user or, without a position, on the continent. Offline it stays on the
 * last area, whose tiles and reports are cached.
 */
export function useInitialCamera({ camera, moveCamera }: MapCameraState): void {
  const store = useStore();
  const isOffline = useIsOffline();
  const isScreenVisible = useIsScreenVisible();
  const { status, position, requestLocation } = useUserLocation();
  const [storedCamera] = useState(() => store.get(mapCameraAtom));
  const isLocationKnown = status !== 'loading';
  // Not at launch, so that a shared link to a rink opens without a prompt.
  const canPrompt = status === 'undetermined' && isScreenVisible;

  const moveToInitialCamera = useEffectEvent(() => {
    if (isOffline && storedCamera) return;
    // A position fix can take seconds, in which the user may have gone elsewhere.
    if (hasCameraMoved(storedCamera ?? CONTINENT_CAMERA, camera)) return;
    moveCamera(position ? getCityCamera(position) : CONTINENT_CAMERA, 0);
  });

  const promptOnce = useEffectEvent(async () => {
    if (store.get(hasPromptedForLocationAtom)) return;
    store.set(hasPromptedForLocationAtom, true);
    const location = await requestLocation();
    if (location.position) moveCamera(getCityCamera(location.position));
  });

  useEffect(() => {
    if (isLocationKnown) moveToInitialCamera();
  }, [isLocationKnown]);

  useEffect(() => {
    if (canPrompt) promptOnce();
  }, [canPrompt]);
}
