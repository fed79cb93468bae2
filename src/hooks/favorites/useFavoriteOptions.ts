import type { Favorite, FavoriteOptions } from '@fresh-sheet/domain/favorites/favorite';
import { updateFavorite } from '@/lib/api/favorites';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useFavoriteMutation } from './useFavoriteMutation';

interface FavoriteOptionsState {
  options: FavoriteOptions;
  changeOptions(changes: Partial<FavoriteOptions>): void;
}

export function useFavoriteOptions(storedFavorite: Favorite): FavoriteOptionsState {
  const { firebase } = useServices();
  const mutation = useFavoriteMutation(
    storedFavorite.rinkId,
    async (_storedFavorite, changedFavorite: Favorite) => {
      await updateFavorite(firebase, changedFavorite);
      return changedFavorite;
    },
  );
  const favorite = mutation.isPending ? mutation.variables : storedFavorite;

  return {
    options: favorite,
    changeOptions: (changes) => mutation.mutate({ ...favorite, ...changes }),
  };
}
