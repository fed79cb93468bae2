import { z } from 'zod';
import { authorSchema } from '../accounts/author';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { contentStatusSchema } from '../moderation/contentStatus';
import { photoUrlSchema } from '../photos/photoUrl';
import type { Surface } from '../rinks/rink';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const ratingSchema = z.literal(RATINGS, 'Choose a rating.');
export type Rating = z.infer<typeof ratingSchema>;

export const subStatusSchema = z.enum([
  'fresh',
  'choppy',
  'slushy',
  'soft',
  'puddles',
  'snow_covered',
  'closed',
]);
export type SubStatus = z.infer<typeof subStatusSchema>;

/** `reports/{submissionId}`. */
export const reportSchema = z.object({
  id: documentIdSchema,
  rinkId: documentIdSchema,
  rinkName: z.string(),
  ...authorSchema.shape,
  rating: ratingSchema,
  subStatus: z.array(subStatusSchema),
  note: z.string().nullable(),
  photoUrl: photoUrlSchema.nullable(),
  /** True when the rink's manager filed it. */
  isOfficial: z.boolean(),
  status: contentStatusSchema,
  /** When the skater saw the ice, on the server's clock. Freshness uses this, not `createdAt`. */
  observedAt: epochMsSchema,
  createdAt: epochMsSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** The sub-statuses that the form offers. Only ice can be slushy or soft. */
export const SUB_STATUSES_BY_SURFACE: Record<Surface, SubStatus[]> = {
  ice: subStatusSchema.options,
  roller: subStatusSchema.exclude(['slushy', 'soft']).options,
};
