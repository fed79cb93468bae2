import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';
import { clockOffsetMsAtom } from '@/lib/stores/device';
import { queuedSubmissionsAtom } from '@/lib/stores/submissions';

/**
 * Returns the user's queued submissions for `rinkId`, or for every rink when it is omitted. The
 * queue records the phone's time, which is converted here so that it compares with `useNow()`.
 */
export function useQueuedSubmissions(rinkId?: string): QueuedSubmission[] {
  const submissions = useAtomValue(queuedSubmissionsAtom);
  const clockOffsetMs = useAtomValue(clockOffsetMsAtom);
  return useMemo(
    () =>
      submissions
        .filter((submission) => !rinkId || submission.rinkId === rinkId)
        .map((submission) => ({
          ...submission,
          filedAt: submission.filedAt + clockOffsetMs,
          statusChangedAt: submission.statusChangedAt + clockOffsetMs,
        })),
    [submissions, rinkId, clockOffsetMs],
  );
}
