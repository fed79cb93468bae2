import type { Report } from '@fresh-sheet/domain/reports/report';
import { useCallback } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { createUserReportsSource } from '@/lib/api/reports';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows the signed-in user's reports, newest first. */
export function useMyReports(): PagedQuery<Report> {
  const { firebase } = useServices();
  const uid = useUid();

  return usePagedLiveQuery(
    useCallback(
      (maxCount) => (uid ? createUserReportsSource(firebase, uid, maxCount) : null),
      [firebase, uid],
    ),
  );
}
