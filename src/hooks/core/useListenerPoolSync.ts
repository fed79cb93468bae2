import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { isForegroundAtom } from '@/lib/stores/device';
import { listenerPoolAtom } from '@/lib/stores/listenerPool';

/** Detaches the idle listeners when the app leaves the foreground or the account changes. */
export function useListenerPoolSync(): void {
  const listenerPool = useAtomValue(listenerPoolAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const uid = useUid();

  useEffect(() => {
    if (!isForeground) return;
    listenerPool.enable();
    return (): void => listenerPool.disable();
  }, [listenerPool, isForeground, uid]);
}
