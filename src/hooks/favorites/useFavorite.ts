import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useUid } from '@/hooks/auth/useUid';
import { createFavoritesSource } from '@/lib/api/favorites';
import { useServices } from '@/lib/providers/ServicesProvider';

const GUEST_QUERY_KEY = ['guestFavorites'];

/**
 * Returns the user's favorite for `rinkId` from the cache that `useFavorites` fills. It makes no
 * request, and a change to another rink's favorite does not re-render the caller.
 */
export function useFavorite(rinkId: string): Favorite | null {
  const { firebase } = useServices();
  const uid = useUid();
  const source = uid ? createFavoritesSource(firebase, uid) : null;
  const { data } = useQuery({
    queryKey: source?.queryKey ?? GUEST_QUERY_KEY,
    queryFn: source?.fetch ?? skipToken,
    enabled: false,
    select: (favorites: Favorite[]) => favorites.find((favorite) => favorite.rinkId === rinkId),
  });
  return data ?? null;
}
