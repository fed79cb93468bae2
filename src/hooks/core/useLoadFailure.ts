import type { IconName } from '@/components/ui/Icon';
import { isConnectionError } from '@/lib/api/requestErrors';
import { useIsOffline } from './useIsOffline';

interface LoadFailure {
  icon: IconName;
  title: string;
  message: string;
}

/** Returns what to tell the user about `error`, from a request that left nothing to show. */
export function useLoadFailure(error: unknown): LoadFailure {
  const isDeviceOffline = useIsOffline();

  if (isDeviceOffline) {
    return {
      icon: 'cloud-offline-outline',
      title: "You're offline",
      message: 'This will load when you reconnect.',
    };
  }
  // Firestore also fails a request after 10 s without an answer, so the network may only be slow.
  if (isConnectionError(error)) {
    return {
      icon: 'cloud-offline-outline',
      title: "Can't reach Fresh Sheet",
      message: 'Your connection may be slow or down.',
    };
  }
  return {
    icon: 'alert-circle-outline',
    title: "That didn't load",
    message: 'Something went wrong on our side. Give it another try.',
  };
}
