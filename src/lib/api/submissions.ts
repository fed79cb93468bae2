import { PHOTO_UPLOAD_TIMEOUT_MS } from '@fresh-sheet/domain/photos/photoUpload';
import { submitReportContract } from '@fresh-sheet/domain/reports/reportContracts';
import { submitReviewContract } from '@fresh-sheet/domain/reviews/reviewContracts';
import type { SubmissionDraft } from '@/lib/offline/queuedSubmission';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

const submitPhotoReportContract = { ...submitReportContract, timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS };

export function sendSubmission(
  firebase: FirebaseClient,
  draft: SubmissionDraft,
  photoBase64: string | null,
  sentAt: number,
): Promise<null> {
  const { submissionId, expectedUid, rinkId, filedAt } = draft;
  const submission = { submissionId, expectedUid, rinkId, filedAt, sentAt };

  if (draft.kind === 'review') {
    return callFunction(firebase, submitReviewContract, { ...submission, ...draft.content });
  }
  const contract = photoBase64 ? submitPhotoReportContract : submitReportContract;
  return callFunction(firebase, contract, { ...submission, ...draft.content, photoBase64 });
}
