import type { Report } from '@fresh-sheet/domain/reports/report';
import type { Review } from '@fresh-sheet/domain/reviews/review';
import { MINUTE_MS } from '@fresh-sheet/domain/time/durations';
import {
  isPending,
  type QueuedReport,
  type QueuedReview,
  type QueuedSubmission,
} from './queuedSubmission';

/** After a reconnect, a callable can succeed a minute before Firestore's listeners resume. */
const LISTENER_MAX_LAG_MS = 2 * MINUTE_MS;

/** `submission` is set while the item comes from the queue rather than from the server. */
export type ListedReport = Report & { submission?: QueuedReport };
export type ListedReview = Review & { submission?: QueuedReview };

type SharedFields = Pick<
  Report,
  'id' | 'rinkId' | 'rinkName' | 'userId' | 'authorName' | 'status' | 'createdAt'
>;

/** Returns true when the server has not accepted the item as it is shown. */
export function isUnposted({ submission }: ListedReport | ListedReview): boolean {
  return submission !== undefined && submission.status !== 'sent';
}

function isRecentlySent({ status, statusChangedAt }: QueuedSubmission, now: number): boolean {
  return status === 'sent' && now - statusChangedAt < LISTENER_MAX_LAG_MS;
}

function buildSharedFields(submission: QueuedSubmission): SharedFields {
  return {
    id: submission.submissionId,
    rinkId: submission.rinkId,
    rinkName: submission.rinkName,
    userId: submission.expectedUid,
    authorName: 'You',
    status: 'visible',
    createdAt: submission.filedAt,
  };
}

function buildQueuedReport(submission: QueuedReport): ListedReport {
  return {
    ...buildSharedFields(submission),
    ...submission.content,
    photoUrl: null,
    isOfficial: false,
    observedAt: submission.filedAt,
    submission,
  };
}

function buildQueuedReview(submission: QueuedReview, storedReview?: Review): ListedReview {
  return {
    ...buildSharedFields(submission),
    managerReply: null,
    replyAt: null,
    isByManager: false,
    ...storedReview,
    ...submission.content,
    updatedAt: submission.filedAt,
    submission,
  };
}

/** Returns the pending reports, then the posted ones, each group newest first and none twice. */
export function mergeQueuedReports(
  storedReports: Report[],
  submissions: QueuedSubmission[],
  now: number,
): ListedReport[] {
  const unlistedReports = submissions
    .filter((submission) => submission.kind === 'report')
    .filter(({ submissionId }) => !storedReports.some(({ id }) => id === submissionId));
  const pendingReports = unlistedReports.filter(isPending).reverse();
  const sentReports = unlistedReports.filter((submission) => isRecentlySent(submission, now));
  const postedReports = [...sentReports.map(buildQueuedReport), ...storedReports].sort(
    (first, second) => second.observedAt - first.observedAt,
  );
  return [...pendingReports.map(buildQueuedReport), ...postedReports];
}

function hasSameContent({ stars, body, visitedOn }: Review, { content }: QueuedReview): boolean {
  return stars === content.stars && body === content.body && visitedOn === content.visitedOn;
}

/** Puts the user's latest queued review of each rink first, in place of its stored version. */
export function mergeQueuedReviews(
  storedReviews: Review[],
  submissions: QueuedSubmission[],
  now: number,
): ListedReview[] {
  const reviewSubmissions = submissions.filter((submission) => submission.kind === 'review');
  const latestByRinkId = new Map(reviewSubmissions.map((item) => [item.rinkId, item]));

  const queuedReviews = [...latestByRinkId.values()].reverse().flatMap((submission) => {
    if (submission.status === 'sent' && !isRecentlySent(submission, now)) return [];
    const storedReview = storedReviews.find(
      ({ userId, rinkId }) => userId === submission.expectedUid && rinkId === submission.rinkId,
    );
    if (storedReview && hasSameContent(storedReview, submission)) return [];
    return buildQueuedReview(submission, storedReview);
  });
  const replacedIds = new Set(queuedReviews.map(({ id }) => id));
  return [...queuedReviews, ...storedReviews.filter(({ id }) => !replacedIds.has(id))];
}
