import { formatRelativeTime } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/hooks/core/useNow';
import { isPending, type QueuedSubmission } from '@/lib/offline/queuedSubmission';

interface PostedTimeProps {
  postedAt: number;
  submission: QueuedSubmission | undefined;
}

/** How long ago a report or review was posted, or a tag while it is not. */
export function PostedTime({ postedAt, submission }: PostedTimeProps): ReactElement {
  const now = useNow();

  if (submission?.status === 'refused') return <Tag label="Not posted" variant="danger" />;
  if (submission && isPending(submission)) {
    return <Tag label="Pending" variant="notice" icon="cloud-upload-outline" />;
  }
  return (
    <AppText variant="secondary" color="foregroundMuted">
      {formatRelativeTime(postedAt, now)}
    </AppText>
  );
}
