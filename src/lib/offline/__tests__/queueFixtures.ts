import type { Refusal } from '@fresh-sheet/domain/refusals/refusal';
import type { QueuedSubmission, SubmissionDraft, SubmissionStatus } from '../queuedSubmission';
import type { SubmissionStorage } from '../submissionStorage';

type DraftFields = Partial<Omit<SubmissionDraft, 'kind' | 'content'>>;

const DRAFT_FIELDS = {
  expectedUid: 'user-1',
  rinkId: 'rink-1',
  rinkName: 'Cedar Park',
  filedAt: 0,
};

export function buildReportDraft(submissionId: string, fields: DraftFields = {}): SubmissionDraft {
  return {
    ...DRAFT_FIELDS,
    ...fields,
    submissionId,
    kind: 'report',
    content: { rating: 4, subStatus: [], note: null },
  };
}

export function buildReviewDraft(submissionId: string, fields: DraftFields = {}): SubmissionDraft {
  return {
    ...DRAFT_FIELDS,
    ...fields,
    submissionId,
    kind: 'review',
    content: { stars: 5, body: `Text of ${submissionId}`, visitedOn: null },
  };
}

export function buildSubmission(
  draft: SubmissionDraft,
  status: SubmissionStatus,
): QueuedSubmission {
  return {
    ...draft,
    status,
    sequenceNumber: 1,
    hasPhoto: false,
    statusChangedAt: 0,
    refusalMessage: null,
  };
}

export function buildRefusalError(refusal: Refusal): Error {
  return Object.assign(new Error(refusal.errorCode), { details: refusal });
}

export class MemorySubmissionStorage implements SubmissionStorage {
  readonly submissions = new Map<string, QueuedSubmission>();
  readonly photos = new Map<string, string>();

  /** `beforeOperation` runs first in each method. It throws to simulate a storage failure. */
  constructor(private readonly beforeOperation: () => void = () => {}) {}

  async readSubmissions() {
    this.beforeOperation();
    return [...this.submissions.values()];
  }

  async writeSubmission(submission: QueuedSubmission, photoBase64?: string | null) {
    this.beforeOperation();
    this.submissions.set(submission.submissionId, submission);
    if (photoBase64) this.photos.set(submission.submissionId, photoBase64);
  }

  async readPhoto({ submissionId }: QueuedSubmission) {
    this.beforeOperation();
    return this.photos.get(submissionId) ?? null;
  }

  async removeSubmission({ submissionId }: QueuedSubmission) {
    this.beforeOperation();
    this.submissions.delete(submissionId);
    this.photos.delete(submissionId);
  }
}
