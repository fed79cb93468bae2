import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useUserLocation } from './useUserLocation';

/** Returns the handler of a "my location" button. When it resolves to null, the user saw why. */
export function useRequestPosition(): () => Promise<Coordinates | null> {
  const { dialogs, links } = useServices();
  const { status: previousStatus, requestLocation } = useUserLocation();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Location is off',
      message: "Allow location for Fresh Sheet in Settings to see what's near you.",
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await links.openSettings();
  }

  return async () => {
    const { status, position } = await requestLocation();
    // Someone who has just declined the system's prompt is not asked a second time.
    if (status === 'denied' && previousStatus === 'denied') await offerSettings();
    if (status === 'unavailable') {
      dialogs.showAlert("We can't find you", 'Check that location is on, then try again.');
    }
    if (status === 'abroad') {
      dialogs.showAlert("You're off our map", 'Fresh Sheet covers the US and Canada.');
    }
    return position;
  };
}
