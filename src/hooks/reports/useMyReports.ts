import type { Report } from '@fresh-sheet/domain/reports/report';
import { usePagedAccountQuery } from '@/hooks/auth/usePagedAccountQuery';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { createUserReportsSource } from '@/lib/api/reports';

/** Follows the signed-in user's reports, newest first. */
export function useMyReports(): PagedQuery<Report> {
  return usePagedAccountQuery(createUserReportsSource);
}
