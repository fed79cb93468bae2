import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { Platform } from 'react-native';

/** Returns the URL that starts a route to the coordinates in the platform's maps app. */
export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
