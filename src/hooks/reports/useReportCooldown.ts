import { getRefusalMessage } from '@fresh-sheet/domain/refusals/refusal';
import { getCooldownRefusal, REPORT_COOLDOWN_MS } from '@fresh-sheet/domain/reports/reportCooldown';
import { useAtomValue, useStore } from 'jotai';
import { useCallback, useState } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useQueuedSubmissions } from '@/hooks/submissions/useQueuedSubmissions';
import { isPending, type QueuedSubmission } from '@/lib/offline/queuedSubmission';
import { clockOffsetMsAtom } from '@/lib/stores/device';
import { postedReportsAtom } from '@/lib/stores/submissions';

/** Returns the function that records a settled submission, if it starts a cooldown. */
export function useRecordCooldown(): (submission: QueuedSubmission) => void {
  const store = useStore();
  return useCallback(
    ({ kind, status, rinkId, filedAt }) => {
      if (kind !== 'report' || status !== 'sent') return;
      const observedAt = filedAt + store.get(clockOffsetMsAtom);
      const recentReports = store
        .get(postedReportsAtom)
        .filter((report) => observedAt - report.observedAt < REPORT_COOLDOWN_MS);
      store.set(postedReportsAtom, [...recentReports, { rinkId, observedAt }]);
    },
    [store],
  );
}

function useReportTimes(rinkId: string): number[] {
  const pendingTimes = useQueuedSubmissions(rinkId)
    .filter((submission) => submission.kind === 'report' && isPending(submission))
    .map(({ filedAt }) => filedAt);
  const postedTimes = useAtomValue(postedReportsAtom)
    .filter((report) => report.rinkId === rinkId)
    .map(({ observedAt }) => observedAt);
  return [...pendingTimes, ...postedTimes];
}

/**
 * Returns how long the user must wait to report on `rinkId`, or null. It knows the reports filed on
 * this phone; the server enforces the cooldown for all of them.
 */
export function useCooldownMessage(rinkId: string): string | null {
  const now = useNow();
  // Fixed at mount, so that a form's own report raises no warning while the form closes.
  const [reportTimes] = useState(useReportTimes(rinkId));
  // `now` may be the last minute tick, which can be earlier than the report just filed.
  const currentTime = Math.max(now, ...reportTimes);
  const refusal = getCooldownRefusal(now, reportTimes, currentTime);
  return refusal && getRefusalMessage(refusal);
}
