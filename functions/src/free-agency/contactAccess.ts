import type { User } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { type Listing, listingSchema } from '@fresh-sheet/domain/free-agency/listing';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readUser } from '../core/documentReaders';
import { readDocument } from '../core/documents';
import { isBlockedBetween } from '../moderation/blocks';

export function readListing(db: Firestore, uid: string): Promise<Listing | null> {
  return readDocument(db.collection(COLLECTIONS.freeAgents).doc(uid), listingSchema);
}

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
