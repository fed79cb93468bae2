import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContributionList } from '@/components/submissions/ContributionList';
import { SingleSelectChips } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { GUTTER } from '@/constants/spacing';
import { useReviewInbox } from '@/hooks/manager/useReviewInbox';
import type { ReplyStatus } from '@/lib/api/managerDashboard';
import { InboxReviewCard } from './InboxReviewCard';

const REPLY_STATUSES: ReplyStatus[] = ['unanswered', 'answered'];
const STATUS_LABELS: Record<ReplyStatus, string> = { unanswered: 'Waiting', answered: 'Replied' };
const EMPTY_STATES = {
  unanswered: {
    icon: 'checkmark-done',
    title: "You're all caught up",
    message: "New reviews of your rink wait here until you've replied.",
  },
  answered: {
    icon: 'chatbubbles-outline',
    title: 'No replies yet',
    message: 'A reply shows under the review for everyone, and its author is told.',
  },
} as const;

interface ReviewInboxListProps {
  rinkId: string;
  replyStatus: ReplyStatus;
}

function ReviewInboxList({ rinkId, replyStatus }: ReviewInboxListProps): ReactElement {
  const inbox = useReviewInbox(rinkId, replyStatus);

  return (
    <ContributionList
      subject="reviews"
      pagedQuery={inbox}
      items={inbox.reviews}
      renderItem={(review) => <InboxReviewCard review={review} />}
      emptyState={<EmptyState {...EMPTY_STATES[replyStatus]} />}
    />
  );
}

export function ReviewsTab({ rinkId }: { rinkId: string }): ReactElement {
  const [replyStatus, setReplyStatus] = useState<ReplyStatus>('unanswered');

  return (
    <>
      <View style={styles.filters}>
        <SingleSelectChips
          options={REPLY_STATUSES}
          getLabel={(status) => STATUS_LABELS[status]}
          value={replyStatus}
          onChange={setReplyStatus}
        />
      </View>
      <ReviewInboxList key={replyStatus} rinkId={rinkId} replyStatus={replyStatus} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER },
});
