import type { Firestore } from 'firebase-admin/firestore';
import { sendRequest } from '../../dev/stack/sendRequest';
import { createAdminClient, createIsolatedProjectId } from './adminClient';
import { TEST_STACK_ADDRESS } from './emulatorAddresses';

// One for each test file. The emulator takes 170 ms to create a project and 3 ms to clear it.
const projectId = createIsolatedProjectId();

/** Clears the test file's own project, in which no trigger fires, and returns a new client. */
export async function resetIsolatedDb(): Promise<Firestore> {
  const documentsPath = `projects/${projectId}/databases/(default)/documents`;
  const url = `${TEST_STACK_ADDRESS.firestoreUrl}/emulator/v1/${documentsPath}`;
  await sendRequest(url, { method: 'DELETE' });
  return createAdminClient(projectId);
}
