import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { AppServices } from '@/lib/services/appServices';
import { MapboxView } from './MapboxView';

/** Returns null when there is no `accessToken`, and the Map tab then shows the list. */
export function createMapboxView(accessToken: string | null | undefined): AppServices['MapView'] {
  if (!accessToken) return null;
  // The token comes first, because Android creates a map to change the telemetry setting.
  setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return MapboxView;
}
