import type { Review } from '@fresh-sheet/domain/reviews/review';
import { useCallback } from 'react';
import {
  type PagedQuery,
  SHORT_FIRST_PAGE_SIZE,
  usePagedLiveQuery,
} from '@/hooks/core/usePagedLiveQuery';
import { createRinkReviewsSource } from '@/lib/api/reviews';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows a rink's visible reviews, newest first. */
export function useRinkReviews(rinkId: string): PagedQuery<Review> {
  const { firebase } = useServices();

  return usePagedLiveQuery(
    useCallback(
      (maxCount) => createRinkReviewsSource(firebase, rinkId, maxCount),
      [firebase, rinkId],
    ),
    SHORT_FIRST_PAGE_SIZE,
  );
}
