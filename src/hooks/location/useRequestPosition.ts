import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useOfferSettings } from '@/hooks/core/useOfferSettings';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUserLocation } from './useUserLocation';

/** Returns the handler of a "my location" button. When it resolves to null, the user saw why. */
export function useRequestPosition(): () => Promise<Coordinates | null> {
  const { dialogs } = useServices();
  const { status: previousStatus, requestLocation } = useUserLocation();
  const offerSettings = useOfferSettings();

  return async () => {
    const { status, position } = await requestLocation();
    // Someone who has just declined the system's prompt is not asked a second time.
    if (status === 'denied' && previousStatus === 'denied') {
      await offerSettings('Location is off', "Allow location in Settings to see what's near you.");
    }
    if (status === 'unavailable') {
      dialogs.showAlert("We can't find you", 'Check that location is on, then try again.');
    }
    if (status === 'abroad') {
      dialogs.showAlert("You're off our map", 'Fresh Sheet covers the US and Canada.');
    }
    return position;
  };
}
