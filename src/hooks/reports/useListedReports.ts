import type { Report } from '@fresh-sheet/domain/reports/report';
import { useMemo } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useUnblockedContent } from '@/hooks/moderation/useUnblockedContent';
import { useQueuedSubmissions } from '@/hooks/submissions/useQueuedSubmissions';
import { type ListedReport, mergeQueuedReports } from '@/lib/offline/mergeSubmissions';

/**
 * Returns what this user sees of `storedReports`, with their queued reports for `rinkId` (or for
 * every rink) added. Every report on screen passes through here.
 */
export function useListedReports(
  storedReports: Report[] | undefined,
  rinkId?: string,
): ListedReport[] {
  const now = useNow();
  const unblockedReports = useUnblockedContent(storedReports);
  const submissions = useQueuedSubmissions(rinkId);

  return useMemo(
    () => mergeQueuedReports(unblockedReports, submissions, now),
    [unblockedReports, submissions, now],
  );
}
