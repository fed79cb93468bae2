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

/** Resolves to the uid that `customToken` signs in. */
export async function signInWithToken(
  firebase: FirebaseClient,
  customToken: string,
): Promise<string> {
  const { user } = await signInWithCustomToken(firebase.auth, customToken);
  return user.uid;
}

export function signOutUser(firebase: FirebaseClient): Promise<void> {
  return signOut(firebase.auth);
}
