import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  type EventSource,
  listFavoriteRinks,
  listNearbyRinks,
} from '@fresh-sheet/domain/schedules/eventRinks';
import { useMemo, useState } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useFavorites } from '@/hooks/favorites/useFavorites';
import { useSearchOrigin } from '@/hooks/location/useSearchOrigin';

interface EventRinks {
  source: EventSource;
  setSource(source: EventSource): void;
  /** The rinks of `source`, with or without a schedule, nearest first. Null until they are known. */
  rinks: DirectoryRink[] | null;
}

/** Chooses the rinks of the Events tab: favorites if the user has any, until they switch. */
export function useEventRinks(): EventRinks {
  const uid = useUid();
  const directory = useDirectory().data;
  const { data: favorites, isPending: areFavoritesPending } = useFavorites();
  const { origin, isLoading: isOriginLoading } = useSearchOrigin();
  const [chosenSource, setSource] = useState<EventSource | null>(null);

  const source = chosenSource ?? (favorites?.length ? 'favorites' : 'nearby');
  const areFavoritesLoading = uid !== null && areFavoritesPending && chosenSource !== 'nearby';

  const rinks = useMemo(() => {
    if (!directory || areFavoritesLoading) return null;
    if (source === 'favorites') return listFavoriteRinks(directory, favorites ?? [], origin);
    if (isOriginLoading) return null;
    return origin ? listNearbyRinks(directory, origin) : [];
  }, [directory, areFavoritesLoading, source, favorites, origin, isOriginLoading]);

  return { source, setSource, rinks };
}
