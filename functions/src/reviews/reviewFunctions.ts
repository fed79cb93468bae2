import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  deleteReviewContract,
  submitReviewContract,
} from '@fresh-sheet/domain/reviews/reviewContracts';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { createWriteTrigger } from '../core/triggers';
import { deleteSourceNotifications } from '../notifications/deleteNotificationData';
import { getChangedRinkId } from '../summaries/changedRinkId';
import { refreshReviewSummary } from '../summaries/reviewSummary';
import { deleteReview } from './deleteReview';
import { markManagerReview } from './markManagerReview';
import { submitReview } from './submitReview';

export function createReviewFunctions(context: ServerContext): FunctionGroup {
  return {
    submitReview: createUserCallable(context, submitReviewContract, submitReview),
    deleteReview: createUserCallable(context, deleteReviewContract, deleteReview),
    refreshReviewSummary: createWriteTrigger(COLLECTIONS.reviews, async (change) => {
      const { exists, id } = change.after;
      if (!exists) await deleteSourceNotifications(context.db, { kind: 'review', id });
      const rinkId = getChangedRinkId(change);
      if (rinkId) await refreshReviewSummary(context.db, rinkId);
    }),
    markManagerReview: createWriteTrigger(COLLECTIONS.managers, ({ after }) =>
      markManagerReview(context.db, after.id),
    ),
  };
}
