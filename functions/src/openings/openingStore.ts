import { isDeepStrictEqual } from 'node:util';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { offerSchema } from '@fresh-sheet/domain/openings/offer';
import { openingSchema } from '@fresh-sheet/domain/openings/opening';
import {
  findOffer,
  type OpeningState,
  type TransitionResult,
} from '@fresh-sheet/domain/openings/openingState';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { readDocument, readDocuments } from '../core/documents';
import { RefusalError } from '../core/refusalError';

export function getOpeningReference(db: Firestore, openingId: string): DocumentReference {
  return db.collection(COLLECTIONS.benchOpenings).doc(openingId);
}

export function getOfferReference(db: Firestore, offerId: string): DocumentReference {
  return db.collection(COLLECTIONS.openingOffers).doc(offerId);
}

export function queryOffers(db: Firestore, openingId: string): Query {
  return db.collection(COLLECTIONS.openingOffers).where('openingId', '==', openingId);
}

export async function readOpeningState(
  db: Firestore,
  transaction: Transaction,
  openingId: string,
): Promise<OpeningState | null> {
  const opening = await readDocument(
    getOpeningReference(db, openingId),
    openingSchema,
    transaction,
  );
  if (!opening) return null;
  const offers = await readDocuments(queryOffers(db, openingId), offerSchema, transaction);
  return { opening, offers };
}

export async function requireOpeningState(
  db: Firestore,
  transaction: Transaction,
  openingId: string,
): Promise<OpeningState> {
  const state = await readOpeningState(db, transaction, openingId);
  if (state) return state;
  throw new RefusalError(
    'opening_unavailable',
    `openingId "${openingId}" not found in benchOpenings`,
  );
}

export function requirePoster({ opening }: OpeningState, uid: string): void {
  if (opening.userId === uid) return;
  throw new RefusalError('poster_required', `uid "${uid}" did not post openingId "${opening.id}"`);
}

/** Writes the documents in which `result` differs from `state`. Throws if `result` is a refusal. */
export function writeTransition(
  db: Firestore,
  transaction: Transaction,
  state: OpeningState,
  result: TransitionResult,
): void {
  const { id, status } = state.opening;
  if ('errorCode' in result) {
    throw new RefusalError(
      result.errorCode,
      `invalid transition of openingId "${id}" with status "${status}"`,
    );
  }

  if (!isDeepStrictEqual(result.opening, state.opening)) {
    transaction.set(getOpeningReference(db, id), result.opening);
  }
  for (const offer of result.offers) {
    if (isDeepStrictEqual(offer, findOffer(state, offer.playerId))) continue;
    transaction.set(getOfferReference(db, offer.id), offer);
  }
  for (const offer of state.offers) {
    if (!findOffer(result, offer.playerId)) transaction.delete(getOfferReference(db, offer.id));
  }
}

/** Applies a transition that the server itself starts. Does nothing if the opening is missing. */
export function updateOpeningState(
  db: Firestore,
  openingId: string,
  applyTransition: (state: OpeningState) => OpeningState,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const state = await readOpeningState(db, transaction, openingId);
    if (state) writeTransition(db, transaction, state, applyTransition(state));
  });
}
