import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { QueryKey } from '@tanstack/react-query';
import { doc, updateDoc } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import { WRITE_TIMEOUT_MS } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

/** The fields of the user document that its owner may write. */
export type UserSettings = Pick<
  User,
  'homeTown' | 'homeLat' | 'homeLng' | 'disabledNotificationKinds'
>;

export function buildUserKey(uid: string): QueryKey {
  return buildPrivateKey(uid, 'user');
}

export function createUserSource(firebase: FirebaseClient, uid: string): LiveSource<User | null> {
  const reference = doc(firebase.firestore, COLLECTIONS.users, uid);
  return createDocumentSource(buildUserKey(uid), reference, userSchema);
}

/** Rejects after `WRITE_TIMEOUT_MS`, because a write never settles without a connection. */
export function updateUserSettings(
  firebase: FirebaseClient,
  uid: string,
  settings: Partial<UserSettings>,
): Promise<void> {
  const reference = doc(firebase.firestore, COLLECTIONS.users, uid);
  return rejectAfterTimeout(updateDoc(reference, settings), WRITE_TIMEOUT_MS);
}
