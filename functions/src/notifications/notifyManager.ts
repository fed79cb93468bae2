import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { favoriteSchema } from '@fresh-sheet/domain/favorites/favorite';
import {
  buildFavoriteContent,
  buildReviewContent,
} from '@fresh-sheet/domain/notifications/notificationContent';
import { reviewSchema } from '@fresh-sheet/domain/reviews/review';
import { getManagerUid } from '../core/authorization';
import type { ServerContext } from '../core/serverContext';
import { isBlockedBetween } from '../moderation/blocks';
import { readActiveRink } from '../rinks/activeRinks';
import { sendNotifications } from './sendNotifications';

export async function notifyReview(context: ServerContext, reviewId: string): Promise<void> {
  const snapshot = await context.db.collection(COLLECTIONS.reviews).doc(reviewId).get();
  const { data: review } = reviewSchema.safeParse(snapshot.data());
  if (review?.status !== 'visible') return;
  const managerUid = await getManagerUid(context.db, review.rinkId);
  if (!managerUid) return;

  await sendNotifications(context, [managerUid], {
    ...buildReviewContent({ id: review.rinkId, name: review.rinkName }, review.stars),
    key: review.id,
    actorId: review.userId,
    source: { kind: 'review', id: review.id },
  });
}

/** `favoriteId` is the same each time a user taps the heart of a rink, so it notifies once. */
export async function notifyFavorite(context: ServerContext, favoriteId: string): Promise<void> {
  const { db } = context;
  const snapshot = await db.collection(COLLECTIONS.favorites).doc(favoriteId).get();
  const { data: favorite } = favoriteSchema.safeParse(snapshot.data());
  if (!favorite) return;
  const managerUid = await getManagerUid(db, favorite.rinkId);
  if (!managerUid || managerUid === favorite.userId) return;
  if (await isBlockedBetween(db, managerUid, favorite.userId)) return;
  const rink = await readActiveRink(db, favorite.rinkId);
  if (!rink) return;

  await sendNotifications(context, [managerUid], {
    ...buildFavoriteContent(rink),
    key: favoriteId,
    // Favorites are private, and the manager can read the `actorId` of their own entries.
    actorId: null,
    collapseKey: rink.id,
  });
}
