import { useEffect } from 'react';
import type { MapViewProps } from '@/lib/services/mapView';

/** The browser's stand-in for a Mapbox view that cannot reach its tile server. */
export function UnloadedMapView({ onAvailabilityChange }: MapViewProps): null {
  useEffect(() => {
    onAvailabilityChange?.(false);
  }, [onAvailabilityChange]);

  return null;
}
