import { useStore } from 'jotai';
import { isConnectedAtom } from '@/lib/stores/device';

export class OfflineError extends Error {}

/** Returns a function that throws while the device is offline, so that a write is never sent. */
export function useRequireConnection(): () => void {
  const store = useStore();

  return () => {
    if (!store.get(isConnectedAtom)) throw new OfflineError('the device has no network connection');
  };
}
