import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { buildAppPath } from '@fresh-sheet/domain/links/appPaths';
import { isActiveOffer, type Offer, offerSchema } from '@fresh-sheet/domain/openings/offer';
import { applyPlayerDeletion } from '@fresh-sheet/domain/openings/offerTransitions';
import { isUpcoming } from '@fresh-sheet/domain/openings/opening';
import { formatGameSummary } from '@fresh-sheet/domain/openings/openingFormat';
import { deleteDocuments, readDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { AddressedNotification } from '../notifications/notificationRequest';
import { deliverNotifications } from '../notifications/sendNotifications';
import { GAME_CANCELLED_TITLE, UNNAMED_WITHDRAWAL_TITLE } from './offerNotifications';
import { updateOpeningState } from './openingStore';

/** Names nobody and has no actor, because the inbox entry outlives the deleted account. */
async function notifyOtherParty(
  context: ServerContext,
  offer: Offer,
  notification: Pick<AddressedNotification, 'userId' | 'kind' | 'title'>,
): Promise<void> {
  const { game } = offer;
  if (!isActiveOffer(offer) || game.isHidden || !isUpcoming(game, context.clock.now())) return;
  await deliverNotifications(context, [
    {
      ...notification,
      key: offer.id,
      body: formatGameSummary(game),
      path: buildAppPath('opening', offer.openingId),
      actorId: null,
      pushExpiresAt: game.startsAt,
    },
  ]);
}

async function cancelOpenings(context: ServerContext, uid: string): Promise<void> {
  const { db } = context;
  // Deleted first, so that no new offer can arrive.
  await deleteDocuments(db.collection(COLLECTIONS.benchOpenings).where('userId', '==', uid));

  const receivedOffers = db.collection(COLLECTIONS.openingOffers).where('posterId', '==', uid);
  const contacts = db.collection(COLLECTIONS.openingContacts);
  for (const offer of await readDocuments(receivedOffers, offerSchema)) {
    await notifyOtherParty(context, offer, {
      userId: offer.playerId,
      kind: 'game_update',
      title: GAME_CANCELLED_TITLE,
    });
    await deleteDocuments(contacts.where('openingId', '==', offer.openingId));
  }
  await deleteDocuments(receivedOffers);
}

async function withdrawOffers(context: ServerContext, uid: string): Promise<void> {
  const { db, clock } = context;
  const sentOffers = db.collection(COLLECTIONS.openingOffers).where('playerId', '==', uid);
  for (const offer of await readDocuments(sentOffers, offerSchema)) {
    await notifyOtherParty(context, offer, {
      userId: offer.posterId,
      kind: 'opening_offer',
      title: UNNAMED_WITHDRAWAL_TITLE,
    });
    await updateOpeningState(db, offer.openingId, (state) =>
      applyPlayerDeletion(state, uid, clock.now()),
    );
  }
}

/** An offer is removed only after its other party was told, so an interruption loses no notice. */
export async function deleteOpeningData(context: ServerContext, uid: string): Promise<void> {
  await cancelOpenings(context, uid);
  await withdrawOffers(context, uid);
  const contacts = context.db.collection(COLLECTIONS.openingContacts);
  await deleteDocuments(contacts.where('userId', '==', uid));
}
