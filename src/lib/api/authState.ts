import { onAuthStateChanged, type Unsubscribe } from 'firebase/auth';
import type { FirebaseClient } from './firebaseClient';

/** Calls `onChange` once the stored sign-in is restored, then on each sign-in and sign-out. */
export function subscribeToUid(
  firebase: FirebaseClient,
  onChange: (uid: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(firebase.auth, (user) => onChange(user?.uid ?? null));
}
