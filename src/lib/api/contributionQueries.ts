import { collection, type Query, query, where } from 'firebase/firestore';
import type { FirebaseClient } from './firebaseClient';

type ContributionCollectionId = 'reports' | 'reviews';

/** The rules allow a public query only with both of these filters. */
export function queryRinkContributions(
  { firestore }: FirebaseClient,
  collectionId: ContributionCollectionId,
  rinkId: string,
): Query {
  return query(
    collection(firestore, collectionId),
    where('rinkId', '==', rinkId),
    where('status', '==', 'visible'),
  );
}

/** Matches hidden documents too, which only their author may read. */
export function queryUserContributions(
  { firestore }: FirebaseClient,
  collectionId: ContributionCollectionId,
  uid: string,
): Query {
  return query(collection(firestore, collectionId), where('userId', '==', uid));
}
