import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Rink, rinkSchema } from '@fresh-sheet/domain/rinks/rink';
import { doc } from 'firebase/firestore';
import { buildPublicKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

export function createRinkSource(
  firebase: FirebaseClient,
  rinkId: string,
): LiveSource<Rink | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.rinks, rinkId);
  return createDocumentSource(buildPublicKey('rink', rinkId), reference, rinkSchema);
}
