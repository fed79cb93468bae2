import { offerSchema } from '@fresh-sheet/domain/openings/offer';
import { openingSchema } from '@fresh-sheet/domain/openings/opening';
import { buildOpeningState } from '@fresh-sheet/domain/openings/openingState';
import type { ServerContext } from '../core/serverContext';
import { deliverNotifications } from '../notifications/sendNotifications';
import { notifyFittingPlayers } from './notifyFittingPlayers';
import { buildOfferNotification } from './offerNotifications';
import { getOfferReference, updateOpeningState } from './openingStore';

export interface DocumentWrite {
  /** The same in every retry of the trigger. */
  eventId: string;
  beforeData: unknown;
  afterData: unknown;
}

export async function handleOpeningWrite(
  context: ServerContext,
  write: DocumentWrite,
): Promise<void> {
  const before = openingSchema.safeParse(write.beforeData).data;
  const after = openingSchema.safeParse(write.afterData).data;
  if (!after) return;

  if (after.notifiedCount === null) await notifyFittingPlayers(context, after.id);
  // A moderator writes only the opening, so its offers still hold the earlier game.
  if (before && before.isHidden !== after.isHidden) {
    await updateOpeningState(context.db, after.id, ({ opening, offers }) =>
      buildOpeningState(opening, offers),
    );
  }
}

export async function handleOfferWrite(
  context: ServerContext,
  write: DocumentWrite,
): Promise<void> {
  const before = offerSchema.safeParse(write.beforeData).data ?? null;
  const after = offerSchema.safeParse(write.afterData).data;
  if (!after || after.game.startsAt <= context.clock.now()) return;
  const notification = buildOfferNotification(before, after);
  if (!notification) return;

  // Events can arrive out of order, and "You're confirmed" must not follow a removal.
  const currentOffer = await getOfferReference(context.db, after.id).get();
  if (currentOffer.get('status') !== after.status) return;
  await deliverNotifications(context, [{ ...notification, key: write.eventId }]);
}
