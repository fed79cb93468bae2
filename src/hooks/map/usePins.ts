import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { useMemo } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useStableValue } from '@/hooks/core/useStableValue';
import { ZOOM_LEVELS } from '@/lib/map/camera';
import { buildPins, getReportedPinProperties, type Pin, type PinCollection } from '@/lib/map/pins';
import type { MapRinks } from './useMapRinks';

interface Pins {
  pins: PinCollection;
  highlightedPin: Pin | undefined;
}

/** Pins age with the clock, but `pins` is rebuilt only when one of them looks different. */
export function usePins(
  { rinks, conditions, conditionBounds }: MapRinks,
  zoom: number,
  highlightedRink: DirectoryRink | undefined,
): Pins {
  const now = useNow();
  const reportedProperties = useStableValue(
    getReportedPinProperties(conditions.conditionsByRinkId, now),
  );

  const isZoomedIn = zoom >= ZOOM_LEVELS.metro;
  const pins = useMemo(
    () => buildPins(rinks, reportedProperties, { loadedBounds: conditionBounds, isZoomedIn }),
    [rinks, reportedProperties, conditionBounds, isZoomedIn],
  );
  const highlightedPin = useMemo(
    () =>
      highlightedRink && pins.features.find((pin) => pin.properties.rinkId === highlightedRink.id),
    [pins, highlightedRink],
  );
  return { pins, highlightedPin };
}
