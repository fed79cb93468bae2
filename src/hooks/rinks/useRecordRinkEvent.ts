import {
  type DeviceEventKind,
  recordRinkEventContract,
} from '@fresh-sheet/domain/metrics/metricContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useCallback } from 'react';
import { callFunction } from '@/lib/api/callFunction';
import { useServices } from '@/lib/providers/ServicesProvider';
import { nowAtom } from '@/lib/stores/device';
import { getDeviceId } from '@/lib/stores/deviceId';

type RinkEventRecorder = (rink: Pick<Rink, 'id' | 'timeZone'>, kind: DeviceEventKind) => void;

/** Returns a function that counts an event for the rink's manager, in the background. */
export function useRecordRinkEvent(): RinkEventRecorder {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const store = useStore();

  return useCallback(
    ({ id: rinkId, timeZone }, kind) => {
      const request = { rinkId, kind, deviceId: getDeviceId(store) };
      // The cached reply suppresses repeats on the same day, and a prefetch never rejects.
      queryClient.prefetchQuery({
        queryKey: ['rinkEvent', rinkId, kind, getZonedTime(store.get(nowAtom), timeZone).date],
        queryFn: () => callFunction(firebase, recordRinkEventContract, request),
        staleTime: Number.POSITIVE_INFINITY,
      });
    },
    [firebase, queryClient, store],
  );
}
