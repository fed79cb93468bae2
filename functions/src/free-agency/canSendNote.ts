import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { isListed } from '@fresh-sheet/domain/free-agency/listingState';
import { getThreadId } from '@fresh-sheet/domain/free-agency/note';
import { isOnBoard, openingSchema } from '@fresh-sheet/domain/openings/opening';
import type { Query } from 'firebase-admin/firestore';
import { readDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { readListing } from './readListing';

async function hasMatch(query: Query): Promise<boolean> {
  const snapshot = await query.limit(1).get();
  return !snapshot.empty;
}

/**
 * Returns true when the recipient has written to the sender, has enabled notes on their listing
 * or on an open opening, or shares a confirmed game with the sender.
 */
export async function canSendNote(
  { db, clock }: ServerContext,
  senderId: string,
  recipientId: string,
): Promise<boolean> {
  if (senderId === recipientId) return false;

  const receivedNotes = db
    .collection(COLLECTIONS.directMessages)
    .where('threadId', '==', getThreadId(senderId, recipientId))
    .where('senderId', '==', recipientId);
  if (await hasMatch(receivedNotes)) return true;

  const listing = await readListing(db, recipientId);
  if (listing?.contactKinds.includes('note') && isListed(listing, clock.now())) return true;

  const postedOpenings = db
    .collection(COLLECTIONS.benchOpenings)
    .where('userId', '==', recipientId)
    .where('status', '==', 'open');
  for (const opening of await readDocuments(postedOpenings, openingSchema)) {
    if (opening.contactKinds.includes('note') && isOnBoard(opening, clock.now())) return true;
  }

  // Nobody can offer to play in their own opening, so the two fields never hold the same uid.
  const sharedGames = db
    .collection(COLLECTIONS.openingOffers)
    .where('posterId', 'in', [senderId, recipientId])
    .where('playerId', 'in', [senderId, recipientId])
    .where('status', '==', 'confirmed');
  return hasMatch(sharedGames);
}
