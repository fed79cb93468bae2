import { useCallback } from 'react';
import { useAccountQuery } from '@/hooks/auth/useAccountQuery';
import { useCachedAccountData } from '@/hooks/auth/useCachedAccountData';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import { createOwnReviewSource } from '@/lib/api/reviews';
import { createUserSource } from '@/lib/api/users';
import type { ListedReview } from '@/lib/offline/mergeSubmissions';
import { useListedReviews } from './useListedReviews';

interface OwnReview {
  review: ListedReview | undefined;
  /** True when the server is unreachable, nothing is cached and the user may have a review. */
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
  const reviewCount = useCachedAccountData(createUserSource, (user) => user?.reviewCount);
  const [review] = useListedReviews(data, rinkId);

  return { review, isUnknown: isError && !data && reviewCount !== 0 };
}
