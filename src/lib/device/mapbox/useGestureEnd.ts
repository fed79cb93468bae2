import type { MapState } from '@rnmapbox/maps';
import { useEffect, useRef } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/**
 * Returns an `onCameraChanged` handler that calls `onEnd` once a gesture and its inertia have ended.
 * `onMapIdle` also waits for every tile, which takes seconds on a slow connection.
 */
export function useGestureEnd(onEnd: (state: MapState) => void): (state: MapState) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => (): void => clearTimeout(timerRef.current), []);

  return (state) => {
    const isUserMovement = state.gestures.isGestureActive || timerRef.current !== undefined;
    if (!isUserMovement) return;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      onEnd(state);
    }, DEBOUNCE_DELAY_MS);
  };
}
