import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useOpenUrl } from '@/hooks/core/useOpenUrl';
import { buildDirectionsUrl } from '@/lib/device/directionsUrl';
import { useRecordRinkEvent } from './useRecordRinkEvent';

/** Returns a function that starts a route to a rink in the maps app and counts the tap. */
export function useDirections(): (rink: Pick<Rink, 'id' | 'lat' | 'lng' | 'timeZone'>) => void {
  const openUrl = useOpenUrl();
  const recordRinkEvent = useRecordRinkEvent();

  return (rink) => {
    recordRinkEvent(rink, 'directions');
    openUrl(buildDirectionsUrl(rink), `The rink is at ${rink.lat}, ${rink.lng}.`);
  };
}
