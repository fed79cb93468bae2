import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, type Persistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { createFirebaseClient, type FirebaseClient } from '@/lib/api/firebaseClient';
import { connectToEmulators } from '../../dev/stack/connectToEmulators';
import { FIREBASE_OPTIONS, type StackAddress } from '../../dev/stack/stackAddress';
import { auth } from './adminClient';
import { createUniqueId } from './builders';
import { TEST_PORTS, TEST_PROJECT_ID, TEST_STACK_ADDRESS } from './emulatorAddresses';

// The SDK logs each refused write, which tests cause on purpose.
setLogLevel('silent');

interface TestFirebaseOptions {
  appName?: string;
  projectId?: string;
  persistence?: Persistence;
  /** The ports of proxies that stand in front of the emulators. */
  ports?: Partial<StackAddress['ports']>;
}

/** Creates the app's own Firebase client, connected to the test emulators. */
export function openTestFirebase({
  appName = createUniqueId('client'),
  projectId = TEST_PROJECT_ID,
  persistence = inMemoryPersistence,
  ports,
}: TestFirebaseOptions = {}): FirebaseClient {
  const firebase = createFirebaseClient({ ...FIREBASE_OPTIONS, projectId }, persistence, appName);
  connectToEmulators(firebase, { ...TEST_STACK_ADDRESS, ports: { ...TEST_PORTS, ...ports } });
  return firebase;
}

export async function signInWithUid(firebase: FirebaseClient, uid: string): Promise<void> {
  await signInWithCustomToken(firebase.auth, await auth.createCustomToken(uid));
}

export async function closeTestFirebase(firebase: FirebaseClient): Promise<void> {
  await terminate(firebase.firestore);
  await deleteApp(firebase.app);
}
