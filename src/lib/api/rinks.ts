import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { type RinkRequest, rinkRequestSchema } from '@fresh-sheet/domain/rinks/rinkRequest';
import { doc } from 'firebase/firestore';
import { buildPrivateKey, buildPublicKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

const MAX_RINK_REQUEST_COUNT = 100;

/** The prefix of every rink's query key. */
export const RINKS_QUERY_KEY = buildPublicKey('rink');

export function createRinkSource(
  firebase: FirebaseClient,
  rinkId: string,
): LiveSource<Rink | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.rinks, rinkId);
  return createDocumentSource([...RINKS_QUERY_KEY, rinkId], reference, rinkSchema);
}

export function createRinkRequestsSource(
  firebase: FirebaseClient,
  uid: string,
): LiveSource<RinkRequest[]> {
  return createListSource(
    buildPrivateKey(uid, 'rinkRequests'),
    buildOwnerQuery(firebase, COLLECTIONS.rinkRequests, uid, MAX_RINK_REQUEST_COUNT),
    rinkRequestSchema,
  );
}
