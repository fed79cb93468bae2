import type { ReactElement } from 'react';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { StarDistributionCard } from '@/components/reviews/StarDistributionCard';
import { ActiveRinkLoader } from '@/components/rinks/ActiveRinkLoader';
import { ContributionList } from '@/components/submissions/ContributionList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListedReviews } from '@/hooks/reviews/useListedReviews';
import { useReviewFormAction } from '@/hooks/reviews/useReviewFormAction';
import { useRinkReviews } from '@/hooks/reviews/useRinkReviews';
import type { RinkDetail } from '@/hooks/rinks/useRinkDetail';
import { useRinkSummary } from '@/hooks/summaries/useRinkSummary';
import type { RootScreenProps } from '@/navigation/routeTypes';

function RinkReviews({ rink }: { rink: RinkDetail }): ReactElement {
  const pagedQuery = useRinkReviews(rink.id);
  const { data: summary } = useRinkSummary(rink.id);
  const reviews = useListedReviews(pagedQuery.query.data ?? summary?.newestReviews, rink.id);
  const formAction = useReviewFormAction(rink);

  return (
    <>
      <ScreenHeader title="Reviews" subtitle={rink.name} />
      <ContributionList
        subject="reviews"
        pagedQuery={pagedQuery}
        items={reviews}
        renderItem={(review) => <ReviewCard review={review} />}
        header={summary && <StarDistributionCard starCounts={summary.starCounts} />}
        emptyState={
          <EmptyState
            title="No reviews yet"
            message="Reviews tell the next skater what to expect: the crowd, the rentals, the parking."
          />
        }
      />
      {formAction && (
        <ActionBar>
          <Button {...formAction} />
        </ActionBar>
      )}
    </>
  );
}

export function ReviewsScreen({ route }: RootScreenProps<'Reviews'>): ReactElement {
  return (
    <ActiveRinkLoader rinkId={route.params.rinkId}>
      {(rink) => <RinkReviews rink={rink} />}
    </ActiveRinkLoader>
  );
}
