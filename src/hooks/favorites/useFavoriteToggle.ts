import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { usePushExplanation } from '@/hooks/notifications/usePushExplanation';
import { createFavorite, deleteFavorite } from '@/lib/api/favorites';
import { playTapHaptic } from '@/lib/device/haptics';
import { useServices } from '@/lib/providers/ServicesProvider';
import { useFavorite } from './useFavorite';
import { useFavoriteMutation } from './useFavoriteMutation';

interface FavoriteToggle {
  isFavorite: boolean;
  toggleFavorite(): void;
}

interface ToggleChange {
  userId: string;
  isFavorite: boolean;
}

export function useFavoriteToggle(rink: Pick<Rink, 'id' | 'name'>): FavoriteToggle {
  const { firebase, clock } = useServices();
  const requireSignIn = useRequireSignIn();
  const explainPush = usePushExplanation();
  const isStored = useFavorite(rink.id) !== null;
  const mutation = useFavoriteMutation(rink.id, writeFavorite);
  const isFavorite = mutation.isPending ? mutation.variables.isFavorite : isStored;

  async function writeFavorite(
    storedFavorite: Favorite | null,
    change: ToggleChange,
  ): Promise<Favorite | null> {
    if (!change.isFavorite) {
      if (storedFavorite) await deleteFavorite(firebase, storedFavorite);
      return null;
    }
    // A guest may sign in to an account that has this favorite. Its options must be kept.
    if (storedFavorite) return storedFavorite;

    const favorite = {
      userId: change.userId,
      rinkId: rink.id,
      notify: true,
      sessionTypes: [],
      createdAt: clock.now(),
    };
    await createFavorite(firebase, favorite);
    explainPush('favorite');
    return favorite;
  }

  function toggleFavorite(): void {
    playTapHaptic();
    requireSignIn({
      description: `add ${rink.name} to your favorites`,
      run: (userId) => mutation.mutate({ userId, isFavorite: !isFavorite }),
    });
  }

  return { isFavorite, toggleFavorite };
}
