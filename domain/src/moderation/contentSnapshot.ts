import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { epochMsSchema } from '../fields/timestamps';
import { photoUrlSchema } from '../photos/photoUrl';
import { contentTargetSchema, flagTargetSchema } from './contentTarget';

/** A copy of what a moderator needs to judge one item, in the same shape for every kind. */
export const contentSnapshotSchema = contentTargetSchema.extend({
  /** Null for a former member, and for a reply, a photo or a rink, which record no author. */
  authorId: documentIdSchema.nullable(),
  rink: z.object({ id: documentIdSchema, name: z.string() }).nullable(),
  title: z.string().nullable(),
  text: z.string().nullable(),
  photoUrl: photoUrlSchema.nullable(),
  postedAt: epochMsSchema.nullable(),
});
export type ContentSnapshot = z.infer<typeof contentSnapshotSchema>;

/** The snapshot of user content, or of a rink's listing. */
export const targetSnapshotSchema = contentSnapshotSchema.extend(flagTargetSchema.shape);
export type TargetSnapshot = z.infer<typeof targetSnapshotSchema>;
