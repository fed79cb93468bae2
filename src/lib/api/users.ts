import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { doc } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

export function createUserSource(firebase: FirebaseClient, uid: string): LiveSource<User | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.users, uid);
  return createDocumentSource(buildPrivateKey(uid, 'user'), reference, userSchema);
}
