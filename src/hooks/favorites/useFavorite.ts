import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { useCachedAccountData } from '@/hooks/auth/useCachedAccountData';
import { createFavoritesSource } from '@/lib/api/favorites';

/**
 * Returns the user's favorite for `rinkId` from the cache that `useFavorites` fills. It makes no
 * request, and a change to another rink's favorite does not re-render the caller.
 */
export function useFavorite(rinkId: string): Favorite | null {
  const favorite = useCachedAccountData(createFavoritesSource, (favorites) =>
    favorites.find((candidate) => candidate.rinkId === rinkId),
  );
  return favorite ?? null;
}
