import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  type Favorite,
  favoriteSchema,
  getFavoriteId,
  MAX_FAVORITE_COUNT,
} from '@fresh-sheet/domain/favorites/favorite';
import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import {
  type DocumentReference,
  doc,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

const WRITE_TIMEOUT_MS = 8 * SECOND_MS;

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

/**
 * A transaction fails on a dead connection. A plain write would wait in the SDK's queue and be
 * applied later, after the user was told that it had failed.
 */
async function commitWrite(
  { firestore }: FirebaseClient,
  { userId, rinkId }: Favorite,
  write: (transaction: Transaction, reference: DocumentReference) => void,
): Promise<void> {
  const reference = doc(firestore, COLLECTIONS.favorites, getFavoriteId(userId, rinkId));
  const commit = runTransaction(firestore, async (transaction) => write(transaction, reference), {
    maxAttempts: 1,
  });
  await rejectAfterTimeout(commit, WRITE_TIMEOUT_MS);
}

export function createFavorite(firebase: FirebaseClient, favorite: Favorite): Promise<void> {
  return commitWrite(firebase, favorite, (transaction, reference) =>
    transaction.set(reference, { ...favorite, createdAt: serverTimestamp() }),
  );
}

export function updateFavorite(firebase: FirebaseClient, favorite: Favorite): Promise<void> {
  const { notify, sessionTypes } = favorite;
  return commitWrite(firebase, favorite, (transaction, reference) =>
    transaction.update(reference, { notify, sessionTypes }),
  );
}

export function deleteFavorite(firebase: FirebaseClient, favorite: Favorite): Promise<void> {
  return commitWrite(firebase, favorite, (transaction, reference) => transaction.delete(reference));
}
