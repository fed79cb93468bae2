import type { CallableRequest } from '@fresh-sheet/domain/callableContract';
import type { submitReportContract } from '@fresh-sheet/domain/reports/reportContracts';
import type { submitReviewContract } from '@fresh-sheet/domain/reviews/reviewContracts';
import type { Submission } from '@fresh-sheet/domain/submissions/submission';
import { createUniqueId } from './builders';

export type ReportRequest = CallableRequest<typeof submitReportContract>;
export type ReviewRequest = CallableRequest<typeof submitReviewContract>;

type Overrides<Request> = Pick<Submission, 'expectedUid' | 'rinkId'> & Partial<Request>;

export function buildReportRequest(overrides: Overrides<ReportRequest>): ReportRequest {
  const submissionId = createUniqueId('report');
  return { submissionId, filedAt: 0, sentAt: 0, rating: 4, subStatus: [], ...overrides };
}

export function buildReviewRequest(overrides: Overrides<ReviewRequest>): ReviewRequest {
  const submissionId = createUniqueId('review');
  const body = 'Hard, fast ice and friendly staff.';
  return { submissionId, filedAt: 0, sentAt: 0, stars: 4, body, ...overrides };
}
