import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Offer, offerSchema } from '@fresh-sheet/domain/openings/offer';
import type { QueryKey } from '@tanstack/react-query';
import { collection, limit, orderBy, type QueryConstraint, query, where } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';

const MAX_OFFER_COUNT = 200;

function createOfferListSource(
  { firestore }: FirebaseClient,
  queryKey: QueryKey,
  constraints: QueryConstraint[],
): LiveSource<Offer[]> {
  const offers = collection(firestore, COLLECTIONS.openingOffers);
  return createListSource(queryKey, query(offers, ...constraints), offerSchema);
}

/** A player's one offer is queried too, because the rules end a listener on a missing document. */
export function createOpeningOffersSource(
  firebase: FirebaseClient,
  uid: string,
  openingId: string,
  posterId: string,
): LiveSource<Offer[]> {
  return createOfferListSource(firebase, buildPrivateKey(uid, 'openingOffers', openingId), [
    where('openingId', '==', openingId),
    where(uid === posterId ? 'posterId' : 'playerId', '==', uid),
    limit(MAX_OFFER_COUNT),
  ]);
}

export function createUnansweredOffersSource(
  firebase: FirebaseClient,
  uid: string,
): LiveSource<Offer[]> {
  return createOfferListSource(firebase, buildPrivateKey(uid, 'unansweredOffers'), [
    where('posterId', '==', uid),
    where('status', '==', 'pending'),
    where('game.status', '==', 'open'),
    limit(MAX_OFFER_COUNT),
  ]);
}

export function createSentOffersSource(
  firebase: FirebaseClient,
  uid: string,
  maxCount: number,
): LiveSource<Offer[]> {
  return createOfferListSource(firebase, buildPrivateKey(uid, 'sentOffers'), [
    where('playerId', '==', uid),
    orderBy('game.startsAt', 'desc'),
    limit(maxCount),
  ]);
}
