import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';
import { queuedSubmissionsAtom } from '@/lib/stores/submissions';

/** Returns the user's queued submissions for `rinkId`, or for every rink when it is omitted. */
export function useQueuedSubmissions(rinkId?: string): QueuedSubmission[] {
  const submissions = useAtomValue(queuedSubmissionsAtom);

  return useMemo(
    () => submissions.filter((submission) => !rinkId || submission.rinkId === rinkId),
    [submissions, rinkId],
  );
}
