import { offerSchema } from '@fresh-sheet/domain/openings/offer';
import { openingSchema } from '@fresh-sheet/domain/openings/opening';
import { buildOpeningState } from '@fresh-sheet/domain/openings/openingState';
import type { ServerContext } from '../core/serverContext';
import type { DocumentChange } from '../core/triggers';
import { isBlockedBetween } from '../moderation/blocks';
import { deliverNotifications } from '../notifications/sendNotifications';
import { notifyFittingPlayers } from './notifyFittingPlayers';
import { buildOfferNotification } from './offerNotifications';
import { getOfferReference, updateOpeningState } from './openingStore';

export async function syncOpeningDependents(
  context: ServerContext,
  change: DocumentChange,
): Promise<void> {
  const before = openingSchema.safeParse(change.before.data()).data;
  const after = openingSchema.safeParse(change.after.data()).data;
  if (!after) return;

  if (after.notifiedCount === null) await notifyFittingPlayers(context, after.id);
  // A moderator writes only the opening, so its offers still hold the earlier game.
  if (before && before.isHidden !== after.isHidden) {
    await updateOpeningState(context.db, after.id, ({ opening, offers }) =>
      buildOpeningState(opening, offers),
    );
  }
}

export async function notifyOfferChange(
  context: ServerContext,
  change: DocumentChange,
  eventId: string,
): Promise<void> {
  const before = offerSchema.safeParse(change.before.data()).data ?? null;
  const after = offerSchema.safeParse(change.after.data()).data;
  if (!after || after.game.startsAt <= context.clock.now()) return;
  const isBlocked = await isBlockedBetween(context.db, after.posterId, after.playerId);
  const notification = buildOfferNotification(before, after, isBlocked);
  if (!notification) return;

  // Events can arrive out of order, and "You're confirmed" must not follow a removal.
  const currentOffer = await getOfferReference(context.db, after.id).get();
  if (currentOffer.get('status') !== after.status) return;
  await deliverNotifications(context, [{ ...notification, key: eventId }]);
}
