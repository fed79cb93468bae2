import { getAuthorLabel } from '@fresh-sheet/domain/accounts/author';
import { removeReplyContract } from '@fresh-sheet/domain/managers/managerContracts';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useCallableAction } from '@/hooks/core/useCallableAction';

/** A review with the buttons that write, edit and remove the rink's reply. */
export function InboxReviewCard({ review }: { review: Review }): ReactElement {
  const { navigate } = useNavigation();
  const { sendRequest, pendingRequest } = useCallableAction(removeReplyContract);
  const authorLabel = getAuthorLabel(review);
  const hasReply = review.managerReply !== null;
  const formLabel = hasReply ? 'Edit reply' : 'Reply';

  function removeReply(): void {
    sendRequest({ rinkId: review.rinkId, reviewId: review.id }, 'Reply deleted', {
      title: 'Delete your reply?',
      message: 'The review stays, and goes back to those waiting for a reply.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return (
    <ReviewCard review={review}>
      <ButtonRow>
        <Button
          variant="secondary"
          size="medium"
          icon={hasReply ? undefined : 'arrow-undo-outline'}
          label={formLabel}
          aria-label={`${formLabel} to ${authorLabel}`}
          onPress={() => navigate('ReplyForm', { review })}
        />
        {hasReply && (
          <Button
            variant="secondary"
            size="medium"
            label="Delete reply"
            aria-label={`Delete reply to ${authorLabel}`}
            isLoading={pendingRequest?.reviewId === review.id}
            onPress={removeReply}
          />
        )}
      </ButtonRow>
    </ReviewCard>
  );
}
