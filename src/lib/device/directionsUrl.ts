import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { buildGoogleDirectionsUrl } from '@fresh-sheet/domain/links/googleDirectionsUrl';
import { Platform } from 'react-native';

/** Returns the URL that starts a route to `destination` in the platform's maps app. */
export function buildDirectionsUrl(destination: Coordinates): string {
  if (Platform.OS !== 'ios') return buildGoogleDirectionsUrl(destination);
  return `https://maps.apple.com/?daddr=${destination.lat},${destination.lng}`;
}
