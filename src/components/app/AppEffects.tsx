import { useAuthStateSync } from '@/hooks/auth/useAuthStateSync';
import { useDeviceStateSync } from '@/hooks/core/useDeviceStateSync';

/** Runs the work that belongs to no screen. It is a leaf, so its updates re-render nothing else. */
export function AppEffects(): null {
  useDeviceStateSync();
  useAuthStateSync();

  return null;
}
