import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { isForegroundAtom } from '@/lib/stores/device';
import { listenerPoolAtom } from '@/lib/stores/listenerPool';

/** Lets idle listeners stay attached only while the app is in the foreground. */
export function useListenerPoolSync(): void {
  const listenerPool = useAtomValue(listenerPoolAtom);
  const isForeground = useAtomValue(isForegroundAtom);

  useEffect(() => {
    if (!isForeground) return;
    listenerPool.enable();
    return (): void => listenerPool.disable();
  }, [listenerPool, isForeground]);
}
