import type { Review } from '@fresh-sheet/domain/reviews/review';
import { useCallback } from 'react';
import { type PagedQuery, usePagedLiveQuery } from '@/hooks/core/usePagedLiveQuery';
import { useUnblockedContent } from '@/hooks/moderation/useUnblockedContent';
import { createReviewInboxSource, type ReplyStatus } from '@/lib/api/managerDashboard';
import { useServices } from '@/lib/providers/ServicesProvider';

interface ReviewInbox extends PagedQuery<Review> {
  /** The loaded reviews, without the manager's own and those by people they have blocked. */
  reviews: Review[];
}

export function useReviewInbox(rinkId: string, replyStatus: ReplyStatus): ReviewInbox {
  const { firebase } = useServices();
  const pagedQuery = usePagedLiveQuery(
    useCallback(
      (maxCount) => createReviewInboxSource(firebase, rinkId, replyStatus, maxCount),
      [firebase, rinkId, replyStatus],
    ),
  );
  const reviews = useUnblockedContent(pagedQuery.query.data);

  return { ...pagedQuery, reviews: reviews.filter((review) => !review.isByManager) };
}
