import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SectionFallback } from '@/components/ui/SectionFallback';
import { useListedReviews } from '@/hooks/reviews/useListedReviews';
import { useReviewFormAction } from '@/hooks/reviews/useReviewFormAction';
import { useRinkSummary } from '@/hooks/summaries/useRinkSummary';
import { ReviewCard } from './ReviewCard';
import { StarDistributionCard } from './StarDistributionCard';

/** The star summary and the newest reviews on Rink detail. */
export function ReviewsSection({ rink }: { rink: Pick<Rink, 'id' | 'name'> }): ReactElement {
  const navigation = useNavigation();
  const formAction = useReviewFormAction(rink);
  const summaryQuery = useRinkSummary(rink.id);
  const summary = summaryQuery.data;
  const reviews = useListedReviews(summary?.newestReviews, rink.id);
  // `reviews` leaves out blocked authors, who may have written all of the newest ones.
  const hasReviews = reviews.length > 0 || Boolean(summary?.newestReviews.length);

  function openReviews(): void {
    navigation.navigate('Reviews', { rinkId: rink.id });
  }

  return (
    <Section
      title="Reviews"
      action={hasReviews ? { label: 'All reviews', onPress: openReviews } : undefined}
    >
      {summary && <StarDistributionCard starCounts={summary.starCounts} />}
      {summary === undefined && <SectionFallback subject="reviews" query={summaryQuery} />}
      {summary !== undefined && !hasReviews && (
        <Banner
          variant="neutral"
          icon="star-outline"
          title="No reviews yet"
          message="Reviews tell the next skater what to expect."
        />
      )}
      {/* Above the reviews, so that a review just posted appears in view. */}
      {formAction && <Button {...formAction} variant="secondary" size="medium" />}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
    </Section>
  );
}
