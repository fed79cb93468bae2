import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import { createOwnReviewSource } from '@/lib/api/reviews';
import type { ListedReview } from '@/lib/offline/mergeSubmissions';
import { useListedReviews } from './useListedReviews';

interface OwnReview {
  review: ListedReview | undefined;
  /** True when the server is unreachable and nothing is cached. */
  isUnknown: boolean;
}

/** Follows the signed-in user's review of `rinkId`, in its queued version if there is one. */
export function useOwnReview(rinkId: string): OwnReview {
  const { data, isError } = useAccountQuery(
    useCallback(
      (firebase: FirebaseClient, uid: string) => createOwnReviewSource(firebase, uid, rinkId),
      [rinkId],
    ),
  );
  const [review] = useListedReviews(data, rinkId);

  return { review, isUnknown: isError && !data };
}
