import { useAtomValue } from 'jotai';
import { isConnectionError } from '@/lib/api/requestErrors';
import { isConnectedAtom } from '@/lib/stores/device';

/** Returns true when the device has no network, or `error` shows that its network is dead. */
export function useIsOffline(error?: unknown): boolean {
  const isConnected = useAtomValue(isConnectedAtom);
  return !isConnected || isConnectionError(error);
}
