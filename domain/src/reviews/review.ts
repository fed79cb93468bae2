import { z } from 'zod';
import { authorSchema } from '../accounts/author';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { contentStatusSchema } from '../moderation/contentStatus';
import { localDateSchema } from '../time/localDate';

export const starsSchema = z.literal([1, 2, 3, 4, 5], 'Choose one to five stars.');
export type Stars = z.infer<typeof starsSchema>;

/** `reviews/{submissionId}`. The id holds no uid, so anonymizing a review leaves none behind. */
export const reviewSchema = z.object({
  id: documentIdSchema,
  rinkId: documentIdSchema,
  rinkName: z.string(),
  ...authorSchema.shape,
  stars: starsSchema,
  body: z.string(),
  visitedOn: localDateSchema.nullable(),
  managerReply: z.string().nullable(),
  replyAt: epochMsSchema.nullable(),
  /** True while the author manages the rink. Such a review does not count toward its rating. */
  isByManager: z.boolean(),
  status: contentStatusSchema,
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});
export type Review = z.infer<typeof reviewSchema>;
