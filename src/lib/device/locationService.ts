import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { MINUTE_MS, SECOND_MS } from '@fresh-sheet/domain/time/durations';
import * as Location from 'expo-location';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { LocationService, PermissionState } from '@/lib/services/deviceServices';
import { resolvePermissionState } from './permissionState';

const LAST_KNOWN_MAX_AGE_MS = 5 * MINUTE_MS;
// getCurrentPositionAsync has no timeout of its own and can hang indoors.
const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

async function readPosition(): Promise<Location.LocationObject> {
  const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
  if (lastKnown) return lastKnown;
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
}

export const locationService: LocationService = {
  async getPermissionState(): Promise<PermissionState> {
    return resolvePermissionState(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission(): Promise<PermissionState> {
    // On Android a request sends the app to the background, even when it shows no prompt.
    if ((await Location.getForegroundPermissionsAsync()).granted) return 'granted';
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async getPosition(): Promise<Coordinates | null> {
    try {
      const { coords } = await rejectAfterTimeout(readPosition(), POSITION_TIMEOUT_MS);
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return null;
    }
  },
};
