import type { DirectoryRink } from '@fresh-sheet/domain/directory/directoryRink';
import { EVENT_RINK_PAGE_SIZE } from '@fresh-sheet/domain/schedules/eventRinks';
import type { RinkSessions } from '@fresh-sheet/domain/schedules/events';
import type { Schedule } from '@fresh-sheet/domain/schedules/schedule';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import { type UseQueryResult, useQueries, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useIsScreenVisible } from '@/hooks/core/useIsScreenVisible';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { createScheduleSource, SCHEDULES_QUERY_KEY } from '@/lib/api/schedules';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returning to the tab within this time costs no reads. */
const STALE_TIME_MS = 5 * MINUTE_MS;

interface QueryStatus {
  /** True while some schedule has neither arrived nor failed. */
  isPending: boolean;
  error: Error | null;
  /** When the oldest schedule was read, or 0 when none has been. */
  dataUpdatedAt: number;
}

export interface EventSchedules extends QueryStatus {
  schedules: RinkSessions[];
  /** The number of rinks whose schedule has not been requested. */
  remainingRinkCount: number;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

function combineQueries(
  queries: UseQueryResult<Schedule | null>[],
): QueryStatus & { results: (Schedule | null | undefined)[] } {
  const readTimes = queries.map((query) => query.dataUpdatedAt).filter((time) => time > 0);
  return {
    results: queries.map((query) => query.data),
    isPending: queries.some((query) => query.isPending),
    error: queries.find((query) => query.error)?.error ?? null,
    dataUpdatedAt: readTimes.length > 0 ? Math.min(...readTimes) : 0,
  };
}

/** Reads the schedules of the first `rinks` that have one: one read each, for every day and type. */
export function useEventSchedules(rinks: DirectoryRink[]): EventSchedules {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const { refetch: refetchDirectory } = useDirectory();
  const isScreenVisible = useIsScreenVisible();
  const [rinkLimit, setRinkLimit] = useState(EVENT_RINK_PAGE_SIZE);
  const scheduledRinks = useMemo(() => rinks.filter((rink) => rink.hasSchedule), [rinks]);

  const queries = useMemo(
    () =>
      scheduledRinks.slice(0, rinkLimit).map((rink) => {
        const { queryKey, fetch } = createScheduleSource(firebase, rink.id);
        return { queryKey, queryFn: fetch, staleTime: STALE_TIME_MS, enabled: isScreenVisible };
      }),
    [firebase, scheduledRinks, rinkLimit, isScreenVisible],
  );
  const { results, ...status } = useQueries({ queries, combine: combineQueries });

  const schedules = useMemo(
    () =>
      scheduledRinks.flatMap((rink, index) => {
        const sessions = results[index]?.sessions;
        return sessions ? [{ rink, sessions }] : [];
      }),
    [scheduledRinks, results],
  );

  return {
    ...status,
    schedules,
    remainingRinkCount: scheduledRinks.length - queries.length,
    loadMore: () => setRinkLimit(rinkLimit + EVENT_RINK_PAGE_SIZE),
    // Only the directory tells that a rink has published its first schedule.
    refetch: () =>
      Promise.all([
        refetchDirectory(),
        queryClient.refetchQueries({ queryKey: SCHEDULES_QUERY_KEY, type: 'active' }),
      ]),
  };
}
