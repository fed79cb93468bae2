import { getAuthorLabel } from '@fresh-sheet/domain/accounts/author';
import { removeReplyContract } from '@fresh-sheet/domain/managers/managerContracts';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToastCallable } from '@/hooks/managers/useToastCallable';
import { useServices } from '@/lib/providers/ServicesProvider';

/** A review with the buttons that write, edit and remove the rink's reply. */
export function InboxReviewCard({ review }: { review: Review }): ReactElement {
  const { navigate } = useNavigation();
  const { dialogs } = useServices();
  const removal = useToastCallable(removeReplyContract, 'Reply removed');
  const authorLabel = getAuthorLabel(review);
  const hasReply = review.managerReply !== null;
  const formLabel = hasReply ? 'Edit reply' : 'Reply';

  async function removeReply(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove your reply?',
      message: 'The review stays, and goes back to those waiting for a reply.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ rinkId: review.rinkId, reviewId: review.id });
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
            label="Remove"
            aria-label={`Remove reply to ${authorLabel}`}
            isLoading={removal.isPending && removal.variables.reviewId === review.id}
            onPress={removeReply}
          />
        )}
      </ButtonRow>
    </ReviewCard>
  );
}
