import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Deletes the manager and moderator roles of `uid`, which leaves their rinks unclaimed. */
export async function deleteRoleData({ db }: ServerContext, uid: string): Promise<void> {
  const managerRoles = await db.collection(COLLECTIONS.managers).where('userId', '==', uid).get();
  for (const { id: rinkId, ref: managerReference } of managerRoles.docs) {
    // A query, unlike a reference, does not fail when the rink no longer exists.
    const rinkQuery = db.collection(COLLECTIONS.rinks).where('id', '==', rinkId);
    const claimQuery = db.collection(COLLECTIONS.claims).where('rinkId', '==', rinkId);
    await updateDocuments(rinkQuery, { hasManager: false });
    await updateDocuments(claimQuery, { isContested: false });
    await managerReference.delete();
  }
  await db.collection(COLLECTIONS.moderators).doc(uid).delete();
}
