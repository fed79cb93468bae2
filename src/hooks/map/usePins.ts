import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { useMemo } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useStableValue } from '@/hooks/core/useStableValue';
import { buildPins, getReportedPinProperties, type Pin, type PinCollection } from '@/lib/map/pins';
import type { MapRinks } from './useMapRinks';

interface Pins {
  pins: PinCollection;
  highlightedPin: Pin | undefined;
}

/** Pins age with the clock, but `pins` is rebuilt only when one of them looks different. */
export function usePins(
  { rinks, conditions, conditionBounds }: MapRinks,
  highlightedRink: DirectoryRink | undefined,
): Pins {
  const now = useNow();
  const reportedProperties = useStableValue(
    getReportedPinProperties(conditions.conditionsByRinkId, now),
  );

  const pins = useMemo(
    () => buildPins(rinks, reportedProperties, conditionBounds),
    [rinks, reportedProperties, conditionBounds],
  );
  const highlightedPin = highlightedRink && pins.features[rinks.indexOf(highlightedRink)];
  return { pins, highlightedPin };
}
