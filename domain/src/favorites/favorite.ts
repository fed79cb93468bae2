import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { serverTimestampSchema } from '../fields/timestamps';
import { sessionTypeSchema } from '../schedules/sessionType';

/** `favorites/{userId}_{rinkId}`, written by its owner. */
export const favoriteSchema = z.object({
  userId: documentIdSchema,
  rinkId: documentIdSchema,
  /** False mutes every notification about this rink. */
  notify: z.boolean(),
  /** The session types to be notified about. Empty means all of them. */
  sessionTypes: z.array(sessionTypeSchema),
  createdAt: serverTimestampSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;

export function getFavoriteId(userId: string, rinkId: string): string {
  return `${userId}_${rinkId}`;
}
