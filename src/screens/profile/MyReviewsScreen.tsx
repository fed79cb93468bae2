import { REWARDS } from '@fresh-sheet/domain/rewards/points';
import type { ReactElement } from 'react';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { MyContributionList } from '@/components/submissions/MyContributionList';
import { useListedReviews } from '@/hooks/reviews/useListedReviews';
import { useMyReviews } from '@/hooks/reviews/useMyReviews';

export function MyReviewsScreen(): ReactElement {
  const pagedQuery = useMyReviews();
  const reviews = useListedReviews(pagedQuery.query.data);

  return (
    <MyContributionList
      subject="reviews"
      pagedQuery={pagedQuery}
      items={reviews}
      renderItem={(review) => <ReviewCard review={review} hasRinkLink />}
      invitation={`Skated somewhere lately? Tell others what to expect. Each review earns ${REWARDS.review.points} points.`}
    />
  );
}
