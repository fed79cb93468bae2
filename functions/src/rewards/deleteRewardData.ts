import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { deleteDocuments, updateDocuments } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** Deletes the badges and referrals of `uid`. Whoever referred them keeps the points. */
export async function deleteRewardData({ db }: ServerContext, uid: string): Promise<void> {
  const referrals = db.collection(COLLECTIONS.referrals);
  const referees = db.collection(COLLECTIONS.users).where('referredBy', '==', uid);

  await referrals.doc(uid).delete();
  await deleteDocuments(referrals.where('referrerId', '==', uid));
  await updateDocuments(referees, { referredBy: null });
  await deleteDocuments(db.collection(COLLECTIONS.badges).where('userId', '==', uid));
}
