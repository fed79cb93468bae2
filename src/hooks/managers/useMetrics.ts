import type { Metric } from '@fresh-sheet/domain/metrics/metric';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { useLiveQuery } from '@/hooks/core/useLiveQuery';
import { createMetricsSource } from '@/lib/api/managerDashboard';
import { useServices } from '@/lib/providers/ServicesProvider';

export function useMetrics(rinkId: string, today: LocalDate): UseQueryResult<Metric[]> {
  const { firebase } = useServices();
  const uid = useUid();
  const source = useMemo(
    () => (uid ? createMetricsSource(firebase, uid, rinkId, today) : null),
    [firebase, uid, rinkId, today],
  );
  return useLiveQuery(source);
}
