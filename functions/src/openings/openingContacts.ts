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
import { isOnBoard, openingSchema } from '@fresh-sheet/domain/openings/opening';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../core/documents';
import { getOfferReference, getOpeningReference } from './openingStore';

/** The poster of an opening, or a player who has made an offer for it. */
interface Participant {
  openingId: string;
  userId: string;
}

function getContactReference(db: Firestore, { openingId, userId }: Participant): DocumentReference {
  return db.collection(COLLECTIONS.openingContacts).doc(getParticipantId(openingId, userId));
}

/** Stores the methods that `participant` gave for this game only. Null removes them. */
export function writeGameContactMethods(
  db: Firestore,
  transaction: Transaction,
  participant: Participant,
  contactMethods: ContactMethods | null,
): void {
  const reference = getContactReference(db, participant);
  if (contactMethods) transaction.set(reference, { ...participant, ...contactMethods });
  else transaction.delete(reference);
}

/** Returns null unless `target` posted the opening and it is on the board. */
export async function readPosterContactMethods(
  db: Firestore,
  target: Participant,
  now: number,
): Promise<ContactMethods | null> {
  const opening = await readDocument(getOpeningReference(db, target.openingId), openingSchema);
  if (opening?.userId !== target.userId || !isOnBoard(opening, now)) return null;
  return readDocument(getContactReference(db, target), contactMethodsSchema);
}

/** Returns null unless the caller and `target` are the poster and a confirmed player of the game. */
export async function readGameContactMethods(
  db: Firestore,
  callerUid: string,
  target: Participant,
  now: number,
): Promise<ContactMethods | null> {
  const { openingId, userId } = target;
  const opening = await readDocument(getOpeningReference(db, openingId), openingSchema);
  if (!opening || opening.isHidden || ![callerUid, userId].includes(opening.userId)) return null;

  const playerId = opening.userId === callerUid ? userId : callerUid;
  const offerReference = getOfferReference(db, getParticipantId(openingId, playerId));
  const offer = await readDocument(offerReference, offerSchema);
  if (!offer || !canExchangeContacts(offer, now)) return null;

  const listingContactReference = db.collection(COLLECTIONS.freeAgentContacts).doc(userId);
  return (
    (await readDocument(getContactReference(db, target), contactMethodsSchema)) ??
    (await readDocument(listingContactReference, contactMethodsSchema)) ??
    NOTE_ONLY_CONTACT_METHODS
  );
}
