import type { User } from '@fresh-sheet/domain/accounts/user';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readUser } from '../core/documentReaders';
import { isBlockedBetween } from '../moderation/blocks';

/** Returns null when `targetUid` is not an active user, or when either user blocked the other. */
export async function readReachableUser(
  db: Firestore,
  callerUid: string,
  targetUid: string,
  transaction?: Transaction,
): Promise<User | null> {
  const [user, isBlocked] = await Promise.all([
    readUser(db, targetUid, transaction),
    isBlockedBetween(db, callerUid, targetUid, transaction),
  ]);
  return user?.status === 'active' && !isBlocked ? user : null;
}
