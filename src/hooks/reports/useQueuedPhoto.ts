import { useQuery } from '@tanstack/react-query';
import { buildTransientKey } from '@/lib/offline/queryKeys';
import type { QueuedReport } from '@/lib/offline/queuedSubmission';
import { createSubmissionStorage } from '@/lib/offline/submissionStorage';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Returns the stored photo of a queued report as base64 JPEG, or null until it is read. */
export function useQueuedPhoto(submission: QueuedReport): string | null {
  const { fileStore } = useServices();
  const { expectedUid, submissionId } = submission;
  const { data } = useQuery({
    queryKey: buildTransientKey(expectedUid, 'queuedPhoto', submissionId),
    queryFn: () => createSubmissionStorage(fileStore, expectedUid).readPhoto(submission),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  return data ?? null;
}
