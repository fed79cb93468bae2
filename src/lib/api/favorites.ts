import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type Favorite,
  favoriteSchema,
  getFavoriteId,
  MAX_FAVORITE_COUNT,
} from '@fresh-sheet/domain/favorites/favorite';
import { type DocumentReference, doc, serverTimestamp } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { commitWrite } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

export function createFavoritesSource(
  firebase: FirebaseClient,
  uid: string,
): LiveSource<Favorite[]> {
  return createListSource(
    buildPrivateKey(uid, 'favorites'),
    buildOwnerQuery(firebase, COLLECTIONS.favorites, uid, MAX_FAVORITE_COUNT),
    favoriteSchema,
  );
}

function getFavoriteReference(
  { firestore }: FirebaseClient,
  { userId, rinkId }: Favorite,
): DocumentReference {
  return doc(firestore, COLLECTIONS.favorites, getFavoriteId(userId, rinkId));
}

export function createFavorite(firebase: FirebaseClient, favorite: Favorite): Promise<void> {
  const reference = getFavoriteReference(firebase, favorite);
  const fields = { ...favorite, createdAt: serverTimestamp() };
  return commitWrite(firebase, (transaction) => transaction.set(reference, fields));
}

export function updateFavorite(firebase: FirebaseClient, favorite: Favorite): Promise<void> {
  const reference = getFavoriteReference(firebase, favorite);
  const fields = { notify: favorite.notify, sessionTypes: favorite.sessionTypes };
  return commitWrite(firebase, (transaction) => transaction.update(reference, fields));
}

export function deleteFavorite(firebase: FirebaseClient, favorite: Favorite): Promise<void> {
  const reference = getFavoriteReference(firebase, favorite);
  return commitWrite(firebase, (transaction) => transaction.delete(reference));
}
