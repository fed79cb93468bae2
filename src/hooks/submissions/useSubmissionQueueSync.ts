import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { useToast } from '@/hooks/core/useToast';
import { useRecordCooldown } from '@/hooks/reports/useReportCooldown';
import { sendSubmission } from '@/lib/api/submissions';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';
import { SubmissionQueue } from '@/lib/offline/submissionQueue';
import { createSubmissionStorage } from '@/lib/offline/submissionStorage';
import { useServices } from '@/lib/providers/ServicesProvider';
import { isConnectedAtom, isForegroundAtom } from '@/lib/stores/device';
import { queuedSubmissionsAtom, submissionQueueAtom } from '@/lib/stores/submissions';

function useAnnounceResult(): (submission: QueuedSubmission) => void {
  const { dialogs } = useServices();
  const { showToast } = useToast();

  return useCallback(
    ({ kind, rinkName, refusalMessage }) => {
      if (!refusalMessage) {
        showToast(`Your ${kind} for ${rinkName} is posted.`);
        return;
      }
      const recoveryHint = kind === 'review' ? ' What you wrote is kept in My reviews.' : '';
      dialogs.showAlert(
        `Your ${kind} for ${rinkName} wasn't posted`,
        refusalMessage + recoveryHint,
      );
    },
    [dialogs, showToast],
  );
}

/** Runs the signed-in user's queue, and flushes it on launch, reconnect and foreground. */
export function useSubmissionQueueSync(): void {
  const { firebase, fileStore, clock } = useServices();
  const uid = useUid();
  const isConnected = useAtomValue(isConnectedAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const [queue, setQueue] = useAtom(submissionQueueAtom);
  const setSubmissions = useSetAtom(queuedSubmissionsAtom);
  const announceResult = useAnnounceResult();
  const recordCooldown = useRecordCooldown();

  useEffect(() => {
    if (!uid) return;
    const accountQueue = new SubmissionQueue({
      storage: createSubmissionStorage(fileStore, uid),
      clock,
      sendSubmission: (submission, photoBase64) =>
        sendSubmission(firebase, submission, photoBase64, clock.now()),
      onChange: setSubmissions,
      onSettled: (submission) => {
        recordCooldown(submission);
        announceResult(submission);
      },
    });
    setQueue(accountQueue);

    return (): void => {
      accountQueue.stop();
      setQueue(null);
      setSubmissions([]);
    };
  }, [uid, firebase, fileStore, clock, recordCooldown, announceResult, setQueue, setSubmissions]);

  useEffect(() => {
    if (isForeground) queue?.flush();
  }, [queue, isForeground]);

  useEffect(() => {
    if (isConnected) queue?.flush();
  }, [queue, isConnected]);
}
