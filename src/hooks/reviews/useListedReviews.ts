import type { Review } from '@fresh-sheet/domain/reviews/review';
import { useMemo } from 'react';
import { useNow } from '@/hooks/core/useNow';
import { useUnblockedContent } from '@/hooks/moderation/useUnblockedContent';
import { useQueuedSubmissions } from '@/hooks/submissions/useQueuedSubmissions';
import { type ListedReview, mergeQueuedReviews } from '@/lib/offline/mergeSubmissions';

/**
 * Returns what this user sees of `storedReviews`, with their queued reviews for `rinkId` (or for
 * every rink) added. Every review on screen passes through here.
 */
export function useListedReviews(
  storedReviews: Review[] | undefined,
  rinkId?: string,
): ListedReview[] {
  const now = useNow();
  const unblockedReviews = useUnblockedContent(storedReviews);
  const submissions = useQueuedSubmissions(rinkId);

  return useMemo(
    () => mergeQueuedReviews(unblockedReviews, submissions, now),
    [unblockedReviews, submissions, now],
  );
}
