import { collection, limit, orderBy, type Query, query, where } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

/** Builds the query for the newest documents of `collectionId` whose `userId` is `uid`. */
export function buildOwnerQuery(
  firebase: FirebaseClient,
  collectionId: string,
  uid: string,
  maxCount: number,
): Query {
  return query(
    collection(firebase.firestore, collectionId),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
}
