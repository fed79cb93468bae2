import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createFavoritesSource } from '@/lib/api/favorites';

/** Follows the signed-in user's favorites, newest first. `data` is undefined for a guest. */
export function useFavorites(): UseQueryResult<Favorite[]> {
  return useAccountQuery(createFavoritesSource);
}
