import type { Review } from '@fresh-sheet/domain/reviews/review';
import { usePagedAccountQuery } from '@/hooks/auth/usePagedAccountQuery';
import type { PagedQuery } from '@/hooks/core/usePagedLiveQuery';
import { createUserReviewsSource } from '@/lib/api/reviews';

/** Follows the signed-in user's reviews, newest first. */
export function useMyReviews(): PagedQuery<Review> {
  return usePagedAccountQuery(createUserReviewsSource);
}
