import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Unsubscribe,
} from 'firebase/auth';
import type { FirebaseClient } from './firebaseClient';

/** Calls `onChange` once the stored sign-in is restored, then on each sign-in and sign-out. */
export function subscribeToUid(
  firebase: FirebaseClient,
  onChange: (uid: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(firebase.auth, (user) => onChange(user?.uid ?? null));
}

export async function signInWithToken(
  firebase: FirebaseClient,
  customToken: string,
): Promise<void> {
  await signInWithCustomToken(firebase.auth, customToken);
}

export function signOutUser(firebase: FirebaseClient): Promise<void> {
  return signOut(firebase.auth);
}

/** Only Auth holds the address. It is null for a guest and while a sign-in is being restored. */
export function getSignedInEmail(firebase: FirebaseClient): string | null {
  return firebase.auth.currentUser?.email ?? null;
}
