import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type ContactMethods,
  contactMethodsSchema,
  NOTE_ONLY_CONTACT_METHODS,
} from '@fresh-sheet/domain/free-agency/contactMethods';
import {
  canExchangeContacts,
  getParticipantId,
  offerSchema,
} from '@fresh-sheet/domain/openings/offer';
import { openingSchema } from '@fresh-sheet/domain/openings/opening';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';

/** `openingContacts/{openingId}_{userId}` holds `userId` and the methods given for that game. */
export function getContactReference(
  db: Firestore,
  openingId: string,
  userId: string,
): DocumentReference {
  return db.collection(COLLECTIONS.openingContacts).doc(getParticipantId(openingId, userId));
}

/** Returns null unless `callerUid` and `userId` are the poster and a confirmed player of the game. */
export async function readGameContactMethods(
  db: Firestore,
  callerUid: string,
  { openingId, userId }: { openingId: string; userId: string },
  now: number,
): Promise<ContactMethods | null> {
  const openingReference = db.collection(COLLECTIONS.benchOpenings).doc(openingId);
  const opening = await readDocument(openingReference, openingSchema);
  if (!opening || opening.isHidden || ![callerUid, userId].includes(opening.userId)) return null;

  const offerId = getParticipantId(openingId, opening.userId === callerUid ? userId : callerUid);
  const offer = await readDocument(
    db.collection(COLLECTIONS.openingOffers).doc(offerId),
    offerSchema,
  );
  if (!offer || !canExchangeContacts(offer, now)) return null;

  const listingContactReference = db.collection(COLLECTIONS.freeAgentContacts).doc(userId);
  return (
    (await readDocument(getContactReference(db, openingId, userId), contactMethodsSchema)) ??
    (await readDocument(listingContactReference, contactMethodsSchema)) ??
    NOTE_ONLY_CONTACT_METHODS
  );
}
