import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { Firestore } from 'firebase-admin/firestore';
import { getManagerUid } from '../core/authorization';
import type { ServerContext } from '../core/serverContext';

function deleteManagerRole(db: Firestore, uid: string, rinkId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    // A moderator may have transferred the rink since the roles were listed.
    if ((await getManagerUid(db, rinkId, transaction)) !== uid) return;
    const rink = await transaction.get(db.collection(COLLECTIONS.rinks).doc(rinkId));
    const claims = await transaction.get(
      db.collection(COLLECTIONS.claims).where('rinkId', '==', rinkId),
    );

    if (rink.exists) transaction.update(rink.ref, { hasManager: false });
    for (const claim of claims.docs) transaction.update(claim.ref, { isContested: false });
    transaction.delete(db.collection(COLLECTIONS.managers).doc(rinkId));
  });
}

/** Deletes the manager and moderator roles of `uid`, which leaves their rinks unclaimed. */
export async function deleteRoleData({ db }: ServerContext, uid: string): Promise<void> {
  const managerRoles = await db.collection(COLLECTIONS.managers).where('userId', '==', uid).get();
  for (const { id: rinkId } of managerRoles.docs) await deleteManagerRole(db, uid, rinkId);
  await db.collection(COLLECTIONS.moderators).doc(uid).delete();
}
