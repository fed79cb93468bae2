import { getAuthorLabel } from '@fresh-sheet/domain/accounts/author';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { formatLocalDate } from '@fresh-sheet/domain/time/timeFormat';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContributionHeader } from '@/components/submissions/ContributionHeader';
import { ContributionNotice } from '@/components/submissions/ContributionNotice';
import { PostedTime } from '@/components/submissions/PostedTime';
import { RinkLink } from '@/components/submissions/RinkLink';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useIsLargeText } from '@/hooks/core/useIsLargeText';
import { useReviewMenuActions } from '@/hooks/reviews/useReviewMenuActions';
import { useIsOwnContent } from '@/hooks/submissions/useIsOwnContent';
import type { ListedReview } from '@/lib/offline/mergeSubmissions';
import { ManagerReply } from './ManagerReply';
import { ReviewBody } from './ReviewBody';
import { StarRow } from './StarRow';

function formatReviewDetails(review: ListedReview): string {
  return joinDetails(
    review.visitedOn && `Visited ${formatLocalDate(review.visitedOn, 'MMM d, yyyy')}`,
    review.updatedAt > review.createdAt && 'Edited',
    review.isByManager && 'Not counted: the author now manages this rink',
  );
}

/** A queued review carries no author name, because the server adds it. */
function CurrentUserAvatar(): ReactElement {
  const { data: user } = useCurrentUser();
  return <Avatar name={user?.displayName ?? 'You'} size="small" />;
}

interface ReviewCardProps extends PropsWithChildren {
  review: ListedReview;
  hasRinkLink?: boolean;
}

/** A review with its manager's reply. `children` go at the foot of the card. */
export const ReviewCard = memo(function ReviewCard({
  review,
  hasRinkLink = false,
  children,
}: ReviewCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isOwnReview = useIsOwnContent(review);
  const menuActions = useReviewMenuActions(review);
  const authorLabel = getAuthorLabel(review);
  const details = formatReviewDetails(review);

  return (
    // A recycled list cell must not keep the previous review's menu open.
    <Card key={review.id}>
      {hasRinkLink && <RinkLink rinkId={review.rinkId} rinkName={review.rinkName} />}
      <ContributionHeader
        leading={
          review.submission ? (
            <CurrentUserAvatar />
          ) : (
            <Avatar name={review.authorName} size="small" />
          )
        }
        menuTitle={isOwnReview ? 'Your review' : `Review by ${authorLabel}`}
        menuActions={menuActions}
      >
        <AppText role="heading" variant="rowTitle" numberOfLines={isLargeText ? 2 : 1}>
          {isOwnReview ? 'You' : authorLabel}
        </AppText>
        <View style={styles.rating}>
          <StarRow rating={review.stars} />
          <PostedTime postedAt={review.createdAt} submission={review.submission} />
        </View>
      </ContributionHeader>
      <ReviewBody text={review.body} isSelectable={isOwnReview} />
      {details ? (
        <AppText variant="secondary" color="foregroundMuted">
          {details}
        </AppText>
      ) : null}
      <ContributionNotice contribution={review} />
      {review.managerReply ? (
        <ManagerReply text={review.managerReply} replyAt={review.replyAt} />
      ) : null}
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
