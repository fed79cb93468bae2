import type { BoardFilters } from '@fresh-sheet/domain/free-agency/boardFilters';
import { roundToGrid } from '@fresh-sheet/domain/free-agency/grid';
import type { Listing } from '@fresh-sheet/domain/free-agency/listing';
import type { ListingCursor, ListingPage } from '@fresh-sheet/domain/free-agency/nearestListings';
import type { Coordinates } from '@fresh-sheet/domain/geo/coordinates';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { useBlockedUserIds } from '@/hooks/moderation/useBlockedUserIds';
import { buildPlayersKey, fetchPlayerPage, type PlayerSearch } from '@/lib/api/players';
import { useServices } from '@/lib/providers/ServicesProvider';

/** A player who changes town between two fetches can be on two pages. */
function mergePages({ pages }: InfiniteData<ListingPage>): Listing[] {
  const listings = pages.flatMap((page) => page.listings);
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()];
}

/** Pages through the listings near `origin`, without `uid` and the people whom they blocked. */
export function usePlayers(
  uid: string,
  origin: Coordinates,
  filters: BoardFilters,
): UseInfiniteQueryResult<Listing[]> {
  const { firebase } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const blockedUserIds = useBlockedUserIds();
  const search: PlayerSearch = {
    // Rounded, so that a small move of the device keeps the cached pages.
    origin: roundToGrid(origin),
    filters,
    excludedUserIds: [uid, ...blockedUserIds],
  };

  return useInfiniteQuery({
    queryKey: [...buildPlayersKey(uid), search],
    queryFn: ({ pageParam }) => fetchPlayerPage(firebase, search, pageParam),
    initialPageParam: null as ListingCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    enabled: isScreenVisible,
  });
}
