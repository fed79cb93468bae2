import { useMutation } from '@tanstack/react-query';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { fetchClockOffsetMs } from '@/lib/api/clockOffset';
import { useServices } from '@/lib/providers/ServicesProvider';
import { clockOffsetMsAtom, isConnectedAtom, isForegroundAtom } from '@/lib/stores/device';

/** Measures the error of the phone's clock on launch, reconnect and foreground. */
export function useClockOffsetSync(): void {
  const { firebase, clock } = useServices();
  const isConnected = useAtomValue(isConnectedAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const setClockOffsetMs = useSetAtom(clockOffsetMsAtom);
  // A failure needs no message: the previous offset stays.
  const { mutate: measureOffset } = useMutation({
    mutationFn: () => fetchClockOffsetMs(firebase, clock),
    onSuccess: (offsetMs) => setClockOffsetMs(offsetMs),
  });

  useEffect(() => {
    if (isConnected && isForeground) measureOffset();
  }, [isConnected, isForeground, measureOffset]);
}
