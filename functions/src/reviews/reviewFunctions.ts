import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  deleteReviewContract,
  submitReviewContract,
} from '@fresh-sheet/domain/reviews/reviewContracts';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { createUserCallable } from '../core/callables';
import type { FunctionGroup } from '../core/functionGroup';
import type { ServerContext } from '../core/serverContext';
import { getChangedRinkId } from '../summaries/changedRinkId';
import { refreshReviewSummary } from '../summaries/reviewSummary';
import { deleteReview } from './deleteReview';
import { markManagerReview } from './markManagerReview';
import { submitReview } from './submitReview';

export function createReviewFunctions(context: ServerContext): FunctionGroup {
  return {
    submitReview: createUserCallable(context, submitReviewContract, submitReview),
    deleteReview: createUserCallable(context, deleteReviewContract, deleteReview),
    refreshReviewSummary: onDocumentWritten(
      { document: `${COLLECTIONS.reviews}/{reviewId}`, retry: true },
      async ({ data: change }) => {
        const rinkId = change && getChangedRinkId(change);
        if (rinkId) await refreshReviewSummary(context.db, rinkId);
      },
    ),
    markManagerReview: onDocumentWritten(
      { document: `${COLLECTIONS.managers}/{rinkId}`, retry: true },
      ({ params }) => markManagerReview(context.db, params.rinkId),
    ),
  };
}
