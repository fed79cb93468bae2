import { z } from 'zod';
import { documentIdSchema } from '../fields/documentId';
import { serverTimestampSchema } from '../fields/timestamps';
import { SESSION_TYPE_LABELS, sessionTypeSchema } from '../schedules/sessionType';

export const MAX_FAVORITE_COUNT = 200;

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

export type FavoriteOptions = Pick<Favorite, 'notify' | 'sessionTypes'>;

export function getFavoriteId(userId: string, rinkId: string): string {
  return `${userId}_${rinkId}`;
}

/** Returns "Muted", "All updates", one session type's label or "3 session types". */
export function formatFavoriteOptions({ notify, sessionTypes }: FavoriteOptions): string {
  const [firstType] = sessionTypes;
  if (!notify) return 'Muted';
  if (!firstType) return 'All updates';
  if (sessionTypes.length === 1) return SESSION_TYPE_LABELS[firstType];
  return `${sessionTypes.length} session types`;
}
