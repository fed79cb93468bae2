import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useIsOffline } from '@/hooks/core/useIsOffline';
import type { ListedReport, ListedReview } from '@/lib/offline/mergeSubmissions';
import type { QueuedSubmission } from '@/lib/offline/queuedSubmission';

const OFFLINE_TEXT = 'Sends when you are back online.';

function getQueueText(submission: QueuedSubmission, isOffline: boolean): string | null {
  switch (submission.status) {
    case 'sending':
      return isOffline ? OFFLINE_TEXT : 'Saved on your phone. Sending…';
    case 'retrying':
      return isOffline ? OFFLINE_TEXT : "Saved on your phone. We'll keep trying to send it.";
    case 'rate_limited':
      return "You've posted a lot in the last hour, so this one will go out a little later.";
    case 'refused':
      return submission.refusalMessage;
    case 'sent':
      return null;
  }
}

interface ContributionNoticeProps {
  contribution: ListedReport | ListedReview;
}

/** Tells the author why other people cannot see a report or review. Otherwise renders nothing. */
export function ContributionNotice({ contribution }: ContributionNoticeProps): ReactElement | null {
  const isOffline = useIsOffline();
  const { submission, status } = contribution;
  const isHidden = status === 'hidden';
  const queueText = submission && getQueueText(submission, isOffline);

  if (!queueText && !isHidden) return null;

  const isRejected = isHidden || submission?.status === 'refused';
  return (
    <AppText variant="secondary" color={isRejected ? 'danger' : 'foregroundMuted'}>
      {queueText ?? 'Hidden by a moderator. Only you can see it.'}
    </AppText>
  );
}
