import type { Metric } from '@fresh-sheet/domain/metrics/metric';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { createMetricsSource } from '@/lib/api/managerDashboard';

export function useMetrics(rinkId: string, today: LocalDate): UseQueryResult<Metric[]> {
  return useAccountQuery(
    useCallback(
      (firebase, uid) => createMetricsSource(firebase, uid, rinkId, today),
      [rinkId, today],
    ),
  );
}
