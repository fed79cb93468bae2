import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Metric, metricKindSchema, metricSchema } from '@fresh-sheet/domain/metrics/metric';
import {
  getPreviousPeriodStart,
  PERIOD_DAY_COUNT,
} from '@fresh-sheet/domain/metrics/metricSummary';
import { type Review, reviewSchema } from '@fresh-sheet/domain/reviews/review';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { buildPrivateKey, buildPublicKey } from '@/lib/offline/queryKeys';
import { queryRinkContributions } from './contributionQueries';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

const MAX_METRIC_COUNT = 2 * PERIOD_DAY_COUNT * metricKindSchema.options.length;

const REPLY_STATUS_CONSTRAINTS = {
  unanswered: [where('replyAt', '==', null), orderBy('createdAt', 'desc')],
  answered: [where('replyAt', '>', 0), orderBy('replyAt', 'desc')],
};
export type ReplyStatus = keyof typeof REPLY_STATUS_CONSTRAINTS;

/** Covers the period that ends on `today` and the one before it. */
export function createMetricsSource(
  firebase: FirebaseClient,
  uid: string,
  rinkId: string,
  today: LocalDate,
): LiveSource<Metric[]> {
  const metrics = query(
    collection(firebase.firestore, COLLECTIONS.metrics),
    where('rinkId', '==', rinkId),
    where('day', '>=', getPreviousPeriodStart(today)),
    limit(MAX_METRIC_COUNT),
  );
  return createListSource(buildPrivateKey(uid, 'metrics', rinkId), metrics, metricSchema);
}

export function createReviewInboxSource(
  firebase: FirebaseClient,
  rinkId: string,
  replyStatus: ReplyStatus,
  maxCount: number,
): LiveSource<Review[]> {
  const reviews = queryRinkContributions(firebase, COLLECTIONS.reviews, rinkId);
  const page = query(reviews, ...REPLY_STATUS_CONSTRAINTS[replyStatus], limit(maxCount));
  return createListSource(buildPublicKey('reviewInbox', rinkId, replyStatus), page, reviewSchema);
}
