import type { Review } from '@fresh-sheet/domain/reviews/review';
import { useCallback } from 'react';
import { useUid } from '@/hooks/auth/useUid';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { createUserReviewsSource } from '@/lib/api/reviews';
import { useServices } from '@/lib/providers/ServicesProvider';

/** Follows the signed-in user's reviews, newest first. */
export function useMyReviews(): PagedQuery<Review> {
  const { firebase } = useServices();
  const uid = useUid();

  return usePagedLiveQuery(
    useCallback(
      (maxCount) => (uid ? createUserReviewsSource(firebase, uid, maxCount) : null),
      [firebase, uid],
    ),
  );
}
