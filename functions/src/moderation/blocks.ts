import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getUserBlockId } from '@fresh-sheet/domain/moderation/userBlock';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Returns true when either user has blocked the other. Reads inside `transaction` if given. */
export async function isBlockedBetween(
  db: Firestore,
  firstUid: string,
  secondUid: string,
  transaction?: Transaction,
): Promise<boolean> {
  const blocks = db.collection(COLLECTIONS.userBlocks);
  const snapshots = await (transaction ?? db).getAll(
    blocks.doc(getUserBlockId(firstUid, secondUid)),
    blocks.doc(getUserBlockId(secondUid, firstUid)),
  );
  return snapshots.some((snapshot) => snapshot.exists);
}

/** Returns the users whom `uid` has blocked and those who have blocked `uid`. */
export async function readBlockedUids(db: Firestore, uid: string): Promise<Set<string>> {
  const blocks = db.collection(COLLECTIONS.userBlocks);
  const [outgoingBlocks, incomingBlocks] = await Promise.all([
    blocks.where('userId', '==', uid).get(),
    blocks.where('blockedUserId', '==', uid).get(),
  ]);
  return new Set([
    ...outgoingBlocks.docs.map((block) => block.get('blockedUserId')),
    ...incomingBlocks.docs.map((block) => block.get('userId')),
  ]);
}
