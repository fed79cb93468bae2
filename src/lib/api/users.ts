import { type User, userSchema } from '@fresh-sheet/domain/accounts/user';
import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import type { NotificationKind } from '@fresh-sheet/domain/notifications/notification';
import type { QueryKey } from '@tanstack/react-query';
import { arrayRemove, arrayUnion, type DocumentReference, doc } from 'firebase/firestore';
import { buildPrivateKey } from '@/lib/offline/queryKeys';
import { commitWrite } from './commitWrite';
import type { FirebaseClient } from './firebaseClient';
import { createDocumentSource, type LiveSource } from './liveSource';

export function buildUserKey(uid: string): QueryKey {
  return buildPrivateKey(uid, 'user');
}

function getUserReference({ firestore }: FirebaseClient, uid: string): DocumentReference {
  return doc(firestore, COLLECTIONS.users, uid);
}

export function createUserSource(firebase: FirebaseClient, uid: string): LiveSource<User | null> {
  return createDocumentSource(buildUserKey(uid), getUserReference(firebase, uid), userSchema);
}

export function updateHome(
  firebase: FirebaseClient,
  uid: string,
  home: Pick<User, 'homeTown' | 'homeLat' | 'homeLng'>,
): Promise<void> {
  const reference = getUserReference(firebase, uid);
  return commitWrite(firebase, (transaction) => transaction.update(reference, home));
}

/** Writes only `kind`, so that it cannot carry along another switch whose own write failed. */
export function setNotificationKindEnabled(
  firebase: FirebaseClient,
  uid: string,
  kind: NotificationKind,
  isEnabled: boolean,
): Promise<void> {
  const reference = getUserReference(firebase, uid);
  const fields = { disabledNotificationKinds: isEnabled ? arrayRemove(kind) : arrayUnion(kind) };
  return commitWrite(firebase, (transaction) => transaction.update(reference, fields));
}
