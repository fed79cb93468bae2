import { type App, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type DocumentData, type Firestore, getFirestore } from 'firebase-admin/firestore';
import { createUniqueId } from './builders';
import { EMULATOR_HOST, TEST_PORTS, TEST_PROJECT_ID } from './emulatorAddresses';
import { recordIsolatedProjectId } from './isolatedProjectLog';

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${TEST_PORTS.auth}`;
// With this and `serviceAccountId`, Google's auth library skips the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

function createAdminApp(projectId: string): App {
  return initializeApp({ projectId, serviceAccountId: 'test@example.com' }, createUniqueId('app'));
}

/** Bypasses the rules. Its writes fire the emulated triggers. */
export const db = createAdminClient(TEST_PROJECT_ID);
export const auth = getAuth(createAdminApp(TEST_PROJECT_ID));

export function createAdminClient(projectId: string, port = TEST_PORTS.firestore): Firestore {
  // The SDK reads this variable once, when it creates a client.
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${port}`;
  return getFirestore(createAdminApp(projectId));
}

/** Returns the id of an empty project, in which no trigger fires. */
export function createIsolatedProjectId(): string {
  const projectId = createUniqueId('demo');
  recordIsolatedProjectId(projectId);
  return projectId;
}

export function createIsolatedDb(): Firestore {
  return createAdminClient(createIsolatedProjectId());
}

export async function readData(
  collectionId: string,
  id: string,
  database: Firestore = db,
): Promise<DocumentData | undefined> {
  const snapshot = await database.collection(collectionId).doc(id).get();
  return snapshot.data();
}

/** Returns the documents whose field at `fieldPath` equals `value`. */
export async function findData(
  collectionId: string,
  fieldPath: string,
  value: unknown,
  database: Firestore = db,
): Promise<DocumentData[]> {
  const { docs } = await database.collection(collectionId).where(fieldPath, '==', value).get();
  return docs.map((document) => document.data());
}

/** `database` must be an isolated one, because other test files write to the shared `db`. */
export async function readCollection(
  collectionId: string,
  database: Firestore,
): Promise<DocumentData[]> {
  const { docs } = await database.collection(collectionId).get();
  return docs.map((document) => document.data());
}

export async function writeData(
  collectionId: string,
  id: string,
  data: DocumentData,
  database: Firestore = db,
): Promise<void> {
  const reference = database.collection(collectionId).doc(id);
  // The emulator applies a write that revokes an offline client's listener, then reports failure.
  await reference.set(data).catch(() => reference.set(data));
}
