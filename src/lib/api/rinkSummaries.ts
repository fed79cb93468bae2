import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type RinkSummary, rinkSummarySchema } from '@fresh-sheet/domain/summaries/rinkSummary';
import { doc } from 'firebase/firestore';
import { buildPublicKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

export function createRinkSummarySource(
  firebase: FirebaseClient,
  rinkId: string,
): LiveSource<RinkSummary | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.rinkSummaries, rinkId);
  return createDocumentSource(buildPublicKey('rinkSummary', rinkId), reference, rinkSummarySchema);
}
