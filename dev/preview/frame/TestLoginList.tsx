import { useMutation } from '@tanstack/react-query';
import { onAuthStateChanged, type Unsubscribe } from 'firebase/auth';
import { type ReactElement, useSyncExternalStore } from 'react';
import { pollingClient } from '../../push/useFakePushes';
import { TEST_LOGINS } from '../../sample-data/testLogins';
import { browserServices } from '../browserServices';
import { signInWithMailedCode } from '../testSignIn';

const { firebase } = browserServices;

function subscribeToAuthState(onChange: () => void): Unsubscribe {
  return onAuthStateChanged(firebase.auth, onChange);
}

export function TestLoginList(): ReactElement {
  const currentUid = useSyncExternalStore(
    subscribeToAuthState,
    () => firebase.auth.currentUser?.uid,
  );
  // Firebase Auth shares the session with the page in the iframe.
  const signIn = useMutation(
    { mutationFn: (email: string) => signInWithMailedCode(firebase, email), networkMode: 'always' },
    pollingClient,
  );

  return (
    <section>
      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ uid, email, displayName }) => (
        <button
          key={uid}
          type="button"
          className="login"
          aria-pressed={uid === currentUid}
          disabled={signIn.isPending}
          onClick={() => signIn.mutate(email)}
        >
          <strong>{email}</strong> {displayName}
        </button>
      ))}
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
    </section>
  );
}
