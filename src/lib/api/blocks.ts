import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import {
  getUserBlockId,
  type UserBlock,
  userBlockSchema,
} from '@fresh-sheet/domain/moderation/userBlock';
import { type DocumentReference, doc, serverTimestamp } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { commitWrite } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createListSource, type LiveSource } from './liveSource';
import { buildOwnerQuery } from './ownerQuery';

const MAX_LISTED_BLOCK_COUNT = 1000;

export type NewUserBlock = Omit<UserBlock, 'createdAt'>;

export function createBlocksSource(firebase: FirebaseClient, uid: string): LiveSource<UserBlock[]> {
  return createListSource(
    buildPrivateKey(uid, 'blocks'),
    buildOwnerQuery(firebase, COLLECTIONS.userBlocks, uid, MAX_LISTED_BLOCK_COUNT),
    userBlockSchema,
  );
}

function getBlockReference(
  { firestore }: FirebaseClient,
  { userId, blockedUserId }: NewUserBlock,
): DocumentReference {
  return doc(firestore, COLLECTIONS.userBlocks, getUserBlockId(userId, blockedUserId));
}

export function createBlock(firebase: FirebaseClient, block: NewUserBlock): Promise<void> {
  return commitWrite(firebase, (transaction) =>
    transaction.set(getBlockReference(firebase, block), { ...block, createdAt: serverTimestamp() }),
  );
}

export function deleteBlock(firebase: FirebaseClient, block: NewUserBlock): Promise<void> {
  return commitWrite(firebase, (transaction) =>
    transaction.delete(getBlockReference(firebase, block)),
  );
}
