import type { Schedule } from '@fresh-sheet/domain/schedules/schedule';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { createScheduleSource } from '@/lib/api/schedules';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows one rink's schedule. `data` is null when the rink has published none. */
export function useSchedule(rinkId: string): UseQueryResult<Schedule | null> {
  const { firebase } = useServices();
  return useLiveQuery(useMemo(() => createScheduleSource(firebase, rinkId), [firebase, rinkId]));
}
