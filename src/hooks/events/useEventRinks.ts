import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import {
  type EventSource,
  listFavoriteRinks,
  listNearbyRinks,
} from '@fresh-sheet/domain/schedules/eventRinks';
import type { UseQueryResult } from '@tanstack/react-query';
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
  /** A query that `rinks` depends on and that failed with nothing cached. */
  failedQuery: UseQueryResult<unknown> | null;
}

/** Chooses the rinks of the Events tab: favorites if the user has any, until they switch. */
export function useEventRinks(): EventRinks {
  const uid = useUid();
  const directoryQuery = useDirectory();
  const favoritesQuery = useFavorites();
  const { origin, isLoading: isOriginLoading } = useSearchOrigin();
  const [chosenSource, setSource] = useState<EventSource | null>(null);

  const directory = directoryQuery.data;
  const favorites = favoritesQuery.data;
  const source = chosenSource ?? (favorites?.length ? 'favorites' : 'nearby');
  const areFavoritesLoading = uid !== null && favoritesQuery.isPending && chosenSource !== 'nearby';

  const rinks = useMemo(() => {
    if (!directory || areFavoritesLoading) return null;
    if (source === 'favorites') return listFavoriteRinks(directory, favorites ?? [], origin);
    if (isOriginLoading) return null;
    return origin ? listNearbyRinks(directory, origin) : [];
  }, [directory, areFavoritesLoading, source, favorites, origin, isOriginLoading]);

  const requiredQueries =
    source === 'favorites' ? [directoryQuery, favoritesQuery] : [directoryQuery];
  const failedQuery = requiredQueries.find((query) => query.isLoadingError) ?? null;

  return { source, setSource, rinks, failedQuery };
}
