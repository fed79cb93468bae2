import { z } from 'zod';
import type { CallableContract } from '../callableContract';
import { documentIdSchema } from '../fields/documentId';
import { createPublicTextSchema } from '../fields/text';
import { submissionSchema } from '../submissions/submission';
import { localDateSchema } from '../time/localDate';
import { starsSchema } from './review';

export const REVIEW_BODY_LIMITS = { minLength: 10, maxLength: 1000 };

export const reviewFormSchema = z.object({
  stars: starsSchema,
  body: createPublicTextSchema(REVIEW_BODY_LIMITS),
  visitedOn: localDateSchema.nullish(),
});
export type ReviewFormValues = z.infer<typeof reviewFormSchema>;

/** Creates the user's review of the rink, or replaces the content of the one that exists. */
export const submitReviewContract = {
  name: 'submitReview',
  request: submissionSchema.extend(reviewFormSchema.shape),
  response: z.null(),
} satisfies CallableContract;

/** A user has one review per rink, so `rinkId` identifies it. */
export const deleteReviewContract = {
  name: 'deleteReview',
  request: z.object({ rinkId: documentIdSchema }),
  response: z.null(),
} satisfies CallableContract;
