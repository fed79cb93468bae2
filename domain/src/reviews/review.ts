import { z } from 'zod';
import { authorSchema } from '../accounts/author';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { contentStatusSchema } from '../moderation/contentStatus';
import { localDateSchema } from '../time/localDate';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;
export const starsSchema = z.literal(STAR_VALUES, 'Choose one to five stars.');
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
  /** When the author last changed it. A reply or a moderator's action leaves it as it is. */
  updatedAt: epochMsSchema,
});
export type Review = z.infer<typeof reviewSchema>;
