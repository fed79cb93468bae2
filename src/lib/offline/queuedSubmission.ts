import { documentIdSchema } from '@fresh-sheet/domain/fields/documentId';
import { reportSchema } from '@fresh-sheet/domain/reports/report';
import { reviewSchema } from '@fresh-sheet/domain/reviews/review';
import { z } from 'zod';

const submissionStatusSchema = z.enum(['sending', 'retrying', 'rate_limited', 'refused', 'sent']);
export type SubmissionStatus = z.infer<typeof submissionStatusSchema>;

const draftFieldsSchema = z.object({
  submissionId: documentIdSchema,
  expectedUid: documentIdSchema,
  rinkId: documentIdSchema,
  rinkName: z.string(),
  filedAt: z.number(),
});

const submissionDraftSchema = z.discriminatedUnion('kind', [
  draftFieldsSchema.extend({
    kind: z.literal('report'),
    content: reportSchema.pick({ rating: true, subStatus: true, note: true }),
  }),
  draftFieldsSchema.extend({
    kind: z.literal('review'),
    content: reviewSchema.pick({ stars: true, body: true, visitedOn: true }),
  }),
]);
/** What a form hands to the queue. */
export type SubmissionDraft = z.infer<typeof submissionDraftSchema>;

export const queuedSubmissionSchema = submissionDraftSchema.and(
  z.object({
    /** The order of sending. `filedAt` cannot give it, because the phone's clock can go back. */
    sequenceNumber: z.number(),
    hasPhoto: z.boolean(),
    status: submissionStatusSchema,
    /** When `status` last changed, on the phone's clock. */
    statusChangedAt: z.number(),
    refusalMessage: z.string().nullable(),
  }),
);
export type QueuedSubmission = z.infer<typeof queuedSubmissionSchema>;
export type QueuedReport = Extract<QueuedSubmission, { kind: 'report' }>;
export type QueuedReview = Extract<QueuedSubmission, { kind: 'review' }>;

/** Returns true while the server has neither accepted nor refused the submission. */
export function isPending({ status }: QueuedSubmission): boolean {
  return status !== 'sent' && status !== 'refused';
}
