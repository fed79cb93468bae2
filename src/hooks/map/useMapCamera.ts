import type { Bounds } from '@fresh-sheet/domain/geo/bounds';
import { useAtom } from 'jotai';
import { type RefObject, useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStableValue } from '@/hooks/core/useStableValue';
import { CONTINENT_CAMERA, type MapCamera } from '@/lib/map/camera';
import type { MapViewHandle, MapViewport } from '@/lib/services/mapView';
import { mapCameraAtom } from '@/lib/stores/map';

const MOVE_DURATION_MS = 700;

export interface MapCameraState {
  mapRef: RefObject<MapViewHandle | null>;
  camera: MapCamera;
  /** Null until the map has drawn. */
  bounds: Bounds | null;
  moveCamera(camera: MapCamera, durationMs?: number): void;
  handleViewportChange(viewport: MapViewport): void;
}

/** Tracks the area that the Map tab shows. It works without a map view, for the list. */
export function useMapCamera(): MapCameraState {
  const mapRef = useRef<MapViewHandle>(null);
  const isMotionReduced = useReducedMotion();
  const [latestCamera, setCamera] = useAtom(mapCameraAtom);
  const [latestBounds, setBounds] = useState<Bounds | null>(null);
  // A map also comes to rest after drawing new pins, without having moved.
  const camera = useStableValue(latestCamera ?? CONTINENT_CAMERA);
  const bounds = useStableValue(latestBounds);

  const moveCamera = useCallback(
    (target: MapCamera, durationMs = MOVE_DURATION_MS) => {
      setCamera(target);
      mapRef.current?.moveCamera(target, isMotionReduced ? 0 : durationMs);
    },
    [setCamera, isMotionReduced],
  );

  const handleViewportChange = useCallback(
    (viewport: MapViewport) => {
      setCamera({ center: viewport.center, zoom: viewport.zoom });
      setBounds(viewport.bounds);
    },
    [setCamera],
  );

  return { mapRef, camera, bounds, moveCamera, handleViewportChange };
}
