import { type Favorite, MAX_FAVORITE_COUNT } from '@fresh-sheet/domain/favorites/favorite';
import { getErrorMessage } from '@fresh-sheet/domain/refusals/refusal';
import { UnconfirmedWriteError } from '@fresh-sheet/domain/refusals/unconfirmedWriteError';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { OfflineError, useRequireConnection } from '@/hooks/core/useRequireConnection';
import { useToast } from '@/hooks/core/useToast';
import { createFavoritesSource } from '@/lib/api/favorites';
import { useServices } from '@/lib/providers/ServicesProvider';

class FavoriteLimitError extends Error {}

function getFailureMessage(error: Error): string {
  if (error instanceof FavoriteLimitError) {
    return `You can keep up to ${MAX_FAVORITE_COUNT} favorites. Remove one first.`;
  }
  if (error instanceof OfflineError) return "You're offline, so your favorites weren't changed.";
  if (error instanceof UnconfirmedWriteError) return getErrorMessage(error);
  return "We couldn't update your favorites. Try again.";
}

/** Commits `change` to `storedFavorite` and resolves to the result. Null means no favorite. */
type FavoriteWriter<Change> = (
  storedFavorite: Favorite | null,
  change: Change,
) => Promise<Favorite | null>;

/**
 * Returns a mutation of the favorite for `rinkId`. The cache changes only after the commit, so a
 * caller that shows `variables` while the mutation is pending rolls back when it fails.
 */
export function useFavoriteMutation<Change extends { userId: string }>(
  rinkId: string,
  writeFavorite: FavoriteWriter<Change>,
): UseMutationResult<void, Error, Change> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const { showToast } = useToast();

  async function commitChange(change: Change): Promise<void> {
    requireConnection();

    const source = createFavoritesSource(firebase, change.userId);
    // Nothing is cached yet when the change resumes after sign-in.
    const favorites =
      queryClient.getQueryData<Favorite[]>(source.queryKey) ?? (await source.fetch());
    const storedFavorite = favorites.find((favorite) => favorite.rinkId === rinkId) ?? null;
    if (!storedFavorite && favorites.length >= MAX_FAVORITE_COUNT) {
      throw new FavoriteLimitError(`userId "${change.userId}" has ${favorites.length} favorites`);
    }
    const savedFavorite = await writeFavorite(storedFavorite, change);

    queryClient.setQueryData<Favorite[]>(source.queryKey, (cachedFavorites = favorites) =>
      cachedFavorites
        .filter((favorite) => favorite.rinkId !== rinkId)
        .concat(savedFavorite ?? [])
        .sort((first, second) => second.createdAt - first.createdAt),
    );
  }

  return useMutation({
    // Mutations that share a scope run in order, so the last of several quick taps wins.
    scope: { id: `favorite:${rinkId}` },
    mutationFn: commitChange,
    onError: (error) => showToast(getFailureMessage(error), 'error'),
  });
}
