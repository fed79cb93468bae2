import type { Report } from '@fresh-sheet/domain/reports/report';
import { useCallback } from 'react';
import {
  type PagedQuery,
  SHORT_FIRST_PAGE_SIZE,
  usePagedLiveQuery,
} from '@/hooks/core/usePagedLiveQuery';
import { createRinkReportsSource } from '@/lib/api/reports';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows a rink's visible reports, newest first. */
export function useRinkReports(rinkId: string): PagedQuery<Report> {
  const { firebase } = useServices();

  return usePagedLiveQuery(
    useCallback(
      (maxCount) => createRinkReportsSource(firebase, rinkId, maxCount),
      [firebase, rinkId],
    ),
    SHORT_FIRST_PAGE_SIZE,
  );
}
