import { useAuthStateSync } from '@/hooks/auth/useAuthStateSync';
import { useDeviceStateSync } from '@/hooks/core/useDeviceStateSync';
import { useFavorites } from '@/hooks/favorites/useFavorites';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppEffects(): null {
  useDeviceStateSync();
  useAuthStateSync();
  // Hearts read this listener's cache, so opening a rink reads no favorites.
  useFavorites();

  return null;
}
