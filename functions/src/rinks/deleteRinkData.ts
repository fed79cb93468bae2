import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

const OWNED_COLLECTIONS = [COLLECTIONS.favorites, COLLECTIONS.claims, COLLECTIONS.rinkRequests];

/** Deletes a user's favorites, claims, rink requests and pending rinks. */
export async function deleteRinkData({ db }: ServerContext, uid: string): Promise<void> {
  for (const collectionId of OWNED_COLLECTIONS) {
    await deleteDocuments(db.collection(collectionId).where('userId', '==', uid));
  }

  const createdRinks = db.collection(COLLECTIONS.rinks).where('createdBy', '==', uid);
  await deleteDocuments(createdRinks.where('status', '==', 'pending'));
}
