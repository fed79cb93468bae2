import type { RinkSummary } from '@fresh-sheet/domain/summaries/rinkSummary';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { createRinkSummarySource } from '@/lib/api/rinkSummaries';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows a rink's summary. `data` is null when the rink has never had a report or a review. */
export function useRinkSummary(rinkId: string): UseQueryResult<RinkSummary | null> {
  const { firebase } = useServices();
  return useLiveQuery(useMemo(() => createRinkSummarySource(firebase, rinkId), [firebase, rinkId]));
}
