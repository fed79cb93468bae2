import type {
  CallableContract,
  CallableInput,
  CallableResponse,
} from '@fresh-sheet/domain/callableContract';
import { callFunction } from '@/lib/api/callFunction';
import type { FirebaseClient } from '@/lib/api/firebaseClient';
import { closeTestFirebase, openTestFirebase, signInWithUid } from './testFirebase';
import { createTestUser, type TestUser } from './testUsers';

export interface TestClient {
  firebase: FirebaseClient;
  call<Contract extends CallableContract>(
    contract: Contract,
    request: CallableInput<Contract>,
  ): Promise<CallableResponse<Contract>>;
}

export interface SignedInClient extends TestClient {
  user: TestUser;
}

const openClients: FirebaseClient[] = [];

afterAll(() => Promise.all(openClients.map(closeTestFirebase)));

export function createGuestClient(): TestClient {
  const firebase = openTestFirebase();
  openClients.push(firebase);
  return { firebase, call: (contract, request) => callFunction(firebase, contract, request) };
}

/** Signs in as `givenUser`, or as a new user when it is omitted. */
export async function createSignedInClient(givenUser?: TestUser): Promise<SignedInClient> {
  const user = givenUser ?? (await createTestUser());
  const client = createGuestClient();
  await signInWithUid(client.firebase, user.id);
  return { ...client, user };
}
